import { useWatch } from "react-hook-form";

import { type ExtraCharge, chargeObjectionSchema, chargeRoutes, chargeRulingSchema } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { MoneyField } from "@/components/ui/form/number-fields";
import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { showOutcome } from "@/components/ui/overlay/prompts";
import { Muted } from "@/components/ui/typography";
import { PaySheet } from "@/features/payments/components/pay-sheet";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { messageOf } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

import { useBookingAction } from "../api/bookings";

interface ChargeSheetProps {
  charge: ExtraCharge;
  onClose: () => void;
}

export function PayChargeSheet({ charge: { id, amount, note }, onClose }: ChargeSheetProps) {
  const accepting = useBookingAction(chargeRoutes.accept);

  function finish({ status }: ExtraCharge) {
    onClose();
    if (status !== "owed") return showToast("Extra charge paid");
    const message = `You still owe ${formatCents(amount)}. Pay it by card under Payment history.`;
    void showOutcome({ icon: "alert-circle-outline", title: "The payment was declined", message });
  }
  return (
    <PaySheet
      visible
      title="Pay the extra charge"
      amount={amount}
      busy={accepting.isPending}
      problem={accepting.error && messageOf(accepting.error)}
      onPay={(paymentMethodId) =>
        void accepting.mutateAsync({ params: { id }, body: { paymentMethodId } }).then(finish, () => undefined)
      }
      onClose={onClose}
    >
      <Muted numberOfLines={3}>For: {note}</Muted>
    </PaySheet>
  );
}

export function DisputeChargeSheet({ charge: { id, amount }, onClose }: ChargeSheetProps) {
  const disputing = useBookingAction(chargeRoutes.dispute);
  const { control, submit } = useSchemaForm(chargeObjectionSchema, {
    draft: `charge-dispute:${id}`,
    defaultValues: { note: "" },
  });
  const send = submit((body) => disputing.mutateAsync({ params: { id }, body }).then(onClose));
  return (
    <SubmitSheet
      title={`Dispute ${formatCents(amount)}`}
      control={control}
      button={{ label: "Send to support", onPress: send }}
      onClose={onClose}
    >
      <Muted>Support allows all, part or none of it, and you are charged what they allow.</Muted>
      <TextField control={control} name="note" label="Your reason" hint="The owner can read this too." multiline />
    </SubmitSheet>
  );
}

export function DecideChargeSheet({ charge: { id, askedAmount }, onClose }: ChargeSheetProps) {
  const deciding = useBookingAction(chargeRoutes.decide);
  const { control, submit } = useSchemaForm(chargeRulingSchema, {
    draft: `charge-ruling:${id}`,
    defaultValues: { amount: askedAmount, reason: "" },
  });
  const amount = chargeRulingSchema.shape.amount.safeParse(useWatch({ control, name: "amount" })).data;
  const label =
    amount === undefined ? "Decide" : amount === 0 ? "Allow none of it" : `Charge the renter ${formatCents(amount)}`;
  const send = submit((body) => deciding.mutateAsync({ params: { id }, body }).then(onClose));
  return (
    <SubmitSheet title="Decide the extra charge" control={control} button={{ label, onPress: send }} onClose={onClose}>
      <MoneyField
        control={control}
        name="amount"
        label="Amount allowed"
        hint={`Up to ${formatCents(askedAmount)}. Enter 0 to allow none.`}
      />
      <TextField control={control} name="reason" label="Reason" hint="Both sides see it." multiline />
    </SubmitSheet>
  );
}
