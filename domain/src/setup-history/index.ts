export * from "./components.ts";
export * from "./feel-chart.ts";
export * from "./restore.ts";
export * from "./share-text.ts";
export * from "./summaries.ts";
export * from "./titles.ts";
