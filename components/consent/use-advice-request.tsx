import { hasApiErrorCode } from "@detent/domain/api";
import type { User } from "@detent/domain/records";
import { useState, type ReactNode } from "react";

import { updateUserSettings } from "@/data/actions/user-actions";
import { useSession } from "@/hooks/use-session";

import { ConsentSheet } from "./consent-sheet";

interface AdviceRequester {
  /**
   * Syncs pending edits, then calls `sendRequest`. When the server requires consent, it asks the
   * user and repeats the request. Resolves to null when the user closes the sheet without a choice.
   */
  sendAdviceRequest: <Result>(sendRequest: () => Promise<Result>) => Promise<Result | null>;
  /** The caller renders it. It is null unless a request waits for the user's choice. */
  consentSheet: ReactNode;
}

/** The steps that every tune and baseline request shares. */
export function useAdviceRequest(): AdviceRequester {
  const { store, syncRecords } = useSession();
  const [consentSheet, setConsentSheet] = useState<ReactNode>(null);

  async function askForConsent(): Promise<User["aiConsent"]> {
    const aiConsent = await new Promise<User["aiConsent"]>((resolve) =>
      setConsentSheet(<ConsentSheet onChoose={resolve} />),
    );
    setConsentSheet(null);
    return aiConsent;
  }

  async function syncAndSend<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    if (store.outbox.pendingMutations.length > 0) await syncRecords();
    return sendRequest();
  }

  async function sendAdviceRequest<Result>(sendRequest: () => Promise<Result>) {
    try {
      return await syncAndSend(sendRequest);
    } catch (error) {
      if (!hasApiErrorCode(error, "consent_required")) throw error;
    }
    const aiConsent = await askForConsent();
    if (aiConsent === null) return null;
    await updateUserSettings(store, { aiConsent });
    return syncAndSend(sendRequest);
  }

  return { sendAdviceRequest, consentSheet };
}
