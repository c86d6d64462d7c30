import { generateKeyPairSync } from "node:crypto";

import { expect, it } from "vitest";

import { createCertificateChain } from "@/test/fakes/certificate-chain";

import { loadBillingStores } from "./load-stores.ts";

const PRIVATE_KEY = generateKeyPairSync("ec", { namedCurve: "P-256" })
  .privateKey.export({ type: "pkcs8", format: "pem" })
  .toString();

const APP_STORE_VARIABLES = {
  APP_STORE_BUNDLE_ID: "app.detent.mobile",
  APP_STORE_APP_ID: "1234",
  APP_STORE_ROOT_CERTIFICATE: createCertificateChain().root.toString().replaceAll("\n", "\\n"),
  APP_STORE_ISSUER_ID: "issuer",
  APP_STORE_KEY_ID: "key",
  APP_STORE_PRIVATE_KEY: PRIVATE_KEY,
};

const PLAY_STORE_VARIABLES = {
  PLAY_STORE_PACKAGE_NAME: "app.detent.mobile",
  PLAY_STORE_SERVICE_ACCOUNT_EMAIL: "api@example.com",
  PLAY_STORE_PRIVATE_KEY: PRIVATE_KEY,
  PLAY_STORE_PUSH_EMAIL: "push@example.com",
  PLAY_STORE_PUSH_AUDIENCE: "detent",
};

it.each([
  { expectedNames: [], environment: {} },
  { expectedNames: ["appStore"], environment: APP_STORE_VARIABLES },
  { expectedNames: ["playStore"], environment: PLAY_STORE_VARIABLES },
])("loads only the configured stores $expectedNames", ({ expectedNames, environment }) => {
  expect(loadBillingStores(environment).map(({ name }) => name)).toEqual(expectedNames);
});

it("requires the service account's key when Google Play is configured", () => {
  expect(() => loadBillingStores({ ...PLAY_STORE_VARIABLES, PLAY_STORE_PRIVATE_KEY: "" })).toThrow(
    "PLAY_STORE_PRIVATE_KEY is a required field",
  );
});

it("rejects a root certificate that is not PEM", () => {
  const environment = { ...APP_STORE_VARIABLES, APP_STORE_ROOT_CERTIFICATE: "AppleRootCA-G3.cer" };

  expect(() => loadBillingStores(environment)).toThrow("APP_STORE_ROOT_CERTIFICATE must be PEM");
});
