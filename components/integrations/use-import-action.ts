import type { ImportResult } from "@detent/domain/api";

import { useAction } from "@/hooks/use-action";
import { useToast } from "@/hooks/use-toast";

import { buildImportToast } from "./import-messages";

/** Runs an import and reports its result in a toast. */
export function useImportAction(runImport: () => Promise<ImportResult | null>) {
  const { showToast } = useToast();
  return useAction(async () => {
    const result = await runImport();
    if (result) showToast(buildImportToast(result));
    return result;
  });
}
