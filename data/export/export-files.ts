import {
  buildAccountDocument,
  buildRideTable,
  buildServiceTable,
  type ExportTable,
} from "@detent/domain/export";
import type { AccountRecords } from "@detent/domain/records";
import { format } from "date-fns/format";
import Papa from "papaparse";

import type { SharedFile } from "@/platform/sharing";

/** papaparse's default pattern misses a cell that contains a line break or starts with a space. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

function buildFileName(subject: string, extension: string, now: Date): string {
  return `detent-${subject}-${format(now, "yyyy-MM-dd")}.${extension}`;
}

function buildCsvFile(subject: string, { header, rows }: ExportTable, now: Date): SharedFile {
  const csv = Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return {
    name: buildFileName(subject, "csv", now),
    mimeType: "text/csv",
    // Excel reads a file as UTF-8 only when it starts with the mark.
    content: Papa.BYTE_ORDER_MARK + csv,
  };
}

export function buildRidesFile(account: AccountRecords, now: Date): SharedFile {
  return buildCsvFile("rides", buildRideTable(account), now);
}

export function buildServiceFile(account: AccountRecords, now: Date): SharedFile {
  return buildCsvFile("service", buildServiceTable(account), now);
}

export function buildAccountFile(account: AccountRecords, now: Date): SharedFile {
  return {
    name: buildFileName("account", "json", now),
    mimeType: "application/json",
    content: JSON.stringify(buildAccountDocument(account, now), null, 2),
  };
}
