import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    exclude: ["**/node_modules/**", "test/e2e/**"],
    // A zone with daylight saving and a UTC offset, so that tests notice local dates read as UTC.
    env: { TZ: "Europe/Berlin" },
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Each worker can hold a pool of 10 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    // Only the platform tests mock modules. The others share each worker's loaded modules.
    projects: [
      { extends: true, test: { name: "platform", include: ["platform/*.test.ts"] } },
      {
        extends: true,
        test: { name: "unit", include: ["**/*.test.ts"], exclude: ["platform/**"], isolate: false },
      },
    ],
  },
});
