export * from "./patches.ts";
export * from "./protocol.ts";
