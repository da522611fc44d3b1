import { useController } from "react-hook-form";
import { View } from "react-native";

import {
  type AdminBooking,
  SETTLEMENTS,
  SETTLEMENT_LABELS,
  type Settlement,
  adminBookingRoutes,
  settlementSchema,
} from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { ChoiceRow } from "@/components/ui/form/choices";
import { Labelled } from "@/components/ui/form/labelled";
import { MoneyField } from "@/components/ui/form/number-fields";
import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useBookingAction } from "../api/bookings";
import { ReturnTime } from "./return-time";

function effectOf(outcome: Settlement, { booking, settlementRefunds, refundable }: AdminBooking): string {
  if (outcome === "nothing") return "The booking stands, and the owner is paid for it";
  if (outcome === "refund") return `Up to ${formatCents(refundable)}. The owner is still paid`;
  const refund = formatCents(settlementRefunds?.[outcome] ?? 0);
  if (booking.status === "approved") return `Ends the booking and refunds ${refund}`;
  return `Refunds ${refund}. The deposit and the cover last until 48 hours after the return`;
}

export function SettlementSheet({ file, onClose }: { file: AdminBooking; onClose: () => void }) {
  const { id } = file.booking;
  const settle = useBookingAction(adminBookingRoutes.settle);
  const { control, submit, setValue } = useSchemaForm(settlementSchema, {
    draft: `settlement:${id}`,
    defaultValues: { amount: null, reason: "", returnedAt: null },
  });
  const { field, fieldState } = useController({ control, name: "outcome" });
  const returnedAt = useController({ control, name: "returnedAt" });
  const out = file.booking.lines.filter(({ status }) => status === "out" || status === "reported");
  const handedOver =
    out.length > 0 ? out : file.booking.lines.filter((line) => line.status === "returned" && line.handedOverAt);
  const send = submit((body) => settle.mutateAsync({ params: { id }, body }).then(onClose));

  function choose(outcome: Settlement) {
    if (outcome !== "refund") setValue("amount", null);
    field.onChange(outcome);
  }

  return (
    <SubmitSheet
      title="Settle the problem"
      onClose={onClose}
      control={control}
      button={{ label: "Settle", onPress: send }}
    >
      <Labelled label="Outcome" problem={fieldState.error?.message}>
        <View role="radiogroup" aria-label="Outcome">
          {SETTLEMENTS.map((outcome) => (
            <ChoiceRow
              key={outcome}
              label={SETTLEMENT_LABELS[outcome]}
              note={effectOf(outcome, file)}
              selected={field.value === outcome}
              onPress={() => choose(outcome)}
            />
          ))}
        </View>
      </Labelled>
      {field.value === "refund" && <MoneyField control={control} name="amount" label="Amount" />}
      {handedOver.length > 0 && (
        <ReturnTime
          label="Time of the return"
          hint="Late time that was billed for after it is refunded."
          unsetLabel="Leave as it is"
          booking={file.booking}
          lines={handedOver}
          problem={returnedAt.fieldState.error?.message}
          value={returnedAt.field.value}
          onChange={returnedAt.field.onChange}
        />
      )}
      <TextField control={control} name="reason" label="Reason" hint="Both sides can read it." multiline />
    </SubmitSheet>
  );
}
