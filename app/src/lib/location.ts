import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

import type { Point } from "@peer-rental/core/places";

export type DevicePosition = Point | "denied" | "unavailable";

/** Asks for permission if it has to. A rough position comes sooner and costs less battery. */
export async function readDevicePosition(precision: "rough" | "exact"): Promise<DevicePosition> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return "denied";
    const { coords } = await getCurrentPositionAsync({
      accuracy: precision === "exact" ? Accuracy.High : Accuracy.Balanced,
    });
    const digits = precision === "exact" ? 6 : 3;
    return { lat: Number(coords.latitude.toFixed(digits)), lng: Number(coords.longitude.toFixed(digits)) };
  } catch {
    return "unavailable";
  }
}
