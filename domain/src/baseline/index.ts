export { calculateBaseline } from "./calculate-baseline.ts";
export type { BaselineBasis, BaselineContext, ComponentBaseline } from "./types.ts";
export * from "./validate-baseline.ts";
