import { useWatch } from "react-hook-form";

import type { Point } from "@peer-rental/core/places";

import { useZipPlace } from "@/features/accounts/api/account";

import type { EditorForm } from "./form-values";

export interface Pickup {
  /** The point that the owner marked, or else the ZIP code's centre. */
  point?: Point;
  isMarked: boolean;
  city?: string;
}

export function usePickupPoint(control: EditorForm["control"]): Pickup {
  const [zip, lat, lng] = useWatch({ control, name: ["pickupZip", "pickupLat", "pickupLng"] });
  const { data: place } = useZipPlace(zip ?? "");
  const marked = lat != null && lng != null ? { lat, lng } : undefined;
  const isAtCentre = !marked || (lat === place?.lat && lng === place?.lng);
  return { point: marked ?? place, isMarked: !isAtCentre, city: place?.city };
}
