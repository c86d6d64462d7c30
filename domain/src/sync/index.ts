export * from "./patches.ts";
export * from "./protocol.ts";
export * from "./validate-patch.ts";
