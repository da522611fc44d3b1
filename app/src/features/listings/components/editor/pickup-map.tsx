import { useState } from "react";

import type { Point } from "@peer-rental/core/places";

import { MapView } from "@/components/map/map-view";
import { Muted } from "@/components/ui/typography";

const RING_MILES = [1, 2];

/** It stays where it opened, with rings for scale, so that a tap is seen to move the pin. */
export function PickupMap({ point, onMark }: { point: Point; onMark: (point: Point) => void }) {
  const [centre] = useState(point);
  return (
    <>
      <MapView
        label="Map of the pickup point"
        height={240}
        centre={centre}
        miles={2.2}
        pins={[{ id: "pickup", lat: point.lat, lng: point.lng, label: "Pickup", look: "selected" }]}
        circles={RING_MILES.map((miles) => ({ ...centre, id: `${miles}`, miles, hollow: true }))}
        onMapPress={onMark}
      />
      <Muted variant="bodySmall">Tap to move the pin. The rings are a mile apart, and north is up.</Muted>
    </>
  );
}
