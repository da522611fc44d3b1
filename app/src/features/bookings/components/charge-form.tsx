import { useWatch } from "react-hook-form";

import {
  type Booking,
  MAX_CONDITION_PHOTOS,
  chargeRoutes,
  newChargeSchema,
  roomForCharges,
} from "@peer-rental/core/bookings";
import { formatCents, formatPrice } from "@peer-rental/core/money";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { FormProblem } from "@/components/ui/form/form-problem";
import { MoneyField } from "@/components/ui/form/number-fields";
import { TextField } from "@/components/ui/form/text-field";
import { PhotosField } from "@/features/media/components/photos-field";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useBookingAction } from "../api/bookings";
import { useBackToBooking } from "./open-action";

export function ChargeForm({ booking: { id, charges, renter } }: { booking: Booking }) {
  const backToBooking = useBackToBooking(id);
  const adding = useBookingAction(chargeRoutes.add);
  const { control, submit, formState } = useSchemaForm(newChargeSchema, {
    draft: `charge:${id}`,
    defaultValues: { note: "", photos: [] },
  });
  const amount = newChargeSchema.shape.amount.safeParse(useWatch({ control, name: "amount" })).data;
  return (
    <>
      <ScrollBody>
        <Callout
          message={`For fuel, cleaning, distance and the like. Damage is a claim. ${renter.displayName} pays it or disputes it, and your payout for the rental doesn't wait.`}
        />
        <MoneyField
          control={control}
          name="amount"
          label="Amount"
          hint={`Up to ${formatPrice(roomForCharges(charges))}. There are no fees, so you get all of it.`}
        />
        <TextField control={control} name="note" label="What it is for" multiline />
        <PhotosField control={control} name="photos" label="Photos (optional)" max={MAX_CONDITION_PHOTOS} />
      </ScrollBody>
      <ActionBar
        primary={{
          label: amount ? `Ask for ${formatCents(amount)}` : "Send the charge",
          busy: formState.isSubmitting,
          onPress: submit((body) => adding.mutateAsync({ params: { id }, body }).then(backToBooking)),
        }}
      >
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}
