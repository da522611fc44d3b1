import type { ExpoConfig } from "expo/config";

// Expo loads this file without compiling what it imports, so the list is JSON.
import linkedPaths from "../core/src/links/opened-by-app.json";

const BRAND_BLUE = "#005AC2";
const { env } = process;
const appId = env.APP_ID || "org.peerrental.app";

// Google restricts a key to one platform. `GOOGLE_MAPS_API_KEY` is an unrestricted one that serves both.
const mapsKeys = {
  ios: env.GOOGLE_MAPS_IOS_KEY || env.GOOGLE_MAPS_API_KEY || undefined,
  android: env.GOOGLE_MAPS_ANDROID_KEY || env.GOOGLE_MAPS_API_KEY || undefined,
};

const server = env.EXPO_PUBLIC_API_URL ? new URL(env.EXPO_PUBLIC_API_URL) : undefined;
/** A phone lets an app open a site's links only over https, and only if the site's `.well-known` files name the app. */
const linkedHosts = server?.protocol === "https:" ? [server.hostname] : [];

const config: ExpoConfig = {
  name: env.MARKETPLACE_NAME || "Peer Peer Equipment Rental",
  slug: "peer-rental",
  scheme: "peerrental",
  version: "0.2.0",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_BLUE,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkedHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: BRAND_BLUE },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    intentFilters: linkedHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: linkedPaths.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
  },
  web: { output: "single", themeColor: BRAND_BLUE, favicon: "./assets/favicon.png" },
  // The server hands out the web build under this path.
  experiments: { baseUrl: "/app" },
  extra: { hasMapsKey: { ios: Boolean(mapsKeys.ios), android: Boolean(mapsKeys.android) } },
  plugins: [
    [
      "expo-build-properties",
      {
        // An app built with the iOS 27 SDK is stopped at launch unless it uses the scene life cycle.
        ios: { enableSceneSupport: true },
        // Android's release builds refuse plain http, which is how a server on the local network is reached.
        android: server?.protocol === "http:" ? { usesCleartextTraffic: true } : {},
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 200, backgroundColor: BRAND_BLUE }],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose photos of your equipment, its condition, your profile or your ID.",
        cameraPermission: "Take photos of your equipment, its condition, your profile or your ID.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "See equipment near you, and mark where yours is picked up.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
