export * from "./setup-change.ts";
export * from "./timeline.ts";
