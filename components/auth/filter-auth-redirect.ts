import { AUTH_REDIRECT_URI } from "@/platform/auth-browser";

/** Android also delivers the auth browser's redirect as a deep link. Null makes the router ignore it. */
export function filterAuthRedirect({ path }: { path: string }): string | null {
  return path.startsWith(AUTH_REDIRECT_URI) ? null : path;
}
