import { existsSync } from "node:fs";
import { join } from "node:path";

import { execa } from "execa";
import configPlugins from "expo/config-plugins.js";

interface ExpoModules {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

async function runAutolinking<Result>(appDirectory: string, command: string): Promise<Result> {
  const runInApp = execa({ cwd: appDirectory, preferLocal: true });
  const { stdout } = await runInApp`expo-modules-autolinking ${command} --platform android --json`;
  return JSON.parse(stdout);
}

/** Lists the manifests of the autolinked npm packages. Only Gradle can resolve Maven libraries'. */
export async function listLibraryManifests(appDirectory: string): Promise<string[]> {
  const [{ modules }, { dependencies }] = await Promise.all([
    runAutolinking<ExpoModules>(appDirectory, "resolve"),
    runAutolinking<ReactNativeModules>(appDirectory, "react-native-config"),
  ]);
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ]
    .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync);
}

/** Lists, sorted, the permissions that any of `manifestPaths` requests and none removes. */
export async function listMergedPermissions(manifestPaths: string[]): Promise<string[]> {
  const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const declarations = manifests
    .flatMap(({ manifest }) => manifest["uses-permission"] ?? [])
    .map(({ $: attributes }) => ({
      name: attributes["android:name"],
      isRemoved: attributes["tools:node"] === "remove",
    }));
  const names = new Set(declarations.map(({ name }) => name));
  declarations.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => names.delete(name));
  return [...names].sort();
}
