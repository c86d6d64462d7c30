import type { KeyObject } from "node:crypto";

import { SignJWT } from "jose";
import { array, number, object, string, type InferType } from "yup";

const REQUEST_TIMEOUT_MS = 8000;
const TOKEN_EXPIRY_MARGIN_SEC = 60;
const API_SCOPE = "https://www.googleapis.com/auth/androidpublisher";
/** The statuses for a malformed token, an unknown one, and one that expired long ago. */
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];
/** Excludes slashes and dot segments, because the token becomes part of a path. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

const accessTokenSchema = object({
  access_token: string().required(),
  expires_in: number().required(),
});

const purchaseSchema = object({
  subscriptionState: string().required(),
  acknowledgementState: string(),
  linkedPurchaseToken: string(),
  lineItems: array(object({ productId: string().required(), expiryTime: string() })).required(),
  externalAccountIdentifiers: object({ obfuscatedExternalAccountId: string() }).optional(),
});

/** Google's SubscriptionPurchaseV2. */
export type PlayPurchase = InferType<typeof purchaseSchema>;

export interface PlayApiConfig {
  apiOrigin: string;
  tokenUrl: string;
  packageName: string;
  serviceAccountEmail: string;
  privateKey: KeyObject;
}

/** The logger prints `status`. */
class PlayApiError extends Error {
  constructor(readonly status: number) {
    super(`Google returned status ${status}`);
  }
}

function fetchWithTimeout(url: string, init: RequestInit): Promise<Response> {
  return fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}

/** The Google Play Developer API. It authenticates only with the key in `config`. */
export class PlayApi {
  private accessToken = { value: "", expiresAtMs: 0 };

  constructor(private readonly config: PlayApiConfig) {}

  /** Resolves to null for a token that Google does not know for this app. */
  async fetchPurchase(purchaseToken: string): Promise<PlayPurchase | null> {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) return null;
    const response = await this.sendRequest("GET", `subscriptionsv2/tokens/${purchaseToken}`);
    if (UNKNOWN_PURCHASE_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new PlayApiError(response.status);
    return purchaseSchema.validate(await response.json());
  }

  async acknowledgePurchase(productId: string, purchaseToken: string): Promise<void> {
    const path = `subscriptions/${productId}/tokens/${purchaseToken}:acknowledge`;
    const response = await this.sendRequest("POST", path);
    if (!response.ok) throw new PlayApiError(response.status);
  }

  private async sendRequest(method: string, path: string): Promise<Response> {
    const { apiOrigin, packageName } = this.config;
    return fetchWithTimeout(
      `${apiOrigin}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
      { method, headers: { Authorization: `Bearer ${await this.getAccessToken()}` } },
    );
  }

  private async getAccessToken(): Promise<string> {
    if (Date.now() < this.accessToken.expiresAtMs) return this.accessToken.value;

    const { tokenUrl, serviceAccountEmail, privateKey } = this.config;
    const assertion = await new SignJWT({
      iss: serviceAccountEmail,
      aud: tokenUrl,
      scope: API_SCOPE,
    })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuedAt()
      .setExpirationTime("5 minutes")
      .sign(privateKey);
    const response = await fetchWithTimeout(tokenUrl, {
      method: "POST",
      body: new URLSearchParams({
        grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
        assertion,
      }),
    });
    if (!response.ok) throw new PlayApiError(response.status);

    const { access_token, expires_in } = await accessTokenSchema.validate(await response.json());
    const expiresAtMs = Date.now() + (expires_in - TOKEN_EXPIRY_MARGIN_SEC) * 1000;
    this.accessToken = { value: access_token, expiresAtMs };
    return access_token;
  }
}
