import { useServiceCounts } from "./use-service-counts";

export function useDueServiceCount(): number {
  const { dueSoon, overdue } = useServiceCounts();
  return dueSoon + overdue;
}
