export * from "./adjusters.ts";
export * from "./brands/index.ts";
export * from "./charts.ts";
export * from "./complete-details.ts";
export { calculateDistance, isInInterval } from "./intervals.ts";
export { findCatalogBrand, findCatalogDamper, findCatalogModel } from "./matching.ts";
export { findFactorySpacerCount } from "./spring-adjusters.ts";
export * from "./suggestions.ts";
export type * from "./types.ts";
