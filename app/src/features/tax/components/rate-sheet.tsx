import { type TaxRate, taxRateSchema } from "@peer-rental/core/tax";

import { PercentField } from "@/components/ui/form/number-fields";
import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { PillButton } from "@/components/ui/pill-button";
import { Muted } from "@/components/ui/typography";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useRemoveTaxRate, useSetTaxRate } from "../api/tax";

/** Changes or removes `rate`, or adds one. */
export function RateSheet({ rate, onClose }: { rate: Partial<TaxRate>; onClose: () => void }) {
  const [setting, removing] = [useSetTaxRate(), useRemoveTaxRate()];
  const { place, percent } = rate;
  const { control, submit } = useSchemaForm(taxRateSchema, { defaultValues: { place: place ?? "", percent } });
  return (
    <SubmitSheet
      title={place ? `Sales tax in ${place}` : "Add a rate"}
      control={control}
      button={{ label: "Save rate", onPress: submit((body) => setting.mutateAsync({ body }).then(onClose)) }}
      onClose={onClose}
    >
      {!place && (
        <TextField
          control={control}
          name="place"
          label="State or ZIP code"
          hint="Like IL or 60601. A ZIP code's rate wins over its state's."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <PercentField control={control} name="percent" label="Rate in percent" hint="The whole rate, like 8.25." />
      <Muted>It applies to new orders. Bookings and sales already made keep their rates.</Muted>
      {place ? (
        <PillButton
          kind="danger"
          label="Remove this rate"
          busy={removing.isPending}
          onPress={() => removing.mutate({ params: { place } }, { onSuccess: onClose })}
        />
      ) : null}
    </SubmitSheet>
  );
}
