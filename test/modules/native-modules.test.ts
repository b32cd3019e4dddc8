import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const PLATFORMS = {
  apple: { sourceDirectory: "ios", extension: ".swift" },
  android: { sourceDirectory: "android", extension: ".kt" },
};

function readSources(directory: string, extension: string) {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"));
}

/** Returns the first group of each match, sorted. */
function findNames(source: string, pattern: RegExp) {
  return Array.from(source.matchAll(pattern), (match) => match[1]).sort();
}

function findStringLiterals(source: string, pattern: RegExp) {
  return findNames(findNames(source, pattern).join(), /"(\w+)"/g);
}

/** Returns a Swift class by its name, and a Kotlin class by its package and name. */
function findModuleClasses(source: string) {
  const packageNames = findNames(source, /^package ([\w.]+)/gm);
  return findNames(source, /class (\w+) ?: Module\b/g).map((className) =>
    [...packageNames, className].join("."),
  );
}

function parseNativeDefinition(source: string) {
  return {
    moduleName: findNames(source, /\bName\("(\w+)"\)/g)[0],
    functionNames: findNames(source, /\b(?:Async)?Function\("(\w+)"\)/g),
    eventNames: findStringLiterals(source, /\bEvents\(([^)]*)\)/g),
  };
}

/** Reads the type that each call of requireOptionalNativeModule names as its type argument. */
function parseTypeScriptDefinitions(source: string) {
  const calls = source.matchAll(/requireOptionalNativeModule<(\w+)>\(\s*"(\w+)"/g);
  return Array.from(calls, ([, typeName, moduleName]) => {
    const typePattern = new RegExp(`type ${typeName} = \\{(.*(?=\\};)|[^]*?\\n(?=\\};))`, "g");
    const [typeBody = ""] = findNames(source, typePattern);
    const memberNames = findNames(typeBody, /^ {1,2}(\w+)[(:]/gm);
    return {
      moduleName,
      functionNames: memberNames.filter((memberName) => memberName !== "addListener"),
      eventNames: findStringLiterals(typeBody, /addListener(?:: )?\(\s*\w+: ([^,]*)/g),
    };
  });
}

const typeScriptDefinitions = parseTypeScriptDefinitions(readSources("src/lib", ".ts").join("\n"));

const localModules = readdirSync("modules", { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => ({
    name,
    config: JSON.parse(readFileSync(`modules/${name}/expo-module.config.json`, "utf8")),
  }));

describe.each(Object.entries(PLATFORMS))("on %s", (platform, { sourceDirectory, extension }) => {
  const platformModules = localModules.filter(({ config }) => config.platforms.includes(platform));

  it("autolinking finds every local module", () => {
    const cliPath = require.resolve("expo/bin/autolinking");
    const output = execFileSync(process.execPath, [cliPath, "resolve", "-p", platform, "--json"]);

    const linkedNames = JSON.parse(String(output)).modules.map(({ packageName }) => packageName);

    expect(linkedNames).toEqual(expect.arrayContaining(platformModules.map(({ name }) => name)));
  });

  describe.each(platformModules)("$name", ({ name, config }) => {
    const sources = readSources(path.join("modules", name, sourceDirectory), extension);

    it("lists the module classes of its sources in its config", () => {
      expect(config[platform].modules).toEqual(sources.flatMap(findModuleClasses));
    });

    it("declares the same module, function and event names as its TypeScript side", () => {
      expect(typeScriptDefinitions).toContainEqual(parseNativeDefinition(sources.join("\n")));
    });
  });
});
