export * from "./default-start.ts";
export * from "./default-title.ts";
export * from "./duration-input.ts";
export * from "./patches.ts";
