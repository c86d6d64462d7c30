import { createHash, randomUUID } from "node:crypto";

import { Hono, type Context } from "hono";
import { exportJWK, SignJWT, type GenerateKeyPairResult, type JWTPayload } from "jose";

import { addQueryParameters } from "@/server/src/http/app-redirect";

import { renderConsentPage, renderFormPostPage } from "./pages";

const ID_TOKEN_TTL_SEC = 600;

/** What differs between Apple's and Google's side of the protocol. */
export interface ProviderProfile {
  label: string;
  issuer: string;
  cancellationError: string;
  hasRefreshTokens: boolean;
  buildEmailClaims: (email: string) => JWTPayload;
  isValidClientSecret: (clientSecret: string) => Promise<boolean>;
}

async function readForm(context: Context): Promise<Record<string, string>> {
  return Object.fromEntries(new URLSearchParams(await context.req.text()));
}

/** A local OpenID Connect provider that signs in any address. */
export class FakeIdentityProvider {
  readonly app = new Hono();
  /** The email of each refresh token that is not revoked. */
  readonly emailsByRefreshToken = new Map<string, string>();
  private readonly grantsByCode = new Map<
    string,
    { email: string; query: Record<string, string> }
  >();

  constructor(
    private readonly profile: ProviderProfile,
    private readonly keyPair: GenerateKeyPairResult,
  ) {
    this.app.get("/authorize", (context) => context.html(renderConsentPage(profile.label)));
    this.app.post("/authorize", (context) => this.handleDecision(context));
    this.app.get("/keys", async (context) =>
      context.json({ keys: [await exportJWK(keyPair.publicKey)] }),
    );
    this.app.on("POST", ["/token", "/revoke"], async (context, next) => {
      const { client_secret = "" } = await readForm(context);
      if (await profile.isValidClientSecret(client_secret)) return next();
      return context.json({ error: "invalid_client" }, 400);
    });
    this.app.post("/token", (context) => this.handleCodeExchange(context));
    this.app.post("/revoke", async (context) => {
      const { token = "" } = await readForm(context);
      this.emailsByRefreshToken.delete(token);
      return context.body(null);
    });
  }

  signIdToken(claims: JWTPayload, privateKey = this.keyPair.privateKey): Promise<string> {
    return new SignJWT(claims).setProtectedHeader({ alg: "RS256" }).sign(privateKey);
  }

  private async handleDecision(context: Context): Promise<Response> {
    const query = context.req.query();
    const { redirect_uri = "", state = "", response_mode } = query;
    const { email = "", decision } = await readForm(context);

    const fields: Record<string, string> = { state };
    if (decision === "approve") {
      fields.code = randomUUID();
      this.grantsByCode.set(fields.code, { email, query });
    } else {
      fields.error = this.profile.cancellationError;
    }
    return response_mode === "form_post"
      ? context.html(renderFormPostPage(redirect_uri, fields))
      : context.redirect(addQueryParameters(redirect_uri, fields), 303);
  }

  private async handleCodeExchange(context: Context): Promise<Response> {
    const { code = "", redirect_uri } = await readForm(context);
    const grant = this.grantsByCode.get(code);
    this.grantsByCode.delete(code);
    if (!grant || grant.query.redirect_uri !== redirect_uri) {
      return context.json({ error: "invalid_grant" }, 400);
    }

    const { email, query } = grant;
    const idToken = await this.signIdToken({
      iss: this.profile.issuer,
      aud: query.client_id,
      // Derived from the address, so that it is the same after a restart.
      sub: createHash("sha256").update(email).digest("hex"),
      exp: Math.floor(Date.now() / 1000) + ID_TOKEN_TTL_SEC,
      nonce: query.nonce,
      ...this.profile.buildEmailClaims(email),
    });
    if (!this.profile.hasRefreshTokens) return context.json({ id_token: idToken });

    const refreshToken = randomUUID();
    this.emailsByRefreshToken.set(refreshToken, email);
    return context.json({ id_token: idToken, refresh_token: refreshToken });
  }
}
