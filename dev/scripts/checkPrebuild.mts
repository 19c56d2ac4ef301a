// Generates the native projects in a temporary copy of the app, without a native SDK, and checks
// their widgets, permissions and exported content providers.
import assert from "node:assert/strict";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import { execa } from "execa";

import {
  listExportedProviders,
  listLibraryManifests,
  listMergedPermissions,
} from "./androidManifests.mjs";

const APP_DIRECTORY = "apps/mobile";
const MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";

const ANDROID_PERMISSION_USES = {
  "android.permission.ACCESS_NETWORK_STATE": "the offline banner and sync",
  "android.permission.CAMERA": "receipt scanning",
  "android.permission.INTERNET": "sync",
  "android.permission.POST_NOTIFICATIONS": "reminders",
  "android.permission.RECEIVE_BOOT_COMPLETED": "reminders after a restart",
  "android.permission.VIBRATE": "haptics",
  "com.android.vending.BILLING": "subscriptions",
};
const IOS_USAGE_DESCRIPTIONS = ["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"];
const IOS_ENTITLEMENTS = ["com.apple.security.application-groups"];

const temporaryRoot = mkdtempSync(join(tmpdir(), "paytide-prebuild-"));
const projectDirectory = join(temporaryRoot, APP_DIRECTORY);

function readGeneratedFile(path: string): string {
  return readFileSync(join(projectDirectory, path), "utf8");
}

function listPlistKeys(path: string): string[] {
  return (
    readGeneratedFile(path)
      .match(/(?<=<key>)[^<]+/g)
      ?.sort() ?? []
  );
}

async function generateProjects(): Promise<void> {
  const generatedPaths = ["android", "ios", ".expo"].map((name) => join(APP_DIRECTORY, name));
  cpSync(APP_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (path) => !generatedPaths.includes(path),
  });
  symlinkSync(resolve("node_modules"), join(temporaryRoot, "node_modules"), "junction");
  await execa({
    cwd: projectDirectory,
    stdio: "inherit",
    preferLocal: true,
    env: { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  })`expo prebuild --no-install`;
}

/** The widget's image shows the amount, so only the provider that checks its caller may serve it. */
async function checkExportedProviders(manifestPaths: string[]): Promise<void> {
  assert.deepEqual(await listExportedProviders(manifestPaths), [
    "paytide.widget.WidgetImageProvider",
  ]);
  assert.match(readGeneratedFile(MANIFEST_PATH), /android\.intent\.category\.HOME/);
  assert.match(
    readGeneratedFile("android/app/src/main/java/paytide/widget/WidgetImageProvider.java"),
    /^package paytide\.widget;/,
  );
  console.log("android: no exported content provider but the one that checks its caller");
}

async function checkAndroidProject(): Promise<void> {
  assert.match(readGeneratedFile(MANIFEST_PATH), /<receiver android:name="[\w.]*\.SafeToSpend"/);
  assert.match(
    readGeneratedFile("android/app/src/main/res/xml/widgetprovider_safetospend.xml"),
    /updatePeriodMillis="1800000"/,
  );

  const manifestPaths = [
    join(projectDirectory, MANIFEST_PATH),
    ...(await listLibraryManifests(APP_DIRECTORY)),
  ];
  const permissions = await listMergedPermissions(manifestPaths);
  assert.deepEqual(permissions, Object.keys(ANDROID_PERMISSION_USES));
  console.log(`android: the widget, and only the ${permissions.length} allowed permissions`);

  await checkExportedProviders(manifestPaths);
}

function checkIosProject(): void {
  assert.match(readGeneratedFile("ios/ExpoWidgetsTarget/SafeToSpend.swift"), /SafeToSpend: Widget/);
  assert.match(readGeneratedFile("ios/Paytide.xcodeproj/project.pbxproj"), /SafeToSpend\.swift/);

  assert.deepEqual(
    listPlistKeys("ios/Paytide/Info.plist").filter((key) => key.endsWith("UsageDescription")),
    IOS_USAGE_DESCRIPTIONS,
  );
  for (const target of ["Paytide", "ExpoWidgetsTarget"]) {
    assert.deepEqual(listPlistKeys(`ios/${target}/${target}.entitlements`), IOS_ENTITLEMENTS);
  }
  console.log("ios: the widget, and only the allowed usage descriptions and entitlements");
}

try {
  await generateProjects();
  checkIosProject();
  await checkAndroidProject();
} finally {
  rmSync(temporaryRoot, { recursive: true });
}
