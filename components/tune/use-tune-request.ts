import { hasApiErrorCode } from "@detent/domain/api";
import { useMutation } from "@tanstack/react-query";

import { useAdviceRequest } from "@/components/consent/use-advice-request";
import { openTunePaywall } from "@/hooks/use-open-tune";
import { useSession } from "@/hooks/use-session";

/**
 * Runs a tune request, then syncs, because screens read the session and the tune count from the
 * store. The mutation resolves to false when the consent step or the Paywall stopped the request.
 */
export function useTuneRequest<Input>(sendRequest: (input: Input) => Promise<object>) {
  const { syncRecords } = useSession();
  const { sendAdviceRequest, consentSheet } = useAdviceRequest();

  async function sendAndSync(input: Input): Promise<boolean> {
    try {
      const response = await sendAdviceRequest(() => sendRequest(input));
      if (response) await syncRecords();
      return response !== null;
    } catch (error) {
      if (!hasApiErrorCode(error, "tune_limit_reached")) throw error;
      await syncRecords();
      openTunePaywall();
      return false;
    }
  }

  return { mutation: useMutation({ mutationFn: sendAndSync }), consentSheet };
}
