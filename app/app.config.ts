import type { ExpoConfig } from "expo/config";

const BRAND_BLUE = "#005AC2";
const APP_ID = "org.peerrental.app";

const config: ExpoConfig = {
  name: "Peer Peer Equipment Rental",
  slug: "peer-rental",
  scheme: "peerrental",
  version: "0.1.0",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_BLUE,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: "single", themeColor: BRAND_BLUE },
  // The server hands out the web build under this path.
  experiments: { baseUrl: "/app" },
  plugins: ["expo-secure-store"],
};

export default config;
