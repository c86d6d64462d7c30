export * from "./conversation.ts";
export * from "./ends.ts";
export * from "./excluded-changes.ts";
export * from "./history.ts";
export * from "./proposal.ts";
export * from "./quota.ts";
export * from "./status.ts";
