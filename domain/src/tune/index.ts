export * from "./conversation.ts";
export * from "./ends.ts";
export * from "./quota.ts";
