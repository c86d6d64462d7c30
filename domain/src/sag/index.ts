export * from "./correction.ts";
export * from "./measurements.ts";
export * from "./readings.ts";
export * from "./targets.ts";
