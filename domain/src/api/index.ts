export * from "./auth.ts";
export * from "./endpoint.ts";
export * from "./errors.ts";
export * from "./server-config.ts";
export * from "./validate-input.ts";
