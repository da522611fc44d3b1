import { z } from "zod";

import { type Place, zipSchema } from "@peer-rental/core/places";

import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { lookUpZip } from "../api/search";

const schema = z.object({ zip: zipSchema });

export function ZipSheet({ onChoose, onClose }: { onChoose: (place: Place) => void; onClose: () => void }) {
  const { control, submit } = useSchemaForm(schema, { defaultValues: { zip: "" } });
  const search = submit(async ({ zip }) => {
    onChoose(await lookUpZip(zip));
    onClose();
  });
  return (
    <SubmitSheet
      title="Search from a ZIP code"
      control={control}
      button={{ label: "Search here", onPress: search }}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="zip"
        label="ZIP code"
        hint="Where the job or the trip is."
        inputMode="numeric"
        autoFocus
        onSubmitEditing={search}
      />
    </SubmitSheet>
  );
}
