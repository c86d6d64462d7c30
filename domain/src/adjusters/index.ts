export * from "./formatting.ts";
export * from "./instructions.ts";
export * from "./roles.ts";
export * from "./scales.ts";
export * from "./values.ts";
