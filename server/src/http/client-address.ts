import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";

/**
 * Returns the address that the outermost trusted proxy saw. Each proxy appends to X-Forwarded-For,
 * and a client can forge the entries before those.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? "";
  const forwardedAddresses = context.req.header("x-forwarded-for")?.split(",") ?? [];
  return [...forwardedAddresses, socketAddress].at(-1 - trustedProxyCount)?.trim() ?? socketAddress;
}
