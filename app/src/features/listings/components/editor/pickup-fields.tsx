import { useState } from "react";
import { useController } from "react-hook-form";

import type { Point } from "@peer-rental/core/places";

import { FilledInput, TextField } from "@/components/ui/form/text-field";
import { PillButton } from "@/components/ui/pill-button";
import { FactRow } from "@/components/ui/rows";
import { Row } from "@/components/ui/stack";
import { Heading } from "@/components/ui/typography";
import { readDevicePosition } from "@/lib/location";

import { explainNoPosition } from "../../explain-no-position";
import type { EditorForm } from "./form-values";
import { PickupMap } from "./pickup-map";
import type { Pickup } from "./use-pickup-point";

export function PickupFields({ form: { control, setValue }, pickup }: { form: EditorForm; pickup: Pickup }) {
  const {
    field: { ref, value: zip, onChange },
    fieldState,
  } = useController({ control, name: "pickupZip" });
  const [isLocating, setIsLocating] = useState(false);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const { point, isMarked, city } = pickup;

  function mark(at: Point | null) {
    setValue("pickupLat", at?.lat ?? null, { shouldDirty: true });
    setValue("pickupLng", at?.lng ?? null, { shouldDirty: true });
  }

  async function markHere() {
    setIsMapOpen(false);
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
        hint="Until you approve their booking, a renter sees only a point up to half a mile off."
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
          setIsMapOpen(false);
        }}
      />
      {point && (
        <FactRow icon="map-marker-outline">
          {isMarked ? "Pinned at the spot you marked." : "Pinned at the center of the ZIP code."}
        </FactRow>
      )}
      {point && isMapOpen && <PickupMap point={point} onMark={mark} />}
      <Row wrap>
        <PillButton kind="outlined" label="Use my location" busy={isLocating} onPress={() => void markHere()} />
        {point && !isMapOpen && <PillButton kind="outlined" label="Mark on a map" onPress={() => setIsMapOpen(true)} />}
        {isMarked && city ? <PillButton kind="text" label="Remove my mark" onPress={() => mark(null)} /> : null}
      </Row>
      <TextField
        control={control}
        name="pickupInstructions"
        label="Pickup instructions (optional)"
        hint="Such as where to park, or which gate. Only a renter with an approved booking sees them."
        multiline
      />
    </>
  );
}
