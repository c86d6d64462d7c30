import { createPrivateKey } from "node:crypto";

import { object, string } from "yup";

import { readOptionalEnvironment, type Environment } from "../environment.ts";
import { parsePemVariable } from "../pem.ts";
import { APPLE_URLS, createAppleProvider } from "./apple.ts";
import { createGoogleProvider, GOOGLE_URLS } from "./google.ts";
import type { OAuthProvider } from "./provider.ts";

const appleEnvironmentSchema = object({
  APPLE_SIGN_IN_CLIENT_ID: string().required(),
  APPLE_SIGN_IN_TEAM_ID: string().required(),
  APPLE_SIGN_IN_KEY_ID: string().required(),
  APPLE_SIGN_IN_PRIVATE_KEY: string().required(),
});

const googleEnvironmentSchema = object({
  GOOGLE_SIGN_IN_CLIENT_ID: string().required(),
  GOOGLE_SIGN_IN_CLIENT_SECRET: string().required(),
});

function loadAppleProvider(environment: Environment): OAuthProvider | null {
  const variables = readOptionalEnvironment(appleEnvironmentSchema, environment);
  if (!variables) return null;
  const credentials = {
    clientId: variables.APPLE_SIGN_IN_CLIENT_ID,
    teamId: variables.APPLE_SIGN_IN_TEAM_ID,
    keyId: variables.APPLE_SIGN_IN_KEY_ID,
    privateKey: parsePemVariable(variables, "APPLE_SIGN_IN_PRIVATE_KEY", createPrivateKey),
  };
  return createAppleProvider(credentials, APPLE_URLS);
}

function loadGoogleProvider(environment: Environment): OAuthProvider | null {
  const variables = readOptionalEnvironment(googleEnvironmentSchema, environment);
  if (!variables) return null;
  const credentials = {
    clientId: variables.GOOGLE_SIGN_IN_CLIENT_ID,
    clientSecret: variables.GOOGLE_SIGN_IN_CLIENT_SECRET,
  };
  return createGoogleProvider(credentials, GOOGLE_URLS);
}

export function loadOAuthProviders(environment: Environment): OAuthProvider[] {
  return [loadAppleProvider(environment), loadGoogleProvider(environment)].filter(
    (provider) => provider !== null,
  );
}
