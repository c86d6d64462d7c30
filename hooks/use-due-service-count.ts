export function useDueServiceCount(): number {
  return 0;
}
