const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

/** Directories from the highest layer to the lowest. A layer imports only from those after it. */
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks"],
  ["contexts"],
  ["backup", "billing", "diagnostics", "fields", "label", "lock", "report", "spreadsheet"].map(
    (feature) => `lib/${feature}`,
  ),
  ["lib/database"],
  ["lib/media"],
  ["lib/domain"],
  ["lib/format"],
  ["lib/schemas", "lib/services"],
  ["lib/constants"],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: LAYERS.flat(), from: "./src/lib/adapters" },
  { target: "./src/lib/adapters", from: LAYERS.slice(0, 4).flat() },
  { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./e2e", "./bench"] },
];

const HERMES_MESSAGE = "Hermes does not implement this.";

const MISSING_HERMES_PROPERTIES = [
  ...["toSorted", "toBase64", "toHex", "fromBase64", "fromHex", "formatToParts"].map(
    (property) => ({ property }),
  ),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "RegExp", property: "escape" },
  {
    object: "Intl",
    allowProperties: ["Collator", "NumberFormat", "DateTimeFormat", "getCanonicalLocales"],
  },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const MISSING_HERMES_SYNTAX = [
  "Literal[regex.flags=/v/]",
  // Iterator helpers, such as map.values().filter(...).
  "MemberExpression[property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]",
  "MemberExpression[object.callee.property.name='matchAll']",
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

const WORKER_IMPORTS = {
  group: ["fflate"],
  importNamePattern: "^(Async.*|zip|unzip|deflate|inflate|gzip|gunzip|zlib|unzlib|(de)?compress)$",
  message: "This export needs a Worker, which Hermes does not implement.",
};

const BARREL_IMPORTS = {
  regex: "^(date-fns|@expo/vector-icons|@expo-google-fonts/[a-z]+)$",
  message: "Import a subpath, because Metro bundles everything that an index exports.",
};

const FRAMEWORK_IMPORTS = {
  regex: "^(react|react-native.*|expo.*|@expo.*|@react-native.*|@tanstack/react-.*)$",
  message: "Logic takes services as parameters and imports neither React nor Expo.",
};

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "test-results/", "**/expo-env.d.ts"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // An inline require defers the evaluation of xlsx. Jest cannot run import().
      "@typescript-eslint/no-require-imports": [
        "error",
        { allow: ["/read-workbook$", "\\.json$"] },
      ],
      // tsc checks these, and each rule parses every imported package again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["index.ts", "{src,dev,bench,modules}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["index.ts", "src/**"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...["Temporal", "crypto", "Worker", "WebAssembly", "Iterator", "Buffer"].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        { name: "__DEV__", message: "Development behavior belongs in dev/." },
      ],
      "no-restricted-imports": ["error", { patterns: [WORKER_IMPORTS, BARREL_IMPORTS] }],
      "no-restricted-properties": ["error", ...MISSING_HERMES_PROPERTIES],
      "no-restricted-syntax": ["error", ...MISSING_HERMES_SYNTAX],
    },
  },
  {
    files: ["src/lib/**"],
    ignores: ["src/lib/adapters/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [WORKER_IMPORTS, BARREL_IMPORTS, FRAMEWORK_IMPORTS] },
      ],
    },
  },
]);
