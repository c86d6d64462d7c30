/** Names a ride that has no title by its local start time. */
export function formatDefaultRideTitle(startAt: string): string {
  const hour = new Date(startAt).getHours();
  if (hour < 4 || hour >= 21) return "Night ride";
  if (hour < 12) return "Morning ride";
  return hour < 17 ? "Afternoon ride" : "Evening ride";
}
