import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "com.salewire.app";
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: "Salewire",
  slug: "salewire",
  scheme: "salewire",
  version,
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Without it, "Save to Photos" on an image in the web view crashes the app.
      NSPhotoLibraryAddUsageDescription:
        "Salewire adds a picture to your photos when you save it from a page.",
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#0b0b0c",
    },
    // The template and expo-file-system request these by default.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    "expo-localization",
    "expo-sqlite",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: "#f5f5f6",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#18191c" },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Salewire uses your location to list the closest stores for a deal.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "react-native-vision-camera",
      {
        cameraPermissionText: "Salewire uses the camera to scan barcodes and QR codes.",
        enableCodeScanner: true,
        enableFrameProcessors: false,
        enableLocation: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  // The compiler would cache MobX reads inside hooks.
  experiments: { reactCompiler: false },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default config;
