import {
  ADVICE_TIMEOUT_MS,
  ApiError,
  type ApiErrorResponse,
  type Endpoint,
} from "@detent/domain/api";

import type { ApiTransport } from "@/platform/api-transport";

const REQUEST_TIMEOUT_MS = ADVICE_TIMEOUT_MS + 5000;

/** No response of the API arrived: the device is offline, the request timed out, or a proxy answered. */
export class ConnectionError extends Error {}

interface Credentials {
  token: string;
  /** Aborts every request when the session ends. */
  signal: AbortSignal;
  onUnauthorized: () => void;
}

function isErrorResponse(body: unknown): body is ApiErrorResponse {
  return typeof (body as Partial<ApiErrorResponse> | null)?.error?.code === "string";
}

export class ApiClient {
  constructor(
    private readonly transport: ApiTransport,
    private readonly credentials?: Credentials,
  ) {}

  /** Rejects with an ApiError or a ConnectionError. `id` fills the `:id` of the endpoint's path. */
  async callEndpoint<RequestBody, ResponseBody>(
    endpoint: Endpoint<RequestBody, ResponseBody>,
    body: NoInfer<RequestBody>,
    id = "",
  ): Promise<ResponseBody> {
    const path = endpoint.path.replace(":id", encodeURIComponent(id));
    const response = await this.sendRequest(endpoint.method, path, body);
    if (response.isOk) return response.body as ResponseBody;
    if (!isErrorResponse(response.body))
      throw new ConnectionError(`${path} returned an unknown error body`);

    const { code, message, field } = response.body.error;
    if (code === "unauthorized") this.credentials?.onUnauthorized();
    throw new ApiError(code, message, field);
  }

  private async sendRequest(
    method: string,
    path: string,
    body: unknown,
  ): Promise<{ isOk: boolean; body: unknown }> {
    const { apiUrl, fetch } = this.transport;
    const headers: Record<string, string> = { "Content-Type": "application/json" };
    if (this.credentials) headers.Authorization = `Bearer ${this.credentials.token}`;
    const signals = [AbortSignal.timeout(REQUEST_TIMEOUT_MS)];
    if (this.credentials) signals.push(this.credentials.signal);

    try {
      const response = await fetch(apiUrl + path, {
        method,
        headers,
        body: method === "GET" ? undefined : JSON.stringify(body),
        signal: AbortSignal.any(signals),
      });
      return { isOk: response.ok, body: await response.json() };
    } catch (error) {
      throw new ConnectionError(`${method} ${path} failed`, { cause: error });
    }
  }
}
