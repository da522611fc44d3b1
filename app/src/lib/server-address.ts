import { Platform } from "react-native";

/** The web app talks to the server that served it. A phone build is told the address when it is built. */
export const SERVER_URL = (
  process.env.EXPO_PUBLIC_API_URL || (Platform.OS === "web" ? window.location.origin : "http://localhost:4000")
).replace(/\/$/, "");

/** The server names its photos and pages by path. */
export const absoluteUrl = (url: string): string => (url.startsWith("/") ? SERVER_URL + url : url);
