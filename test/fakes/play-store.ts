import { generateKeyPairSync, randomUUID } from "node:crypto";

import { PLAN_PRODUCT_IDS } from "@detent/domain/api";
import { Hono } from "hono";
import { bearerAuth } from "hono/bearer-auth";
import { exportJWK, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from "jose";

import type { PlayPurchase } from "@/server/src/billing/play-api";
import { createPlayStore } from "@/server/src/billing/play-store";
import { startHttpServer } from "@/server/src/http/listen";

import { PERIOD_END } from "../builders/billing";

const CONFIG = {
  packageName: "app.detent.mobile",
  serviceAccountEmail: "api@example.com",
  pushEmail: "push@example.com",
  pushAudience: "detent",
};
const PURCHASES_PATH = `/androidpublisher/v3/applications/${CONFIG.packageName}/purchases`;

export function buildLineItems(expiryTime: string): PlayPurchase["lineItems"] {
  return [{ productId: PLAN_PRODUCT_IDS.monthly, expiryTime }];
}

/** Runs Google's token, key and purchase endpoints on a loopback port. */
export async function startFakePlayStore() {
  const serviceAccountKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const googleKeys = await generateKeyPair("RS256");
  const accessToken = randomUUID();
  const purchasesByToken = new Map<string, PlayPurchase>();
  /** The purchase endpoints return 503 for these HTTP methods. */
  const failingMethods = new Set<string>();

  const app = new Hono();
  app.get("/keys", async (context) =>
    context.json({ keys: [await exportJWK(googleKeys.publicKey)] }),
  );
  app.post("/token", async (context) => {
    const form = new URLSearchParams(await context.req.text());
    await jwtVerify(form.get("assertion") ?? "", serviceAccountKeys.publicKey, {
      issuer: CONFIG.serviceAccountEmail,
      audience: context.req.url,
      requiredClaims: ["scope", "iat", "exp"],
    });
    return context.json({ access_token: accessToken, expires_in: 3599 });
  });
  app.use(`${PURCHASES_PATH}/*`, bearerAuth({ token: accessToken }), async (context, next) =>
    failingMethods.has(context.req.method) ? context.json({}, 503) : next(),
  );
  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (context) => {
    const purchase = purchasesByToken.get(context.req.param("token"));
    return purchase ? context.json(purchase) : context.json({}, 400);
  });
  app.post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`, (context) => {
    const [token = "", method] = context.req.param("action").split(":");
    const purchase = purchasesByToken.get(token);
    if (!purchase || method !== "acknowledge") return context.json({}, 400);
    purchase.acknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
    return context.body(null, 204);
  });
  const { port, close } = await startHttpServer(app, 0, "127.0.0.1");
  const origin = `http://127.0.0.1:${port}`;

  /** Creates an active purchase, or changes the one with `purchaseToken`. Returns the token. */
  function savePurchase(fields: Partial<PlayPurchase>, purchaseToken: string = randomUUID()) {
    purchasesByToken.set(purchaseToken, {
      subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
      acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
      lineItems: buildLineItems(PERIOD_END),
      ...purchasesByToken.get(purchaseToken),
      ...fields,
    });
    return purchaseToken;
  }

  /** Builds an authenticated Pub/Sub push. */
  async function buildPush(
    notification: object,
    claims: JWTPayload = {},
    privateKey = googleKeys.privateKey,
  ): Promise<RequestInit> {
    const token = await new SignJWT({
      iss: "https://accounts.google.com",
      aud: CONFIG.pushAudience,
      sub: "1",
      email: CONFIG.pushEmail,
      email_verified: true,
      exp: Math.floor(Date.now() / 1000) + 3600,
      ...claims,
    })
      .setProtectedHeader({ alg: "RS256" })
      .sign(privateKey);
    const data = btoa(JSON.stringify({ packageName: CONFIG.packageName, ...notification }));
    return {
      headers: { Authorization: `Bearer ${token}` },
      body: JSON.stringify({ message: { data, messageId: randomUUID() } }),
    };
  }

  return {
    /** The production adapter, with this server's URLs and keys. */
    billingStore: createPlayStore({
      ...CONFIG,
      apiOrigin: origin,
      tokenUrl: `${origin}/token`,
      jwksUrl: `${origin}/keys`,
      privateKey: serviceAccountKeys.privateKey,
    }),
    failingMethods,
    savePurchase,
    buildPush,
    isAcknowledged: (token: string) =>
      purchasesByToken.get(token)?.acknowledgementState === "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
    close,
  };
}

export type FakePlayStore = Awaited<ReturnType<typeof startFakePlayStore>>;
