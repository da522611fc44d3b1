import type { z } from "zod";

import { type BookingLine, MAX_CONDITION_PHOTOS } from "@peer-rental/core/bookings";
import { type Claim, MAX_CLAIM, claimRoutes } from "@peer-rental/core/claims";
import { formatPrice } from "@peer-rental/core/money";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { FormProblem } from "@/components/ui/form/form-problem";
import { MoneyField } from "@/components/ui/form/number-fields";
import { TextField } from "@/components/ui/form/text-field";
import { LineChoices } from "@/features/bookings/components/line-choices";
import { PhotosField } from "@/features/media/components/photos-field";
import { useSchemaForm } from "@/hooks/use-schema-form";

const schema = claimRoutes.reportLost.body;

interface ClaimFormProps {
  bookingId: string;
  terms: string;
  submitLabel: string;
  /** The claim that is being changed. */
  claim?: Claim;
  /** The items that can be reported lost, where that is what the claim is for. */
  missing?: BookingLine[];
  onSend: (values: z.output<typeof schema>) => Promise<unknown>;
  onCancel: () => void;
}

export function ClaimForm({ bookingId, terms, submitLabel, claim, missing, onSend, onCancel }: ClaimFormProps) {
  const { control, submit, formState } = useSchemaForm(schema, {
    draft: `${missing ? "loss" : "claim"}:${claim?.id ?? bookingId}`,
    defaultValues: {
      lineIds: missing?.map((line) => line.id),
      description: claim?.description ?? "",
      amount: claim?.amount,
      photos: claim?.photos ?? [],
    },
  });
  return (
    <>
      <ScrollBody>
        <Callout icon="shield-check-outline" message={terms} />
        {missing && <LineChoices control={control} name="lineIds" label="What is lost?" lines={missing} />}
        <TextField control={control} name="description" label="What happened" multiline />
        <MoneyField
          control={control}
          name="amount"
          label="Amount"
          hint={`The cost to repair or replace it, up to ${formatPrice(MAX_CLAIM)}.`}
        />
        <PhotosField
          control={control}
          name="photos"
          label="Photos"
          hint="Show the damage, and a quote or a receipt if you have one."
          max={MAX_CONDITION_PHOTOS}
        />
      </ScrollBody>
      <ActionBar
        secondary={{ label: "Not now", onPress: onCancel }}
        primary={{ label: submitLabel, busy: formState.isSubmitting, onPress: submit(onSend) }}
      >
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}
