import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { expect, test } from "vitest";

import { serverForSuite } from "../support/server.ts";

const APP_ID = "com.example.rentals";
const FINGERPRINT = Array(32).fill("AB").join(":");
const server = serverForSuite({
  environment: { APP_ID, APPLE_TEAM_ID: "ABCDE12345", ANDROID_CERTIFICATES: FINGERPRINT.toLowerCase() },
});

/** The native files that a build with these settings would get. Introspection needs no SDK. */
async function nativeConfig(settings: Record<string, string>) {
  const { stdout } = await promisify(execFile)("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: new URL("../../../app", import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings },
    shell: process.platform === "win32",
  });
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const links = application.activity[0]["intent-filter"].filter(({ $ }) => $?.["android:autoVerify"]);
  return { ...ios, manifest, application, links };
}

test("a store build has scenes, a map key for each platform, the site's links and no unused permission", async () => {
  const { infoPlist, entitlements, manifest, application, links } = await nativeConfig({
    APP_ID,
    EXPO_PUBLIC_API_URL: "https://rent.example.com",
    GOOGLE_MAPS_IOS_KEY: "ios-key",
    GOOGLE_MAPS_ANDROID_KEY: "android-key",
  });
  expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain("EXExpoAppSceneDelegate");
  expect(infoPlist.GMSApiKey).toBe("ios-key");
  expect(application["meta-data"].map(({ $ }) => $["android:value"])).toContain("android-key");

  expect(entitlements["com.apple.developer.associated-domains"]).toEqual(["applinks:rent.example.com"]);
  expect(links[0].data.map(({ $ }) => Object.values($).join(" "))).toEqual(
    ["/app/", "/l/", "/s/"].map((start) => `https rent.example.com ${start}`),
  );

  const asked = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(asked.sort().join()).toMatch(/^NSCamera\w+,NSLocationWhenInUse\w+,NSPhotoLibraryUsage\w+$/);
  const granted = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
  expect(JSON.stringify(granted)).not.toMatch(/SYSTEM_ALERT_WINDOW|ACTIVITY_RECOGNITION|RECORD_AUDIO/);
  expect(application.$["android:usesCleartextTraffic"]).toBeUndefined();
});

test("a build for a server on plain http may reach it, and claims no links", async () => {
  const { entitlements, application, links } = await nativeConfig({ EXPO_PUBLIC_API_URL: "http://localhost:4000" });
  expect(application.$["android:usesCleartextTraffic"]).toBe("true");
  expect([entitlements["com.apple.developer.associated-domains"] ?? [], links]).toEqual([[], []]);
});

test("the site names the app to both platforms", async () => {
  const apple = await server.stranger.try.get("/.well-known/apple-app-site-association");
  expect(apple.headers.get("content-type")).toMatch(/^application\/json/);
  expect(apple.body.applinks.details).toEqual([
    { appIDs: [`ABCDE12345.${APP_ID}`], components: [{ "/": "/app/*" }, { "/": "/l/*" }, { "/": "/s/*" }] },
  ]);
  expect(await server.stranger.get("/.well-known/assetlinks.json")).toMatchObject([
    { target: { namespace: "android_app", package_name: APP_ID, sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
