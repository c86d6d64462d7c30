export { calculateBaseline } from "./calculate-baseline.ts";
export * from "./descriptions.ts";
export type { BaselineContext, ComponentBaseline } from "./types.ts";
export * from "./validate-baseline.ts";
