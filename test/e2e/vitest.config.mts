import path from "node:path";

import { defineConfig } from "vitest/config";

const repositoryRoot = path.join(import.meta.dirname, "../..");

export default defineConfig({
  root: repositoryRoot,
  resolve: { alias: { "@": repositoryRoot } },
  test: {
    include: ["test/e2e/*.test.ts"],
    globalSetup: "test/e2e/global-setup.ts",
    maxWorkers: 2,
    testTimeout: 300_000,
    hookTimeout: 120_000,
  },
});
