import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { dependencies, devDependencies } from "../../package.json";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");

function introspectConfiguration() {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1" },
    encoding: "utf8",
  });
  return JSON.parse(output);
}

/** Gradle merges these into a release's manifest, so the introspected one does not list them. */
function readLibraryPermissions() {
  return Object.keys({ ...dependencies, ...devDependencies })
    .map((name) =>
      path.join(PROJECT_DIRECTORY, "node_modules", name, "android/src/main/AndroidManifest.xml"),
    )
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, "utf8").matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, permission]) => permission);
}

function getName({ $ }) {
  return $["android:name"];
}

function isRemoved({ $ }) {
  return $["tools:node"] === "remove";
}

const configuration = introspectConfiguration();
const { android, ios } = configuration._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

it("runs the config plugin of every dependency that has one", () => {
  const expectedPlugins = Object.keys(dependencies).filter((name) =>
    existsSync(path.join(PROJECT_DIRECTORY, "node_modules", name, "app.plugin.js")),
  );
  const listedPlugins = configuration.plugins.map((plugin) => [plugin].flat()[0]);
  // Expo runs some plugins without their being listed.
  const executedPlugins = Object.keys(configuration._internal.pluginHistory);

  expect([...listedPlugins, ...executedPlugins]).toEqual(expect.arrayContaining(expectedPlugins));
});

it("names no diagnostics endpoint, as PRIVACY.md states", () => {
  expect(configuration.extra).not.toHaveProperty("diagnosticsEndpoint");
});

describe("Android", () => {
  it("requests only the permissions that PRIVACY.md lists", () => {
    const removedPermissions = manifest["uses-permission"].filter(isRemoved).map(getName);
    const permissions = [...manifest["uses-permission"].map(getName), ...readLibraryPermissions()]
      .filter((permission) => !removedPermissions.includes(permission))
      .map((permission) => permission.replace("android.permission.", ""));

    expect(new Set(permissions)).toEqual(
      new Set([
        "ACCESS_NETWORK_STATE",
        "CAMERA",
        "DETECT_SCREEN_CAPTURE",
        "INTERNET",
        "USE_BIOMETRIC",
        "USE_FINGERPRINT",
        "VIBRATE",
        "WRITE_EXTERNAL_STORAGE",
      ]),
    );
  });

  it("keeps the database and files out of cloud backup and device transfer", () => {
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:fullBackupContent": "@xml/secure_store_backup_rules",
      "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
    });
  });

  it("removes Google's metrics transport", () => {
    expect(application.service.filter(isRemoved).map(getName)).toEqual([
      "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
      "com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService",
    ]);
  });

  it("raises the AsyncStorage limit to 512 MB", () => {
    expect(
      android.gradleProperties.filter(({ key }) => key === "AsyncStorage_db_size_in_MB"),
    ).toMatchObject([{ value: "512" }]);
  });
});

describe("iOS", () => {
  it("asks only for the camera, photos and Face ID, in the app's own words", () => {
    const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );

    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Dunnage .* your bottles/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Dunnage .* your bottles/),
      NSFaceIDUsageDescription: expect.stringMatching(/^Dunnage .* your collection/),
      // expo-dev-launcher's build phase deletes this key from a release if it has this text.
      NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
    });
  });

  it("keeps the database out of iCloud backup", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it("exposes its files to neither iCloud Drive nor the Files app", () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist).not.toHaveProperty("UIFileSharingEnabled");
  });
});
