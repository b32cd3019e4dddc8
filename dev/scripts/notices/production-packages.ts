import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

/** Build tools. They add helpers of their own to the app, but none of their dependencies. */
const BUILD_TOOL_PATTERN = /babel|metro|cli|config|codegen|plugin|fingerprint|image-utils|devtools/;

type Manifest = {
  name: string;
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
};

export type InstalledPackage = Manifest & { directory: string };

function readPackage(directory: string): InstalledPackage {
  const manifest: Manifest = JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8"));
  return { ...manifest, directory };
}

/** Looks in the node_modules of `dependentDirectory` and of each of its parents, as Node does. */
function findPackageDirectory(name: string, dependentDirectory: string): string {
  const directory = path.join(dependentDirectory, "node_modules", name);
  if (existsSync(directory)) return directory;
  if (dependentDirectory === ".") throw new Error(`package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(dependentDirectory));
}

/** Returns the direct and indirect production dependencies of the working directory's project. */
export function listProductionPackages(): InstalledPackage[] {
  const packagesByDirectory = new Map<string, InstalledPackage>();

  function addDependencies({ dependencies = {}, directory }: InstalledPackage): void {
    for (const name of Object.keys(dependencies)) {
      const dependency = readPackage(findPackageDirectory(name, directory));
      if (name.startsWith("@types/") || packagesByDirectory.has(dependency.directory)) continue;
      packagesByDirectory.set(dependency.directory, dependency);
      if (!BUILD_TOOL_PATTERN.test(name)) addDependencies(dependency);
    }
  }

  addDependencies(readPackage("."));
  return [...packagesByDirectory.values()];
}
