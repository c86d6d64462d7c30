export * from "./correction.ts";
export * from "./measurements.ts";
export * from "./targets.ts";
