export * from "./account-document.ts";
export * from "./ride-table.ts";
export * from "./service-table.ts";
export type * from "./table.ts";
