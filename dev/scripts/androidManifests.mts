import { existsSync } from "node:fs";
import { join } from "node:path";

import { execa } from "execa";
import configPlugins, { type AndroidConfig } from "expo/config-plugins.js";

interface ExpoModules {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

interface ManifestElement {
  $: { "android:name": string; "android:exported"?: string; "tools:node"?: string };
}

type ApplicationElement = AndroidConfig.Manifest.ManifestApplication & {
  provider?: ManifestElement[];
};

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

function readManifests(paths: string[]): Promise<AndroidConfig.Manifest.AndroidManifest[]> {
  return Promise.all(paths.map(configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync));
}

/** Omits the elements that any manifest marks for removal, as Gradle's manifest merger does. */
function omitRemoved(elements: ManifestElement[]): ManifestElement[] {
  const removedNames = listNames(elements.filter(({ $ }) => $["tools:node"] === "remove"));
  // A library can name its own class without the package: ".ExampleProvider".
  return elements.filter(({ $ }) => !removedNames.some((name) => name.endsWith($["android:name"])));
}

function listNames(elements: ManifestElement[]): string[] {
  return [...new Set(elements.map(({ $ }) => $["android:name"]))].sort();
}

export async function listMergedPermissions(manifestPaths: string[]): Promise<string[]> {
  const manifests = await readManifests(manifestPaths);
  const permissions = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  return listNames(omitRemoved(permissions));
}

/** Lists the content providers of the merged manifest that other apps can call. */
export async function listExportedProviders(manifestPaths: string[]): Promise<string[]> {
  const manifests = await readManifests(manifestPaths);
  const providers = manifests
    .flatMap<ApplicationElement>(({ manifest }) => manifest.application ?? [])
    .flatMap(({ provider }) => provider ?? []);
  return listNames(omitRemoved(providers).filter(({ $ }) => $["android:exported"] === "true"));
}
