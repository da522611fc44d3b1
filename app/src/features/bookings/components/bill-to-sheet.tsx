import { billToSchema } from "@peer-rental/core/bookings";

import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useSetBillTo } from "../api/receipts";

interface BillToSheetProps {
  bookingId: string;
  billTo: string;
  onClose: () => void;
}

export function BillToSheet({ bookingId: id, billTo, onClose }: BillToSheetProps) {
  const setting = useSetBillTo();
  const { control, submit } = useSchemaForm(billToSchema, { draft: `bill-to:${id}`, defaultValues: { billTo } });
  const save = submit((body) => setting.mutateAsync({ params: { id }, body }).then(onClose));
  return (
    <SubmitSheet
      title="Make the receipt out to"
      control={control}
      button={{ label: "Save", onPress: save }}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="billTo"
        label="Bill to"
        hint="Such as your employer's name, address and order number. Only you see it."
        multiline
      />
    </SubmitSheet>
  );
}
