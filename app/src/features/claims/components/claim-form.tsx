import type { z } from "zod";

import { type BookingLine, MAX_CONDITION_PHOTOS } from "@peer-rental/core/bookings";
import { type Claim, claimRoutes } from "@peer-rental/core/claims";
import { type Cents, formatPrice } from "@peer-rental/core/money";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { FormProblem } from "@/components/ui/form/form-problem";
import { MoneyField } from "@/components/ui/form/number-fields";
import { TextField } from "@/components/ui/form/text-field";
import { LineChoices } from "@/features/bookings/components/line-choices";
import { PhotosField } from "@/features/media/components/photos-field";
import { useSchemaForm } from "@/hooks/use-schema-form";

const { body: lossSchema } = claimRoutes.reportLost;

interface ClaimFormProps {
  draft: string;
  terms: string;
  submitLabel: string;
  /** The claim that is being changed. */
  claim?: Claim;
  /** The items that a new claim can be for. */
  choice?: { question: string; lines: BookingLine[]; chosen: BookingLine[] };
  /** The most that can be claimed. At zero, no amount is asked for. */
  cover: Cents;
  onSend: (values: z.output<typeof lossSchema>) => Promise<unknown>;
  onCancel: () => void;
}

export function ClaimForm({ draft, terms, submitLabel, claim, choice, cover, onSend, onCancel }: ClaimFormProps) {
  const { control, submit, formState } = useSchemaForm(lossSchema, {
    draft,
    defaultValues: {
      lineIds: choice?.chosen.map((line) => line.id),
      description: claim?.description ?? "",
      amount: claim?.amount,
      photos: claim?.photos ?? [],
    },
  });
  return (
    <>
      <ScrollBody>
        <Callout icon="shield-check-outline" message={terms} />
        {choice && <LineChoices control={control} name="lineIds" label={choice.question} lines={choice.lines} />}
        <TextField control={control} name="description" label="What happened" multiline />
        {cover > 0 && (
          <MoneyField
            control={control}
            name="amount"
            label="Amount"
            hint={`The cost to repair or replace it, up to ${formatPrice(cover)}.`}
          />
        )}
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
