export * from "./outcomes.ts";
export * from "./question.ts";
export * from "./revert.ts";
