/** The stable error codes of the API, each with its HTTP status. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_grant: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  tune_limit_reached: 402,
  subscription_required: 402,
  consent_required: 403,
  forbidden_write: 403,
  not_found: 404,
  provider_not_configured: 404,
  setup_required: 409,
  invalid_state: 409,
  purchase_owned_by_other_account: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  advice_failed: 502,
  provider_unavailable: 502,
  service_unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export interface ApiErrorDetails {
  code: ApiErrorCode;
  /** For developers. Screens show their own text for each code. */
  message: string;
  /** The path of the request field that caused the error. */
  field?: string;
}

export interface ApiErrorResponse {
  error: ApiErrorDetails;
}

/** Thrown by a server handler to send an error response, and by the client on receiving one. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly field: string | undefined;

  constructor(code: ApiErrorCode, message: string, field?: string) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.field = field;
  }

  toJSON(): ApiErrorDetails {
    return { code: this.code, message: this.message, field: this.field };
  }
}

export function hasApiErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
