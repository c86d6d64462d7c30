import type { HealthSource } from "@/platform/health";

export function createFakeImportSource(): HealthSource {
  return {};
}
