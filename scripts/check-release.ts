// Checks the production bundles and the generated native projects. Needs no platform SDK.
import { deepStrictEqual } from "node:assert";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runCommand } from "./run-command";
import { runExpo } from "./run-expo";

const TOOLING_PATH = /^\/?(dev|test|e2e|bench|scripts)\/|^\/?src\/.*\.test\./;

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "CAMERA",
  "INTERNET",
  "VIBRATE",
];
const EXPECTED_IOS_USAGE_KEYS = [
  "NSCameraUsageDescription",
  // Added by expo-dev-client, whose build phase removes it from release builds.
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
];

function checkBundle(platform: string): void {
  const directory = path.join("dist/_expo/static/js", platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  const bundlePath = path.join(directory, `${bundleName}`);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as {
    sources: string[];
  };

  if (!sources.includes("/src/app-root.tsx"))
    throw new Error(`Unexpected source map paths: platform=${platform}`);
  const toolingSources = sources.filter((source) => TOOLING_PATH.test(source));
  if (toolingSources.length > 0) {
    throw new Error(
      `Bundle contains tooling: platform=${platform}, sources=${toolingSources.join()}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB`,
  );
}

function findSortedMatches(filePath: string, pattern: RegExp): (string | undefined)[] {
  return Array.from(readFileSync(filePath, "utf8").matchAll(pattern), (match) => match[1]).sort();
}

function checkPermissions(): void {
  // A blocked permission has a further attribute, tools:node="remove".
  const requestedPermission =
    /<uses-permission android:name="(?:android\.permission\.)?([^"]+)"\/>/g;
  deepStrictEqual(
    findSortedMatches("android/app/src/main/AndroidManifest.xml", requestedPermission),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  deepStrictEqual(
    findSortedMatches("ios/Salewire/Info.plist", /<key>(\w+UsageDescription)</g),
    EXPECTED_IOS_USAGE_KEYS,
  );
  console.log("Permissions: as expected");
}

runCommand(async () => {
  await runExpo(["export", "--platform", "ios", "--platform", "android", "--source-maps"]);
  checkBundle("ios");
  checkBundle("android");

  await runExpo(["prebuild", "--no-install"], { CI: "1" });
  checkPermissions();
});
