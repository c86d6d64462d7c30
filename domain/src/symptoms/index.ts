export * from "./symptom-chips.ts";
