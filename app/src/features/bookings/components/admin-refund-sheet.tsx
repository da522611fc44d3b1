import { type AdminBooking, adminBookingRoutes, adminRefundSchema } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { MoneyField } from "@/components/ui/form/number-fields";
import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useBookingAction } from "../api/bookings";

export function AdminRefundSheet({ file, onClose }: { file: AdminBooking; onClose: () => void }) {
  const { id } = file.booking;
  const refund = useBookingAction(adminBookingRoutes.refund);
  const { control, submit } = useSchemaForm(adminRefundSchema, {
    draft: `refund:${id}`,
    defaultValues: { reason: "" },
  });
  const send = submit((body) => refund.mutateAsync({ params: { id }, body }).then(onClose));
  return (
    <SubmitSheet
      title="Refund the renter"
      onClose={onClose}
      control={control}
      button={{ label: "Send refund", onPress: send }}
    >
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        hint={`Up to ${formatCents(file.refundable)}. The platform bears it, not the owner.`}
      />
      <TextField control={control} name="reason" label="Reason" hint="Kept in the audit log." multiline />
    </SubmitSheet>
  );
}
