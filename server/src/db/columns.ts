import { bigint, customType, jsonb } from "drizzle-orm/pg-core";

/** A timestamptz column that is read and written in the format of `Date.toISOString()`. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

/** For each field that a device has updated, the editedAt of its latest update. */
export type FieldEditTimes = Partial<Record<string, string>>;

export function defineSyncColumns() {
  return {
    /** The user's latestRevision when this row last changed. */
    revision: bigint({ mode: "number" }).notNull(),
    fieldEditTimes: jsonb().$type<FieldEditTimes>().notNull().default({}),
  };
}
