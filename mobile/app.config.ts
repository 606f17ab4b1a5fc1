import type { ExpoConfig } from "expo/config";

const brandBlue = "#2563eb";

const config: ExpoConfig = {
  name: "Business Messaging",
  slug: "business-messaging",
  version: "0.1.0",
  scheme: "businessmessaging",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  // The server serves the web build under this path.
  experiments: { baseUrl: "/app" },
  web: { output: "single", favicon: "./assets/favicon.png" },
  ios: {
    bundleIdentifier: "com.example.businessmessaging",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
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
        cameraPermission: "The camera is used only when you take a photo to attach.",
        photosPermission: "Your photos are used only when you choose one to attach.",
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
