export * from "./adjuster-edits.ts";
export * from "./adjuster-ranges.ts";
export * from "./fields.ts";
export * from "./fitted-spacers.ts";
export * from "./patches.ts";
export * from "./settings.ts";
