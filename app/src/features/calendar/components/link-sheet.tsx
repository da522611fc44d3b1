import { calendarLinkSchema } from "@peer-rental/core/calendar";

import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useLinkCalendar } from "../api/feeds";
import { UnitField } from "./unit-input";

export function LinkSheet({ listingId, onClose }: { listingId: string; onClose: () => void }) {
  const link = useLinkCalendar();
  const { control, submit } = useSchemaForm(calendarLinkSchema, {
    defaultValues: { url: "", name: "", unitId: null },
    draft: `calendar-link:${listingId}`,
  });
  const save = submit((body) => link.mutateAsync({ params: { id: listingId }, body }).then(onClose));
  return (
    <SubmitSheet
      title="Link a calendar"
      onClose={onClose}
      control={control}
      button={{ label: link.isPending ? "Reading it…" : "Link calendar", onPress: save }}
    >
      <TextField
        control={control}
        name="url"
        label="Calendar address"
        placeholder="https:// or webcal://"
        hint="In the other program's sharing settings, look for its iCal or ICS address."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="name"
        label="Name (optional)"
        hint="Shown on the days that it blocks."
        onSubmitEditing={save}
      />
      <UnitField control={control} name="unitId" listingId={listingId} noneLabel="All units" />
    </SubmitSheet>
  );
}
