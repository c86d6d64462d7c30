export type HealthSource = object;

export function createHealthSource(): HealthSource | null {
  return {};
}
