import type { ExpoConfig } from "expo/config";

import { applicationId } from "./constants/application.json";

const CAMERA_PERMISSION = "Paytide uses the camera to scan your receipts.";
const BACKGROUND_COLOR = "#0A1322";

const config: ExpoConfig = {
  name: "Paytide",
  slug: "paytide",
  version: "1.0.0",
  // Google redirects a sign-in only to a reverse-DNS scheme.
  scheme: ["paytide", applicationId],
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    // A restored backup would give two phones the same device id and edit queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Paytide reads the receipt photos that you choose.",
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    "expo-iap",
    ["./plugins/withAsyncStorageSize", { megabytes: 200 }],
  ],
};

export default config;
