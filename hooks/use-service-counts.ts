import {
  countServiceStatuses,
  listAccountServiceProgress,
  type ServiceStatus,
} from "@detent/domain/service";

import { useNow } from "./use-now";
import { useAccountRecords } from "./use-records";

/** Counts the service items of all unarchived bikes by status. */
export function useServiceCounts(): Record<ServiceStatus, number> {
  return countServiceStatuses(listAccountServiceProgress(useAccountRecords().bikes, useNow()));
}
