import type { HealthSource } from "@/platform/health";

export function createFakeHealthSource(): HealthSource {
  return {};
}
