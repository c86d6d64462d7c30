import { string } from "yup";

import { TEXT_LIMITS, type User } from "../records/index.ts";
import type { EmptyBody, Endpoint } from "./endpoint.ts";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

const normalizedEmailSchema = string().required().max(TEXT_LIMITS.email).email().matches(/@.+\./);

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Ignores case and surrounding spaces. */
export function isValidEmail(email: string): boolean {
  return normalizedEmailSchema.isValidSync(normalizeEmail(email));
}

export interface SignInResponse {
  token: string;
  user: User;
  isNewUser: boolean;
}

export const requestCodeEndpoint: Endpoint<{ email: string }, EmptyBody> = {
  method: "POST",
  path: "/auth/code",
};

export const verifyCodeEndpoint: Endpoint<{ email: string; code: string }, SignInResponse> = {
  method: "POST",
  path: "/auth/verify",
};

/** Revokes the session of the bearer token. */
export const signOutEndpoint: Endpoint<EmptyBody, EmptyBody> = {
  method: "DELETE",
  path: "/auth/session",
};
