import { endOfDay } from "date-fns/endOfDay";
import { date } from "yup";

export function createServiceDateSchema(getNow: () => Date) {
  return date()
    .nullable()
    .test(
      "past",
      "Pick today or an earlier date",
      (value) => !value || value <= endOfDay(getNow()),
    );
}
