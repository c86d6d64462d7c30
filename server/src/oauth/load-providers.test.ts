import { generateKeyPairSync } from "node:crypto";

import { jwtVerify } from "jose";
import { expect, it } from "vitest";

import { loadOAuthProviders } from "./load-providers.ts";

const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
const PRIVATE_KEY_PEM = privateKey.export({ type: "pkcs8", format: "pem" }).toString();
const APPLE_IDS = {
  APPLE_SIGN_IN_CLIENT_ID: "services-id",
  APPLE_SIGN_IN_TEAM_ID: "team-id",
  APPLE_SIGN_IN_KEY_ID: "key-id",
};

it("loads only the providers that have variables", () => {
  const providers = loadOAuthProviders({
    GOOGLE_SIGN_IN_CLIENT_ID: "client-id",
    GOOGLE_SIGN_IN_CLIENT_SECRET: "client-secret",
  });

  expect(providers.map(({ name }) => name)).toEqual(["google"]);
});

it("names the missing variable of a partly configured provider", () => {
  expect(() => loadOAuthProviders({ GOOGLE_SIGN_IN_CLIENT_ID: "client-id" })).toThrow(
    "GOOGLE_SIGN_IN_CLIENT_SECRET",
  );
});

it("rejects an Apple key that is not PEM", () => {
  expect(() => loadOAuthProviders({ ...APPLE_IDS, APPLE_SIGN_IN_PRIVATE_KEY: "key.p8" })).toThrow(
    "APPLE_SIGN_IN_PRIVATE_KEY",
  );
});

it.each([
  ["literal", PRIVATE_KEY_PEM],
  ["escaped", PRIVATE_KEY_PEM.replaceAll("\n", "\\n")],
])("signs Apple's client secret with a key that has %s line breaks", async (_format, pem) => {
  const [provider] = loadOAuthProviders({ ...APPLE_IDS, APPLE_SIGN_IN_PRIVATE_KEY: pem });

  const clientSecret = await jwtVerify((await provider?.getClientSecret()) ?? "", publicKey);

  expect(clientSecret).toMatchObject({
    protectedHeader: { alg: "ES256", kid: "key-id" },
    payload: { iss: "team-id", sub: "services-id", aud: "https://appleid.apple.com" },
  });
});
