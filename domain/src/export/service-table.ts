import { formatISO9075 } from "date-fns/formatISO9075";

import {
  compareTimestamps,
  COMPONENT_KIND_LABELS,
  formatComponentName,
  type AccountRecords,
} from "../records/index.ts";
import { formatVisitTasks, listServiceVisits } from "../service/index.ts";
import type { ExportTable } from "./table.ts";

/** Lists one row a visit, newest first, so that a sum of the Cost column counts each visit once. */
export function buildServiceTable({ bikes }: AccountRecords): ExportTable {
  const entries = bikes
    .flatMap((records) =>
      listServiceVisits(records).map((visit) => ({ bike: records.bike, visit })),
    )
    .sort((left, right) => compareTimestamps(right.visit.doneAt, left.visit.doneAt));

  return {
    header: [
      "Date",
      "Bike",
      "Part",
      "Model",
      "Tasks",
      "Work done",
      "Done by",
      "Shop",
      "Cost",
      "Currency",
    ],
    rows: entries.map(({ bike, visit }) => [
      formatISO9075(visit.doneAt, { representation: "date" }),
      bike.name,
      COMPONENT_KIND_LABELS[visit.component.kind],
      formatComponentName(visit.component),
      formatVisitTasks(visit),
      visit.work,
      visit.by === "self" ? "Self" : "Shop",
      visit.shopName,
      visit.cost,
      visit.currency,
    ]),
  };
}
