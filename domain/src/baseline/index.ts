export { calculateBaseline } from "./calculate-baseline.ts";
export * from "./descriptions.ts";
export type { BaselineBasis, BaselineContext, ComponentBaseline } from "./types.ts";
export * from "./validate-baseline.ts";
