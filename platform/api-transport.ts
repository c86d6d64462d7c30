export interface ApiTransport {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}
