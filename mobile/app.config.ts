import type { ExpoConfig } from "expo/config";
import prompts from "./locales/permission-prompts.json";

const brandBlue = "#2563eb";

// iOS shows these in the phone's language, whatever the member's is. Android words its own prompts.
const locales = Object.fromEntries(
  Object.entries(prompts).map(([language, { camera, photos }]) => [
    language === "zh" ? "zh-Hans" : language,
    { ios: { NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: photos } },
  ]),
);

const config: ExpoConfig = {
  name: "Business Messaging",
  slug: "business-messaging",
  version: "0.1.0",
  scheme: "businessmessaging",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales,
  // The server serves the web build under this path.
  experiments: { baseUrl: "/app" },
  web: { output: "single", favicon: "./assets/favicon.png" },
  ios: {
    bundleIdentifier: "com.example.businessmessaging",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    },
  },
  // Android refuses plain HTTP in release builds unless told otherwise.
  android: {
    package: "com.example.businessmessaging",
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: brandBlue },
  },
  plugins: [
    ["expo-secure-store", { faceIDPermission: false }],
    // The app sets its own direction from the member's language, whatever the phone's is.
    ["expo-localization", { supportsRTL: false }],
    ["expo-notifications", { icon: "./assets/mark.png", color: brandBlue }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 200, backgroundColor: brandBlue }],
    [
      "expo-image-picker",
      {
        cameraPermission: prompts.en.camera,
        photosPermission: prompts.en.photos,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
