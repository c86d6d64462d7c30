import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    include: ["**/*.test.ts"],
    exclude: ["**/node_modules/**", "test/e2e/**"],
    // A zone with daylight saving and a UTC offset, so that tests notice local dates read as UTC.
    env: { TZ: "Europe/Berlin" },
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
