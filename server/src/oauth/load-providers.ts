import type { Environment } from "../environment.ts";
import type { OAuthProvider } from "./provider.ts";

export function loadOAuthProviders(environment: Environment): OAuthProvider[] {
  return [];
}
