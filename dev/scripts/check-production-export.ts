/** Exports the production bundles, fails if they hold development code, and prints their sizes. */
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];
const DEVELOPMENT_SOURCE =
  /^\/(dev|test|e2e|bench)\/|\/node_modules\/(idb-keyval|expo-dev-[a-z]+)\//;
/** Its presence proves that source paths have the form that DEVELOPMENT_SOURCE expects. */
const PRODUCTION_SOURCE = "/src/lib/adapters/device-services.ts";

type PlatformOutput = { bundle: string; assets: { path: string }[] };

function readOutputJson<TJson>(relativePath: string): TJson {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function formatTotalSize(relativePaths: readonly string[]): string {
  const byteCount = [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((sum, size) => sum + size, 0);
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

function checkPlatformOutput(platform: string, { bundle, assets }: PlatformOutput): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(PRODUCTION_SOURCE)) {
    throw new Error(`the ${platform} bundle must contain ${PRODUCTION_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${sources.length} modules, none from dev/; bytecode ${formatTotalSize([bundle])}, assets ${assetSize}`,
  );
}

const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
execFileSync(
  "npx",
  ["expo", "export", ...platformArguments, "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
  { stdio: "inherit", env: { ...process.env, EXPO_OFFLINE: "1" } },
);

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformOutput> }>(
  "metadata.json",
);
for (const platform of PLATFORMS) {
  const output = fileMetadata[platform];
  if (!output) throw new Error(`metadata.json has no output for platform ${platform}`);
  checkPlatformOutput(platform, output);
}
