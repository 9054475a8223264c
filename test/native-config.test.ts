import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { difference, partition, uniq } from "es-toolkit";
import { packages } from "../package-lock.json";

const ROOT_DIRECTORY = join(__dirname, "..");

let config;
let infoPlist;
let androidManifest;

// Introspection applies the config plugins, as `expo prebuild` does, and writes no file.
beforeAll(() => {
  const commandArguments = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  config = JSON.parse(execFileSync(process.execPath, commandArguments, { cwd: ROOT_DIRECTORY, env }));
  infoPlist = config._internal.modResults.ios.infoPlist;
  androidManifest = config._internal.modResults.android.manifest.manifest;
});

/** Gradle merges these into the app's manifest. Permissions of Maven dependencies are not visible here. */
function readLibraryPermissions() {
  return [...Object.keys(packages), "modules/store-billing"]
    .map((directory) => join(ROOT_DIRECTORY, directory, "android/src/main/AndroidManifest.xml"))
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, permission]) => permission);
}

function getAndroidName(element) {
  return element.$["android:name"];
}

test("Android requests only the permissions for billing and the network state", () => {
  const [removed, requested] = partition(androidManifest["uses-permission"], ({ $ }) => $["tools:node"] === "remove");
  const allPermissions = uniq([...requested.map(getAndroidName), ...readLibraryPermissions()]);

  expect(difference(allPermissions, removed.map(getAndroidName)).sort()).toEqual([
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.INTERNET",
    "com.android.vending.BILLING",
  ]);
});

test("Android excludes the app from cloud backup", () => {
  expect(androidManifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("Android keeps a left-to-right layout in every system language", () => {
  expect(androidManifest.application[0].$["android:supportsRtl"]).toBe("false");
});

test("Android allows both orientations", () => {
  expect(androidManifest.application[0].activity[0].$["android:screenOrientation"]).toBe("unspecified");
});

test("iOS declares no permission prompt", () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
});

test("iOS supports tablets and both orientations", () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining(["UIInterfaceOrientationPortrait", "UIInterfaceOrientationLandscapeLeft"]),
  );
});

test("the privacy manifest declares no tracking and no collected data", () => {
  expect(config.ios.privacyManifests).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
});

test("both platforms have the same build number", () => {
  expect(infoPlist.CFBundleVersion).toBe(String(config.android.versionCode));
});
