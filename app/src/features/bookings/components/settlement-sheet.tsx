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

function effectOf(outcome: Settlement, { settlementRefunds, refundable }: AdminBooking): string {
  if (outcome === "nothing") return "The booking stands, and the owner is paid for it";
  if (outcome === "refund") return `Up to ${formatCents(refundable)}. The owner is still paid`;
  return `Ends the booking and refunds ${formatCents(settlementRefunds?.[outcome] ?? 0)}`;
}

export function SettlementSheet({ file, onClose }: { file: AdminBooking; onClose: () => void }) {
  const { id } = file.booking;
  const settle = useBookingAction(adminBookingRoutes.settle);
  const { control, submit, setValue } = useSchemaForm(settlementSchema, {
    draft: `settlement:${id}`,
    defaultValues: { amount: null, reason: "" },
  });
  const { field, fieldState } = useController({ control, name: "outcome" });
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
      <TextField control={control} name="reason" label="Reason" hint="Both sides can read it." multiline />
    </SubmitSheet>
  );
}
