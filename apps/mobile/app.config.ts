import type { ExpoConfig } from "expo/config";

import { applicationId } from "./constants/application.json";

const CAMERA_PERMISSION = "Paytide uses the camera to scan your receipts.";
const WIDGET = { name: "SafeToSpend", description: "What you can spend before your next payday." };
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
      "android.permission.ACCESS_WIFI_STATE",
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
    "./plugins/withLocalNotificationsOnly",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#5CACFF" }],
    [
      "expo-widgets",
      {
        bundleIdentifier: `${applicationId}.widgets`,
        groupIdentifier: `group.${applicationId}`,
        widgets: [
          {
            ...WIDGET,
            displayName: "Safe to spend",
            ios: {
              supportedFamilies: ["systemSmall", "systemMedium"],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
    [
      "react-native-android-widget",
      {
        fonts: ["400Regular", "600SemiBold", "700Bold"].map(
          (weight) => `../../node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
        ),
        widgets: [
          {
            ...WIDGET,
            label: "Safe to spend",
            minWidth: "180dp",
            // The layout's height with a two-line note.
            minHeight: "150dp",
            targetCellWidth: 3,
            targetCellHeight: 2,
            resizeMode: "horizontal|vertical",
            previewImage: "./assets/widget-preview.png",
            // Android's shortest period, so that the widget changes day soon after midnight.
            updatePeriodMillis: 1_800_000,
          },
        ],
      },
    ],
    "./plugins/withPrivateWidgetImage",
    ["./plugins/withAsyncStorageSize", { megabytes: 200 }],
  ],
};

export default config;
