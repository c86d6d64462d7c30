import { createSearchKey } from "../catalog/tokens.ts";
import type { Component, ServiceItem } from "../records/index.ts";
import { AIR_CAN_TASK, CHAIN_LUBE_TASK, PRESET_GROUPS } from "./preset-table.ts";

export type PresetQuery = Pick<Component, "kind" | "brand" | "model"> &
  Partial<Pick<Component, "year" | "damper" | "springType">>;

export interface ServicePreset extends Pick<
  ServiceItem,
  "task" | "intervalHours" | "intervalDays" | "isTypical"
> {
  wearLimit: string | null;
}

/** Presets that are offered unselected: few users log them, so they would always read as overdue. */
export const OPTIONAL_PRESET_TASKS: readonly string[] = [CHAIN_LUBE_TASK];

/** Lists the tasks to offer for a component. An unknown brand gets the generic tasks of its kind. */
export function listServicePresets(query: PresetQuery): ServicePreset[] {
  const searchKey = createSearchKey(`${query.brand} ${query.model} ${query.damper ?? ""}`);
  const group = PRESET_GROUPS[query.kind].find(
    ({ pattern, minYear = 0 }) =>
      (pattern?.test(searchKey) ?? true) && (query.year ?? 0) >= minYear,
  );
  return (group?.rows ?? [])
    .filter(({ task }) => task !== AIR_CAN_TASK || query.springType !== "coil")
    .map(({ task, hours, days, source, wearLimit }) => ({
      task,
      intervalHours: hours ?? null,
      intervalDays: days ?? null,
      isTypical: source === undefined,
      wearLimit: wearLimit ?? null,
    }));
}
