export * from "./titles.ts";
