import type { Bike } from "@detent/domain/records";

import { setBikeArchived } from "@/data/actions/garage-actions";

import { useAction } from "./use-action";
import { useSession } from "./use-session";
import { useToast } from "./use-toast";

/** Returns the handler of a control that unarchives `bike`. */
export function useRestoreBike(bike: Bike): () => void {
  const { store } = useSession();
  const { showToast } = useToast();
  return useAction(async () => {
    await setBikeArchived(store, bike.id, false);
    showToast({ text: `${bike.name} is back in your garage`, tone: "success" });
  }).mutate;
}
