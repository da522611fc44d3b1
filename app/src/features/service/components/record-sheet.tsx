import { Controller, useWatch } from "react-hook-form";

import { z } from "zod";

import { type ServiceRecord, servicePlanSchema } from "@peer-rental/core/service";
import { type Span, describeSpan } from "@peer-rental/core/time";

import { DateRangeField } from "@/components/dates/date-fields";
import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { confirmDeclines } from "@/features/calendar/api/requests";
import { ItemInput } from "@/features/calendar/components/item-input";
import { UnitField } from "@/features/calendar/components/unit-input";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { showToast } from "@/lib/toast";

import { useChangeRecord, useScheduleRecord } from "../api/records";

const formSchema = servicePlanSchema.safeExtend({ listingId: z.string().min(1, "Choose an item.") });

interface RecordSheetProps {
  /** The record to change. Without one, the sheet schedules new service. */
  record?: ServiceRecord;
  listingId?: string;
  unitId?: string;
  span?: Span;
  onSaved?: () => void;
  onClose: () => void;
}

export function RecordSheet({ record, listingId, unitId, span, onSaved, onClose }: RecordSheetProps) {
  const schedule = useScheduleRecord();
  const change = useChangeRecord();
  const { control, submit, setValue } = useSchemaForm(formSchema, {
    defaultValues: {
      listingId: listingId ?? "",
      unitId: unitId ?? null,
      title: "",
      notes: "",
      start: "",
      end: "",
      ...span,
      ...record,
    },
    // Named after all that it starts from, so that a draft never brings back another item or other dates.
    draft: `service:${[record?.id, listingId, unitId, (record ?? span)?.start, (record ?? span)?.end].join()}`,
  });
  const chosenId = useWatch({ control, name: "listingId" });
  const isDone = record?.status === "done";

  const save = submit(async ({ listingId: id, title, notes, start, end, unitId }, changes) => {
    const dates = { start, end, unitId, moveRentals: true };
    const takesDates = dates.start !== record?.start || dates.end !== record.end || unitId !== record.unitId;
    if (takesDates && !(await confirmDeclines({ ...dates, listingIds: [id], unitIds: unitId ? [unitId] : [] })))
      return false;
    await (record
      ? change.mutateAsync({
          params: { id: record.id },
          body: { title: changes.title, notes: changes.notes, ...(takesDates && dates) },
        })
      : schedule.mutateAsync({ params: { id }, body: { title, notes, ...dates } }));
    showToast(takesDates ? `${describeSpan(dates)} is blocked for service.` : "Saved.");
    onClose();
    onSaved?.();
  });

  return (
    <SubmitSheet
      title={record ? record.listingTitle : "Schedule service"}
      onClose={onClose}
      control={control}
      button={{ label: record ? "Save" : "Schedule and block", onPress: save }}
    >
      {!record && !span && (
        <Controller
          control={control}
          name="listingId"
          render={({ field, fieldState }) => (
            <ItemInput
              label="Item"
              value={field.value}
              onChange={(id) => {
                field.onChange(id);
                setValue("unitId", null);
              }}
              problem={fieldState.error?.message}
            />
          )}
        />
      )}
      {!isDone && <UnitField control={control} name="unitId" listingId={chosenId} noneLabel="All units" />}
      <TextField control={control} name="title" label="Title" placeholder="Grease the bearings" />
      {!isDone && (
        <DateRangeField control={control} label="Dates" hint="Renters can't book these." minDaysAhead={null} />
      )}
      <TextField control={control} name="notes" label="Notes (optional)" multiline />
    </SubmitSheet>
  );
}
