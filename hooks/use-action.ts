import { useMutation } from "@tanstack/react-query";

import { getErrorMessage } from "@/data/error-messages";

import { useToast } from "./use-toast";

/** Runs the action of a control outside a form, and reports its failure in a toast. */
export function useAction<Result, Input = void>(runAction: (input: Input) => Promise<Result>) {
  const { showToast } = useToast();
  return useMutation({
    mutationFn: runAction,
    onError: (error) => showToast({ text: getErrorMessage(error), tone: "danger" }),
  });
}
