export * from "./activations.ts";
export * from "./blocked-changes.ts";
export * from "./patches.ts";
export * from "./settings.ts";
export * from "./status.ts";
export * from "./values.ts";
