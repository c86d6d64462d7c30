export * from "./bike-contents.ts";
export * from "./current-setup.ts";
export * from "./garage.ts";
