import { networkInterfaces } from "node:os";

export const DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/postgres";
export const DEV_DATABASE_NAME = process.env.DEV_DATABASE_NAME ?? "detent_dev";
export const API_PORT = Number(process.env.API_PORT ?? 3000);
export const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);

/** Returns the address at which a phone on the same network reaches this computer. */
export function findDevHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === "IPv4" && !address.internal);
  return process.env.DEV_HOST ?? lanAddress?.address ?? "localhost";
}
