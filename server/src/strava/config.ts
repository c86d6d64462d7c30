import type { Environment } from "../environment.ts";

export interface StravaConfig {
  clientId: string;
}

export function loadStravaConfig(environment: Environment): StravaConfig | null {
  return null;
}
