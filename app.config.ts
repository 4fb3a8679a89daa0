import type { ExpoConfig } from "expo/config";

import permissions from "./locales/en/permissions.json";

const LIGHT_PAGE = "#ECE7DA";
const DARK_PAGE = "#191A16";

const cameraPermission = permissions.ios.NSCameraUsageDescription;
const photosPermission = permissions.ios.NSPhotoLibraryUsageDescription;

const config: ExpoConfig = {
  name: "Gleanleaf",
  slug: "gleanleaf",
  scheme: "gleanleaf",
  version: "1.0.0",
  platforms: ["ios", "android", "web"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: "app.gleanleaf",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "app.gleanleaf",
    // A backup would carry the session token to another device. The notebook itself syncs.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: LIGHT_PAGE },
  },
  locales: {
    en: "./locales/en/permissions.json",
    es: "./locales/es/permissions.json",
    "zh-Hans": "./locales/zh/permissions.json",
    ja: "./locales/ja/permissions.json",
    ko: "./locales/ko/permissions.json",
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  experiments: { reactCompiler: true },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-sqlite",
    "expo-web-browser",
    ["expo-localization", { supportedLocales: ["en", "es", "zh-Hans", "ja", "ko"] }],
    [
      "expo-camera",
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ["expo-image-picker", { cameraPermission, photosPermission, microphonePermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 150,
        backgroundColor: LIGHT_PAGE,
        dark: { image: "./assets/splash-dark.png", backgroundColor: DARK_PAGE },
      },
    ],
  ],
};

export default config;
