import { useState } from "react";
import { useController } from "react-hook-form";

import type { Point } from "@peer-rental/core/places";

import { MapView } from "@/components/map/map-view";
import { FilledInput, TextField } from "@/components/ui/form/text-field";
import { PillButton } from "@/components/ui/pill-button";
import { Heading, Muted } from "@/components/ui/typography";
import { readDevicePosition } from "@/lib/location";

import { explainNoPosition } from "../../explain-no-position";
import type { EditorForm } from "./form-values";
import type { Pickup } from "./use-pickup-point";

export function PickupFields({ form: { control, setValue }, pickup }: { form: EditorForm; pickup: Pickup }) {
  const {
    field: { ref, value: zip, onChange },
    fieldState,
  } = useController({ control, name: "pickupZip" });
  const [isLocating, setIsLocating] = useState(false);
  const { point, isMarked, city } = pickup;

  function mark(at: Point | null) {
    setValue("pickupLat", at?.lat ?? null, { shouldDirty: true });
    setValue("pickupLng", at?.lng ?? null, { shouldDirty: true });
  }

  async function markHere() {
    setIsLocating(true);
    const position = await readDevicePosition("exact");
    setIsLocating(false);
    if (typeof position === "string") explainNoPosition(position);
    else mark(position);
  }

  return (
    <>
      <Heading>Pickup</Heading>
      <TextField
        control={control}
        name="pickupAddress"
        label="Pickup address"
        autoComplete="street-address"
        hint="A renter sees it only once you approve their booking."
      />
      <FilledInput
        ref={ref}
        label="ZIP code"
        inputMode="numeric"
        autoComplete="postal-code"
        hint={city}
        problem={fieldState.error?.message}
        value={zip ?? ""}
        onChangeText={(text) => {
          onChange(text || null);
          mark(null);
        }}
      />
      {point && (
        <>
          <MapView
            label="Map of the pickup point"
            height={180}
            centre={point}
            miles={3}
            pins={[{ id: "pickup", lat: point.lat, lng: point.lng, label: "Pickup", look: "selected" }]}
            onMapPress={mark}
          />
          <Muted variant="bodySmall">
            {isMarked ? "Pinned where you marked it." : "Pinned at the centre of the ZIP code."} Tap the map to move it.
            Until you approve them, renters see a point up to half a mile off.
          </Muted>
        </>
      )}
      <PillButton
        kind="outlined"
        icon="crosshairs-gps"
        label="Use my location"
        busy={isLocating}
        onPress={() => void markHere()}
      />
    </>
  );
}
