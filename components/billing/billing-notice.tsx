import type { ComponentProps } from "react";

import { Notice } from "@/components/ui/notice";
import type { BillingResult } from "@/data/billing/billing";
import { StoreError } from "@/data/billing/store-error";
import { API_ERROR_MESSAGES, getErrorMessage } from "@/data/error-messages";

const RESULT_NOTICES: Record<BillingResult, ComponentProps<typeof Notice> | null> = {
  active: null,
  cancelled: null,
  pending: {
    title: "Waiting for approval",
    text: "Detent Pro switches on by itself once the payment goes through.",
  },
  unconfirmed: {
    tone: "warning",
    title: "Paid, but not switched on yet",
    text: "Check your signal, then tap Restore purchases. You won’t be charged again.",
  },
  inactive: {
    title: "No active subscription found",
    text: "Check that this phone uses the store account you paid with.",
  },
  otherAccount: {
    tone: "warning",
    title: "Already in use",
    text: `${API_ERROR_MESSAGES.purchase_owned_by_other_account} Sign in to that one to use it.`,
  },
  invalid: {
    tone: "danger",
    title: "Not confirmed",
    text: `${API_ERROR_MESSAGES.invalid_receipt} If you were charged, try Restore purchases later.`,
  },
};

interface BillingNoticeProps {
  result: BillingResult | undefined;
  error: Error | null;
}

/** Explains a purchase or a restore that did not end in a subscription. */
export function BillingNotice({ result, error }: BillingNoticeProps) {
  if (error) {
    const text =
      error instanceof StoreError
        ? "Check your store account and payment method, then try again."
        : getErrorMessage(error);
    return <Notice tone="danger" title="That didn’t go through" text={text} />;
  }
  const notice = result && RESULT_NOTICES[result];
  return notice && <Notice {...notice} />;
}
