export * from "./conversions.ts";
export * from "./dates.ts";
export * from "./number-input.ts";
