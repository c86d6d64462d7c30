import { randomUUID } from "node:crypto";

import { oauthSignInEndpoint, type OAuthProviderName } from "@detent/domain/api";
import type { JWTPayload } from "jose";
import { afterAll, afterEach, beforeAll, expect, it, vi } from "vitest";

import {
  requestOAuthGrant,
  signInWithProvider,
  startOAuthProviders,
  type RunningOAuthProviders,
} from "@/test/fakes/oauth-providers";
import { listTablesContaining } from "@/test/server/database-dump";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { findSessionUserId } from "../auth/sessions.ts";

let providers: RunningOAuthProviders;
let server: TestServer;

beforeAll(async () => {
  providers = await startOAuthProviders();
  server = await startTestServer({ oauthProviders: providers.oauthProviders });
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => Promise.all([server.close(), providers.close()]));

function overrideClaims(provider: OAuthProviderName, overrides: JWTPayload): void {
  const signIdToken = providers[provider].signIdToken.bind(providers[provider]);
  vi.spyOn(providers[provider], "signIdToken").mockImplementation((claims) =>
    signIdToken({ ...claims, ...overrides }),
  );
}

it.each(["apple", "google"] as const)(
  "creates an account with a session through %s",
  async (provider) => {
    const email = `${randomUUID()}@example.com`;

    const { token, user, isNewUser } = await signInWithProvider(server, provider, email);

    expect({ email: user.email, isNewUser }).toEqual({ email, isNewUser: true });
    expect(await findSessionUserId(server.dependencies.database, token, new Date())).toBe(user.id);
  },
);

it.each([
  ["apple", "example.org", { email_verified: true }],
  ["apple", "example.org", { email_verified: "true" }],
  ["google", "gmail.com", {}],
  ["google", "example.org", { hd: "example.org" }],
] as const)("links %s to an account at %s with claims %j", async (provider, domain, claims) => {
  const { user } = await createTestUser(server, { user: { email: `${randomUUID()}@${domain}` } });
  overrideClaims(provider, claims);

  const response = await signInWithProvider(server, provider, user.email.toUpperCase());

  expect(response).toMatchObject({ user: { id: user.id }, isNewUser: false });
});

it.each([
  ["apple", "example.org", { email_verified: "false" }],
  ["google", "gmail.com", { email_verified: false }],
  ["google", "example.org", { email_verified: true }],
  ["google", "gmail.com.example.org", { email_verified: true }],
] as const)(
  "does not link %s to an account at %s with claims %j",
  async (provider, domain, claims) => {
    const { user } = await createTestUser(server, { user: { email: `${randomUUID()}@${domain}` } });
    overrideClaims(provider, claims);
    const grant = await requestOAuthGrant(server, provider, user.email);

    const response = await server.api.callEndpoint(oauthSignInEndpoint, grant);

    expect(response).toEqual({ unverifiedEmail: user.email });
  },
);

it("creates no account for an unproven email", async () => {
  const email = `${randomUUID()}@example.org`;
  const grant = await requestOAuthGrant(server, "google", email);

  await server.api.callEndpoint(oauthSignInEndpoint, grant);

  expect(await listTablesContaining(server.dependencies.database, [email])).toEqual([]);
});

it("returns an empty unverifiedEmail when a new subject has no email claim", async () => {
  overrideClaims("apple", { email: undefined });
  const grant = await requestOAuthGrant(server, "apple", `${randomUUID()}@example.com`);

  const response = await server.api.callEndpoint(oauthSignInEndpoint, grant);

  expect(response).toEqual({ unverifiedEmail: "" });
});

it("keeps a subject on its account after its email changes to another account's", async () => {
  overrideClaims("google", { sub: randomUUID() });
  const { user } = await signInWithProvider(server, "google", `${randomUUID()}@example.com`);
  const { user: otherUser } = await createTestUser(server);

  const response = await signInWithProvider(server, "google", otherUser.email);

  expect(response.user.id).toBe(user.id);
});

it("stores no Apple refresh token in plain text", async () => {
  await signInWithProvider(server, "apple", `${randomUUID()}@example.com`);

  const refreshTokens = [...providers.apple.emailsByRefreshToken.keys()];
  expect(refreshTokens).not.toEqual([]);
  expect(await listTablesContaining(server.dependencies.database, refreshTokens)).toEqual([]);
});
