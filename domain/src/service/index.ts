export * from "./last-done.ts";
