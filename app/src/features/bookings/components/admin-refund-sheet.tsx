import { type AdminBooking, adminBookingRoutes, adminRefundSchema } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { FormProblem } from "@/components/ui/form/form-problem";
import { MoneyField } from "@/components/ui/form/number-fields";
import { TextField } from "@/components/ui/form/text-field";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useBookingMove } from "../api/booking-move";

export function AdminRefundSheet({ file, onClose }: { file: AdminBooking; onClose: () => void }) {
  const { id } = file.booking;
  const refund = useBookingMove(adminBookingRoutes.refund);
  const { control, submit, formState } = useSchemaForm(adminRefundSchema, {
    draft: `refund:${id}`,
    defaultValues: { reason: "" },
  });
  const send = submit((body) => refund.mutateAsync({ params: { id }, body }).then(onClose));
  return (
    <BottomSheet
      title="Refund the renter"
      onClose={onClose}
      footer={<PillButton label="Send refund" busy={formState.isSubmitting} onPress={send} />}
    >
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        hint={`Up to ${formatCents(file.refundable)}. The platform bears it, not the owner.`}
      />
      <TextField control={control} name="reason" label="Reason" hint="Kept in the audit log." multiline />
      <FormProblem control={control} />
    </BottomSheet>
  );
}
