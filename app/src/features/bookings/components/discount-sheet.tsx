import { useWatch } from "react-hook-form";
import { Divider } from "react-native-paper";

import { discountRoutes, discountSchema } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { MoneyField } from "@/components/ui/form/number-fields";
import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { ProblemText } from "@/components/ui/typography";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { messageOf } from "@/lib/api-client";

import { useDiscountPrice } from "../api/adjustments";
import { useBookingAction } from "../api/bookings";
import type { ActionSheetProps } from "./note-sheet";

export function DiscountSheet({ booking, onClose }: ActionSheetProps) {
  const { id, renter, subtotal } = booking;
  const giving = useBookingAction(discountRoutes.give);
  const { control, submit } = useSchemaForm(discountSchema, { draft: `discount:${id}`, defaultValues: { reason: "" } });
  const amount = discountSchema.shape.amount.safeParse(useWatch({ control, name: "amount" })).data;
  const isTooMuch = amount !== undefined && amount > subtotal;
  const pricing = useDiscountPrice(id, isTooMuch ? undefined : amount);
  const effect = pricing.data;
  const send = submit((body) =>
    giving.mutateAsync({ params: { id }, body: { ...body, expectedRefund: effect?.refund } }).then(onClose),
  );
  return (
    <SubmitSheet
      title="Refund part of it"
      control={control}
      button={{
        label: effect ? `Refund ${formatCents(effect.refund)}` : "Refund",
        // Without a usable amount, the tap shows what is wrong. With one, it waits for the exact refund.
        disabled: amount !== undefined && !isTooMuch && !effect,
        onPress: send,
      }}
      onClose={onClose}
    >
      <MoneyField
        control={control}
        name="amount"
        label="Amount to take off"
        hint={`Up to ${formatCents(subtotal)}. It comes out of your share.`}
      />
      <TextField control={control} name="reason" label="Reason" hint={`${renter.displayName} sees this.`} />
      {pricing.error && !effect ? <ProblemText>{messageOf(pricing.error)}</ProblemText> : null}
      {effect && (
        <TintedCard>
          <FigureRow
            strong
            label="The renter gets back"
            note={effect.difference.tax < 0 ? "With the fees and the tax on it" : "With the fees on it"}
            value={formatCents(effect.refund)}
          />
          <Divider />
          <FigureRow label="You are then paid" value={formatCents(effect.ownerShare)} />
        </TintedCard>
      )}
    </SubmitSheet>
  );
}
