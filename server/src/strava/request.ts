import type { Schema } from "yup";

const REQUEST_TIMEOUT_MS = 10_000;
const SHORT_LIMIT_WINDOW_MS = 15 * 60_000;
const DAILY_LIMIT_WINDOW_MS = 24 * 60 * 60_000;

export class StravaError extends Error {
  constructor(
    readonly code: "access_revoked" | "rate_limited" | "provider_unavailable",
    message: string,
    /** The HTTP status, if a response arrived. */
    readonly status?: number,
  ) {
    super(message);
  }
}

/** Each header holds two counts: "15-minute,daily". */
function isDailyLimitReached(headers: Headers): boolean {
  const readDailyCount = (name: string) => Number(headers.get(name)?.split(",")[1]);
  return ["X-RateLimit", "X-ReadRateLimit"].some(
    (prefix) => readDailyCount(`${prefix}-Usage`) >= readDailyCount(`${prefix}-Limit`),
  );
}

export class StravaRateLimitError extends StravaError {
  private readonly windowMs: number;

  constructor(headers: Headers) {
    super("rate_limited", "the application's Strava rate limit is exceeded", 429);
    this.windowMs = isDailyLimitReached(headers) ? DAILY_LIMIT_WINDOW_MS : SHORT_LIMIT_WINDOW_MS;
  }

  /** The short limit resets on each quarter hour, and the daily limit at 00:00 UTC. */
  calculateResetTime(now: Date): Date {
    return new Date((Math.floor(now.getTime() / this.windowMs) + 1) * this.windowMs);
  }
}

export interface StravaResponse {
  status: number;
  text: string;
}

/** Throws a StravaError when no complete response arrives, and for status 429. */
export async function sendStravaRequest(url: string, init: RequestInit): Promise<StravaResponse> {
  let response: Response;
  let text: string;
  try {
    response = await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    text = await response.text();
  } catch {
    throw new StravaError("provider_unavailable", "the request to Strava failed or timed out");
  }
  if (response.status === 429) throw new StravaRateLimitError(response.headers);
  return { status: response.status, text };
}

export function assertSuccessStatus({ status }: StravaResponse): void {
  if (status !== 200) {
    throw new StravaError("provider_unavailable", `Strava returned status ${status}`, status);
  }
}

/** Throws a StravaError unless the status is 200 and the body matches `schema`. */
export function parseResponse<Body>(response: StravaResponse, schema: Schema<Body>): Body {
  assertSuccessStatus(response);
  try {
    return schema.validateSync(JSON.parse(response.text));
  } catch {
    throw new StravaError("provider_unavailable", "Strava returned an unexpected body", 200);
  }
}
