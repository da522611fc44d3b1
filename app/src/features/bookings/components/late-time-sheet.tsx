import { useWatch } from "react-hook-form";
import { Divider } from "react-native-paper";

import { type Booking, bookingRoutes } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";
import { describeSpan } from "@peer-rental/core/time";

import { MoneyField } from "@/components/ui/form/number-fields";
import { SubmitSheet } from "@/components/ui/form/submit-sheet";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { ProblemText } from "@/components/ui/typography";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { messageOf } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

import { useBookingAction } from "../api/bookings";
import { useLateTimePrice } from "../api/late-time";

const schema = bookingRoutes.billLateTime.body.required({ subtotal: true });

interface LateTimeSheetProps {
  booking: Booking;
  lateTime: NonNullable<Booking["lateTime"]>;
  onClose: () => void;
}

export function LateTimeSheet({ booking: { id, renter }, lateTime, onClose }: LateTimeSheetProps) {
  const bill = useBookingAction(bookingRoutes.billLateTime);
  const { control, submit } = useSchemaForm(schema, { defaultValues: { subtotal: lateTime.subtotal } });
  const typed = schema.shape.subtotal.safeParse(useWatch({ control, name: "subtotal" })).data;
  const isWhole = typed === lateTime.subtotal;
  const lowered = useLateTimePrice(id, isWhole ? undefined : typed);
  const price = isWhole ? lateTime : lowered.data?.subtotal === typed ? lowered.data : undefined;

  const send = submit(async ({ subtotal }) => {
    const { extensions } = await bill.mutateAsync({ params: { id }, body: { subtotal, expectedAmount: price?.total } });
    const isOwed = Boolean(extensions.at(-1)?.paymentProblem);
    showToast(
      subtotal === 0 ? "Late time waived" : isOwed ? "The charge was declined, so it is now owed" : "Late time billed",
    );
    onClose();
  });

  const label = typed === 0 ? "Waive it" : price ? `Bill ${formatCents(price.total)}` : "Bill";
  return (
    <SubmitSheet
      title="Bill the late time"
      control={control}
      button={{ label, disabled: typed !== undefined && !price, onPress: send }}
      onClose={onClose}
    >
      <TintedCard>
        {lateTime.lines.map((line) => (
          <FigureRow key={line.id} label={line.title} note={describeSpan(line)} value={formatCents(line.subtotal)} />
        ))}
        {price && (
          <>
            {!isWhole && <FigureRow label="Taken off" value={formatCents(price.subtotal - lateTime.subtotal)} />}
            <FigureRow
              label={price.tax > 0 ? "Fees and tax" : "Fees"}
              value={formatCents(price.total - price.subtotal)}
            />
            <Divider />
            <FigureRow strong label={`${renter.displayName} pays`} value={formatCents(price.total)} />
          </>
        )}
      </TintedCard>
      <MoneyField
        control={control}
        name="subtotal"
        label="Your share"
        hint="Lower it if you wish. Enter 0 to waive it."
      />
      {!isWhole && lowered.error ? <ProblemText>{messageOf(lowered.error)}</ProblemText> : null}
    </SubmitSheet>
  );
}
