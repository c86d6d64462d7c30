export interface ExportTable {
  header: string[];
  /** Null is an empty cell. */
  rows: (string | number | null)[][];
}
