import { ApiError, type ApiErrorCode } from "@detent/domain/api";

import { ConnectionError } from "./api-client";

const SERVER_FAULT_MESSAGE = "Detent is having trouble. Try again in a minute.";

export const API_ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  invalid_request: "Something in there wasn’t accepted. Check it and try again.",
  invalid_code: "That code is wrong or has expired. Check it, or ask for a new one.",
  invalid_grant: "That sign-in didn’t go through. Try again.",
  invalid_receipt: "The store couldn’t confirm that purchase.",
  unauthorized: "You’ve been signed out. Sign in again to carry on.",
  tune_limit_reached: "You’ve used this month’s free tunes.",
  subscription_required: "That needs Detent Pro.",
  consent_required: "Choose how you get advice first.",
  forbidden_write: "That can’t be changed from this phone.",
  not_found: "That no longer exists. It may have been deleted on another device.",
  provider_not_configured: "That isn’t available right now.",
  setup_required: "Get a baseline or enter your settings first.",
  invalid_state: "That has changed since you opened it. Take another look.",
  purchase_owned_by_other_account: "That subscription belongs to another Detent account.",
  payload_too_large: "That’s too much to save at once. Shorten it and try again.",
  rate_limited: "Too many tries. Wait a while, then try again.",
  internal_error: SERVER_FAULT_MESSAGE,
  advice_failed: "The advice didn’t come through. Try again.",
  provider_unavailable: "A service Detent relies on isn’t answering. Try again in a minute.",
  service_unavailable: SERVER_FAULT_MESSAGE,
};

/** Returns the sentence that a screen shows for a failed request or save. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return API_ERROR_MESSAGES[error.code];
  if (error instanceof ConnectionError)
    return "Needs a connection. Check your signal and try again.";
  return "That couldn’t be saved on this phone. Check its free space and try again.";
}
