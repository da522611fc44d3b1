import { Linking, Platform } from "react-native";

import { askToConfirm, showOutcome } from "@/components/ui/overlay/prompts";

const EXPLANATIONS = {
  camera: {
    icon: "camera-off-outline",
    title: "Camera access is off",
    message: "The camera is used only when you take a photo to add here.",
  },
  photos: {
    icon: "image-off-outline",
    title: "Photo access is off",
    message: "Only the photos that you pick are uploaded.",
  },
  location: {
    icon: "map-marker-off-outline",
    title: "Location access is off",
    message: "Your location is used to find what is near you. Until it is on, your ZIP code stands in.",
  },
};

/** Says why the app asked for a permission that was denied, and leads to where it can be turned on. */
export async function explainPermission(permission: keyof typeof EXPLANATIONS): Promise<void> {
  const { message, ...heading } = EXPLANATIONS[permission];
  if (Platform.OS === "web") {
    // A page can't open the browser's settings.
    await showOutcome({ ...heading, message: `${message} Allow it in the site settings, beside the address bar.` });
  } else if (
    await askToConfirm({ ...heading, message: `${message} Allow it in Settings.`, confirmLabel: "Open settings" })
  ) {
    await Linking.openSettings();
  }
}
