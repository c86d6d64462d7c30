import { randomUUID } from "node:crypto";

import { oauthSignInEndpoint } from "@detent/domain/api";
import { addMinutes } from "date-fns";
import { generateKeyPair, UnsecuredJWT, type JWTPayload } from "jose";
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";

import { followRedirects } from "@/test/fakes/auth-browser";
import { submitConsentForm } from "@/test/fakes/oauth-consent";
import {
  buildAuthorizeUrl,
  requestOAuthGrant,
  signInWithProvider,
  startOAuthProviders,
  type RunningOAuthProviders,
} from "@/test/fakes/oauth-providers";
import { startTestServer, type TestServer } from "@/test/server/test-server";

import { createLogger } from "../logger.ts";

const EMAIL = "rider@example.com";
const getNow = vi.fn(() => new Date());
let providers: RunningOAuthProviders;
let server: TestServer;

beforeAll(async () => {
  providers = await startOAuthProviders();
  server = await startTestServer({ oauthProviders: providers.oauthProviders, getNow });
});
afterEach(() => {
  getNow.mockReset();
  vi.restoreAllMocks();
});
afterAll(() => Promise.all([server.close(), providers.close()]));

/** Starts a sign-in and returns the callback URL with its `state`. */
async function createCallbackUrl(): Promise<string> {
  const { searchParams } = new URL(await followRedirects(fetch, buildAuthorizeUrl(server)));
  return `${server.url}/auth/oauth/callback?state=${String(searchParams.get("state"))}`;
}

describe("GET /auth/oauth/authorize", () => {
  it.each([
    { redirect_uri: "https://example.com/" },
    { redirect_uri: "https://example.com/detent://" },
    { redirect_uri: "detent-other://auth-callback" },
    { code_challenge: "" },
    { code_challenge_method: "plain" },
    { state: "a\0b" },
    { state: "a".repeat(201) },
  ] as Record<string, string>[])("returns 400 without a redirect for %j", async (overrides) => {
    const response = await fetch(buildAuthorizeUrl(server, overrides), { redirect: "manual" });

    expect(response.status).toBe(400);
    expect(response.headers.has("location")).toBe(false);
  });

  it("returns 404 for a provider that is not configured", async () => {
    const response = await fetch(buildAuthorizeUrl(server, { provider: "other" }));

    expect(response.status).toBe(404);
  });
});

describe("/auth/oauth/callback", () => {
  it.each(["apple", "google"])(
    "returns access_denied to the app when %s is cancelled",
    async (provider) => {
      const appUrl = await submitConsentForm(fetch, buildAuthorizeUrl(server, { provider }), {
        email: EMAIL,
        decision: "cancel",
      });

      expect(appUrl).toBe("detent://auth-callback?state=app-state&error=access_denied");
    },
  );

  it("returns server_error to the app for any other provider error", async () => {
    const appUrl = await followRedirects(fetch, `${await createCallbackUrl()}&error=invalid_scope`);

    expect(appUrl).toBe("detent://auth-callback?state=app-state&error=server_error");
  });

  it("returns 400 for a state that was already used", async () => {
    const callbackUrl = `${await createCallbackUrl()}&code=provider-code`;
    await followRedirects(fetch, callbackUrl);

    const response = await fetch(callbackUrl, { redirect: "manual" });

    expect(response.status).toBe(400);
  });
});

describe("POST /auth/oauth", () => {
  it("accepts one of five concurrent requests with the same code", async () => {
    const grant = await requestOAuthGrant(server, "google", EMAIL);

    const results = await Promise.allSettled(
      Array.from({ length: 5 }, () => server.api.callEndpoint(oauthSignInEndpoint, grant)),
    );

    expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  });

  it("rejects a code with the wrong codeVerifier", async () => {
    const { code } = await requestOAuthGrant(server, "google", EMAIL);

    await expect(
      server.api.callEndpoint(oauthSignInEndpoint, { code, codeVerifier: randomUUID() }),
    ).rejects.toMatchObject({ code: "invalid_grant" });
  });

  it("rejects a code 15 minutes after the authorization request", async () => {
    const grant = await requestOAuthGrant(server, "google", EMAIL);
    getNow.mockReturnValue(addMinutes(new Date(), 15));

    await expect(server.api.callEndpoint(oauthSignInEndpoint, grant)).rejects.toMatchObject({
      code: "invalid_grant",
    });
  });

  it("returns provider_unavailable when the token endpoint is unreachable", async () => {
    const { oauthProviders, close } = await startOAuthProviders();
    const isolatedServer = await startTestServer({
      oauthProviders,
      logger: createLogger("silent"),
    });
    onTestFinished(isolatedServer.close);
    const grant = await requestOAuthGrant(isolatedServer, "google", EMAIL);
    await close();

    await expect(isolatedServer.api.callEndpoint(oauthSignInEndpoint, grant)).rejects.toMatchObject(
      {
        code: "provider_unavailable",
      },
    );
  });
});

describe("ID token verification", () => {
  type SignIdToken = RunningOAuthProviders["google"]["signIdToken"];

  function stubIdToken(
    createToken: (claims: JWTPayload, signIdToken: SignIdToken) => Promise<string>,
  ) {
    const signIdToken = providers.google.signIdToken.bind(providers.google);
    vi.spyOn(providers.google, "signIdToken").mockImplementation((claims) =>
      createToken(claims, signIdToken),
    );
  }

  async function expectInvalidGrant(expectedReason: string): Promise<void> {
    const signIn = signInWithProvider(server, "google", EMAIL);
    await expect(signIn).rejects.toMatchObject({ code: "invalid_grant" });
    await expect(signIn).rejects.toThrow(expectedReason);
  }

  it.each([
    ["iss", "https://appleid.apple.com"],
    ["aud", "other-client"],
    ["exp", 1_000_000_000],
    ["exp", undefined],
    ["nonce", "other-nonce"],
    ["nonce", undefined],
    ["sub", undefined],
  ])("rejects a token whose %s is %s", async (claimName, value) => {
    stubIdToken((claims, signIdToken) => signIdToken({ ...claims, [claimName]: value }));

    await expectInvalidGrant(`"${claimName}"`);
  });

  it("rejects a token signed with another key", async () => {
    const { privateKey } = await generateKeyPair("RS256");
    stubIdToken((claims, signIdToken) => signIdToken(claims, privateKey));

    await expectInvalidGrant("signature");
  });

  it("rejects an unsigned token", async () => {
    stubIdToken((claims) => Promise.resolve(new UnsecuredJWT(claims).encode()));

    await expectInvalidGrant('"alg"');
  });

  it("rejects a token replayed from an earlier sign-in", async () => {
    let firstToken: Promise<string> | undefined;
    stubIdToken((claims, signIdToken) => (firstToken ??= signIdToken(claims)));
    await signInWithProvider(server, "google", EMAIL);

    await expectInvalidGrant('"nonce"');
  });
});

it.each([
  {
    name: "a malformed body",
    contentType: "multipart/form-data; boundary=x",
    body: "--x",
    field: "state",
  },
  {
    name: "an oversized code",
    contentType: "application/x-www-form-urlencoded",
    body: `state=1&code=${"x".repeat(5000)}`,
    field: "code",
  },
])("returns invalid_request for a callback with $name", async ({ contentType, body, field }) => {
  const response = await fetch(`${server.url}/auth/oauth/callback`, {
    method: "POST",
    headers: { "Content-Type": contentType },
    body,
  });

  expect(await response.json()).toMatchObject({ error: { code: "invalid_request", field } });
});
