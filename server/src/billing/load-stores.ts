import { createPrivateKey, X509Certificate } from "node:crypto";

import {
  Environment as AppStoreEnvironment,
  AppStoreServerAPIClient,
  SignedDataVerifier,
} from "@apple/app-store-server-library";
import { number, object, string } from "yup";

import { readOptionalEnvironment, type Environment } from "../environment.ts";
import { GOOGLE_URLS } from "../oauth/google.ts";
import { parsePemVariable } from "../pem.ts";
import { createAppStore, type AppStoreClients } from "./app-store.ts";
import { createPlayStore } from "./play-store.ts";
import type { BillingStore } from "./store.ts";

/** Checks Apple's certificates for revocation, over OCSP. */
const ENABLE_ONLINE_CHECKS = true;

const appStoreEnvironmentSchema = object({
  APP_STORE_BUNDLE_ID: string().required(),
  APP_STORE_APP_ID: number().integer().required(),
  APP_STORE_ROOT_CERTIFICATE: string().required(),
  APP_STORE_ISSUER_ID: string().required(),
  APP_STORE_KEY_ID: string().required(),
  APP_STORE_PRIVATE_KEY: string().required(),
});

const playStoreEnvironmentSchema = object({
  PLAY_STORE_PACKAGE_NAME: string().required(),
  PLAY_STORE_SERVICE_ACCOUNT_EMAIL: string().required(),
  PLAY_STORE_PRIVATE_KEY: string().required(),
  PLAY_STORE_PUSH_EMAIL: string().required(),
  PLAY_STORE_PUSH_AUDIENCE: string().required(),
});

function loadAppStore(environment: Environment): BillingStore | null {
  const variables = readOptionalEnvironment(appStoreEnvironmentSchema, environment);
  if (!variables) return null;
  const rootCertificate = parsePemVariable(
    variables,
    "APP_STORE_ROOT_CERTIFICATE",
    (pem) => new X509Certificate(pem),
  );
  const privateKey = parsePemVariable(variables, "APP_STORE_PRIVATE_KEY", createPrivateKey);

  const createClients = (storeEnvironment: AppStoreEnvironment): AppStoreClients => ({
    verifier: new SignedDataVerifier(
      [rootCertificate.raw],
      ENABLE_ONLINE_CHECKS,
      storeEnvironment,
      variables.APP_STORE_BUNDLE_ID,
      variables.APP_STORE_APP_ID,
    ),
    api: new AppStoreServerAPIClient(
      privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
      variables.APP_STORE_KEY_ID,
      variables.APP_STORE_ISSUER_ID,
      variables.APP_STORE_BUNDLE_ID,
      storeEnvironment,
    ),
  });
  return createAppStore({
    production: createClients(AppStoreEnvironment.PRODUCTION),
    sandbox: createClients(AppStoreEnvironment.SANDBOX),
  });
}

function loadPlayStore(environment: Environment): BillingStore | null {
  const variables = readOptionalEnvironment(playStoreEnvironmentSchema, environment);
  if (!variables) return null;
  return createPlayStore({
    apiOrigin: "https://androidpublisher.googleapis.com",
    tokenUrl: GOOGLE_URLS.token,
    jwksUrl: GOOGLE_URLS.jwks,
    packageName: variables.PLAY_STORE_PACKAGE_NAME,
    serviceAccountEmail: variables.PLAY_STORE_SERVICE_ACCOUNT_EMAIL,
    privateKey: parsePemVariable(variables, "PLAY_STORE_PRIVATE_KEY", createPrivateKey),
    pushEmail: variables.PLAY_STORE_PUSH_EMAIL,
    pushAudience: variables.PLAY_STORE_PUSH_AUDIENCE,
  });
}

export function loadBillingStores(environment: Environment): BillingStore[] {
  return [loadAppStore(environment), loadPlayStore(environment)].filter((store) => store !== null);
}
