import type { FieldValues, Path } from "react-hook-form";

import { MAX_CONDITION_PHOTOS } from "@peer-rental/core/bookings";

import type { Bound } from "@/components/ui/form/bound";
import { TextField } from "@/components/ui/form/text-field";
import { PhotosField } from "@/features/media/components/photos-field";

/** Fills a form's `photos` and `note` with the condition in which items changed hands. */
export const ConditionFields = <Values extends FieldValues, Output>({
  control,
}: Pick<Bound<Values, Output>, "control">) => (
  <>
    <PhotosField
      control={control}
      name={"photos" as Path<Values>}
      label="Condition photos (optional)"
      hint="Both of you can see them, and support compares them if there is a claim."
      max={MAX_CONDITION_PHOTOS}
    />
    <TextField
      control={control}
      name={"note" as Path<Values>}
      label="Note (optional)"
      placeholder="Fuel, hours, marks"
      multiline
    />
  </>
);
