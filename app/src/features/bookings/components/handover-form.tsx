import { useState } from "react";
import { useWatch } from "react-hook-form";

import { type Booking, type BookingLine, bookingRoutes, conditionReportSchema } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";
import { describeSpan, describeWhen } from "@peer-rental/core/time";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { FormProblem } from "@/components/ui/form/form-problem";
import { nameItem } from "@/features/calendar/labels";
import { useMarkOutsideRental } from "@/features/outside-rentals/api/rentals";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useBookingAction } from "../api/bookings";
import { isLongBeforePickup } from "../arrange-actions";
import { ACTION_LABELS } from "../labels";
import { ConditionFields } from "./condition-fields";
import { LineChoices, tickedAtFirst } from "./line-choices";
import { LoadedBooking, useBackToBooking } from "./open-action";
import { ReturnTime } from "./return-time";

type Holder = NonNullable<BookingLine["heldBy"]>;

interface EarlierRentalProps {
  title: string;
  holder: Holder;
  returnedAt: string | null | undefined;
  onChange: (returnedAt: string | null) => void;
}

function EarlierRental({ title, holder, returnedAt, onChange }: EarlierRentalProps) {
  const name = holder.name ?? "The last renter";
  return (
    <>
      <Callout
        tone="warning"
        title={`${title} is still out with ${name}`}
        message={`The rental of ${describeSpan(holder)} was never marked returned. If the item is back, do both here.`}
      />
      {holder.bookingId ? (
        <LoadedBooking id={holder.bookingId}>
          {(earlier) => (
            <ReturnTime
              label={`When did ${name} bring it back?`}
              hint="Their late time counts until then."
              unsetLabel="Just now"
              booking={earlier}
              lines={earlier.lines.filter(({ id }) => id === holder.lineId)}
              value={returnedAt}
              onChange={onChange}
            />
          )}
        </LoadedBooking>
      ) : null}
    </>
  );
}

function EarlyWarning({ booking, line }: { booking: Booking; line: BookingLine }) {
  const { renter, deadlines } = booking;
  const cancellation = deadlines.freeCancellationUntil ? `, and ${renter.displayName}'s free cancellation ends` : "";
  return (
    <Callout
      tone="warning"
      title={`${line.deliveryLabel ? "Delivery" : "Pickup"} isn't until ${describeWhen(line.pickupTime)}`}
      message={`Go on only if they have it now. The days in between are blocked at no charge${cancellation}.`}
    />
  );
}

export function HandoverForm({ booking, lineId }: { booking: Booking; lineId?: string }) {
  const { id, deposit, depositState, now } = booking;
  const backToBooking = useBackToBooking(id);
  const handover = useBookingAction(bookingRoutes.handover);
  const markReturned = useBookingAction(bookingRoutes.return);
  const markOutsideBack = useMarkOutsideRental("return");
  const [returnTimes, setReturnTimes] = useState<Record<string, string | null>>({});

  const lines = booking.lines.filter((line) => line.status === "waiting" && !line.missed);
  const lineIds = tickedAtFirst(lines, lineId);
  const { control, submit, formState } = useSchemaForm(conditionReportSchema, {
    draft: ["handover", ...lineIds].join(":"),
    defaultValues: { lineIds, photos: [], note: "" },
  });
  const chosenIds = useWatch({ control, name: "lineIds" });
  const chosen = lines.filter((line) => chosenIds?.includes(line.id));
  const held = chosen.flatMap(({ title, unitName, heldBy }) =>
    heldBy ? [{ title: nameItem(title, unitName), holder: heldBy }] : [],
  );
  const early = chosen.find((line) => isLongBeforePickup(line, now));

  const send = submit(async (body) => {
    for (const { bookingId, outsideId, lineId } of held.map(({ holder }) => holder)) {
      if (outsideId) await markOutsideBack.mutateAsync({ params: { id: outsideId } });
      if (!bookingId) continue;
      const earlier = { lineIds: [lineId], returnedAt: returnTimes[lineId] };
      await markReturned.mutateAsync({ params: { id: bookingId }, body: earlier });
    }
    await handover.mutateAsync({ params: { id }, body });
    backToBooking();
  });

  const holds = depositState === "scheduled" ? `The ${formatCents(deposit)} deposit is held now. ` : "";
  const label = held.length > 0 ? "Mark returned and hand over" : early ? "Hand over early" : ACTION_LABELS.handover;
  return (
    <>
      <ScrollBody>
        {early && <EarlyWarning booking={booking} line={early} />}
        <LineChoices control={control} name="lineIds" label="What are you handing over?" lines={lines} />
        {held.map(({ title, holder }) => (
          <EarlierRental
            key={holder.lineId}
            returnedAt={returnTimes[holder.lineId]}
            onChange={(returnedAt) => setReturnTimes({ ...returnTimes, [holder.lineId]: returnedAt })}
            {...{ title, holder }}
          />
        ))}
        <ConditionFields control={control} />
        <Callout message={`${holds}Once it is handed over, the booking can't be cancelled.`} />
      </ScrollBody>
      <ActionBar primary={{ label, busy: formState.isSubmitting, onPress: send }}>
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}
