import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"] as const;
const MAX_BUNDLE_BYTES = 6_500_000;
/** Source maps list paths from the repository root. */
const PRODUCTION_ENTRY_PATH = "/index.ts";
const UNSHIPPED_PATH_PATTERN = /^\/(dev|test|scripts)\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function exportBundles(): void {
  execFileSync("expo", ["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: "https://api.example.com" },
  });
}

function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function checkBundle(platform: Platform): void {
  const metadata = readJsonFile(path.join(OUTPUT_DIRECTORY, "metadata.json")) as ExportMetadata;
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const { sources } = readJsonFile(`${bundlePath}.map`) as { sources: string[] };

  if (!sources.includes(PRODUCTION_ENTRY_PATH)) {
    throw new Error(`the ${platform} source map does not list ${PRODUCTION_ENTRY_PATH}`);
  }
  const unshippedPaths = sources.filter((source) => UNSHIPPED_PATH_PATTERN.test(source));
  if (unshippedPaths.length > 0) {
    throw new Error(`the ${platform} bundle contains ${unshippedPaths.join(", ")}`);
  }
  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`the ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/ or test/`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
