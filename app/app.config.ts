import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

const BRAND_BLUE = "#005AC2";
const APP_ID = "org.peerrental.app";
const mapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

const config: ExpoConfig = {
  name: "Peer Peer Equipment Rental",
  slug: "peer-rental",
  scheme: "peerrental",
  version: "0.1.0",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_BLUE,
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID, adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: BRAND_BLUE } },
  web: { output: "single", themeColor: BRAND_BLUE, favicon: "./assets/favicon.png" },
  // The server hands out the web build under this path.
  experiments: { baseUrl: "/app" },
  extra: { hasMapsKey: mapsKey !== undefined },
  plugins: [
    ["react-native-maps", { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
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
      },
    ],
  ],
};

/** Android's release builds refuse plain http, which is how a server on the local network is reached. */
const withPlainHttp = (app: ExpoConfig) =>
  withAndroidManifest(app, (manifest) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$["android:usesCleartextTraffic"] = "true";
    return manifest;
  });

export default process.env.EXPO_PUBLIC_API_URL?.startsWith("http://") ? withPlainHttp(config) : config;
