/** A JSON route, declared once for the server's handler and the app's client. */
export interface Endpoint<RequestBody, ResponseBody> {
  method: "GET" | "POST" | "PUT" | "DELETE";
  /** May contain one path parameter, `:id`. */
  path: string;
  /** Never set. It carries the type parameters, so that callers infer them. */
  types?: { request: RequestBody; response: ResponseBody };
}

/** The body of a request or a response that has no fields. */
export type EmptyBody = Record<string, never>;

/** The server's deadline for a tune or a baseline, which are its slowest requests. */
export const ADVICE_TIMEOUT_MS = 20_000;
