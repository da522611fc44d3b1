import { Controller, useWatch } from "react-hook-form";

import { z } from "zod";

import { type OutsideRental, outsideEntrySchema } from "@peer-rental/core/outside-rentals";
import { describeSpan } from "@peer-rental/core/time";

import { DateRangeField } from "@/components/dates/date-fields";
import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { FormProblem } from "@/components/ui/form/form-problem";
import { MoneyField } from "@/components/ui/form/number-fields";
import { TextField } from "@/components/ui/form/text-field";
import { ItemInput } from "@/features/calendar/components/item-input";
import { UnitField } from "@/features/calendar/components/unit-input";
import { useGo } from "@/hooks/use-go";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { showToast } from "@/lib/toast";

import { confirmOutsideDates, useChangeOutsideRental, useOutsideRental, useRecordOutsideRental } from "../api/rentals";
import { NotCovered } from "./not-covered";

const formSchema = outsideEntrySchema.safeExtend({ listingId: z.string().min(1, "Choose an item.") });

interface OutsideRentalFormProps {
  /** The rental to change. Without one, the form records a new one. */
  rental?: OutsideRental;
  /** What the calendar's selection has already settled. */
  preset?: Partial<Record<"listingId" | "unitId" | "start" | "end", string>>;
}

export function OutsideRentalForm({ rental, preset }: OutsideRentalFormProps) {
  const go = useGo();
  const record = useRecordOutsideRental();
  const change = useChangeOutsideRental();
  const { listingId = "", unitId = null, start = "", end = "" } = rental ?? preset ?? {};
  const { name = "", phone = "", note = "", paid = null } = rental ?? {};
  const { control, submit, setValue, formState } = useSchemaForm(formSchema, {
    defaultValues: { listingId, unitId: rental ? null : unitId, start, end, name, phone, note, paid },
    draft: `outside-rental:${rental?.id ?? [listingId, unitId, start, end].join()}`,
  });
  const chosenId = useWatch({ control, name: "listingId" });

  const save = submit(async ({ listingId: id, ...entry }, changes) => {
    const dates = { start: entry.start, end: entry.end };
    const takesDates = !rental || dates.start !== rental.start || dates.end !== rental.end;
    const query = { ...dates, unitId: entry.unitId ?? undefined, rentalId: rental?.id };
    if (takesDates && !(await confirmOutsideDates({ params: { id }, query }))) return false;
    const saved = await (rental
      ? change.mutateAsync({ params: { id: rental.id }, body: { ...changes, ...(takesDates && dates) } })
      : record.mutateAsync({ params: { id }, body: entry }));
    showToast(`${saved.name} has ${saved.unitName ?? saved.title} for ${describeSpan(saved)}.`);
    go.goBack();
  });

  return (
    <>
      <ScrollBody>
        <NotCovered />
        {!rental && (
          <>
            <Controller
              control={control}
              name="listingId"
              render={({ field, fieldState }) => (
                <ItemInput
                  label="Item"
                  value={field.value}
                  problem={fieldState.error?.message}
                  onChange={(id) => {
                    field.onChange(id);
                    setValue("unitId", null);
                  }}
                />
              )}
            />
            <UnitField control={control} name="unitId" listingId={chosenId} noneLabel="Any free unit" />
          </>
        )}
        <TextField control={control} name="name" label="Customer's name" autoCapitalize="words" />
        {rental?.stage !== "returned" && <DateRangeField control={control} label="Dates" minDaysAhead={null} />}
        <TextField control={control} name="phone" label="Phone (optional)" inputMode="tel" />
        <MoneyField control={control} name="paid" label="What they paid (optional)" />
        <TextField control={control} name="note" label="Note (optional)" multiline />
      </ScrollBody>
      <ActionBar primary={{ label: rental ? "Save" : "Record rental", busy: formState.isSubmitting, onPress: save }}>
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}

export const OutsideRentalEditor = ({ id }: { id: string }) => (
  <Loaded query={useOutsideRental(id)}>{(rental) => <OutsideRentalForm rental={rental} />}</Loaded>
);
