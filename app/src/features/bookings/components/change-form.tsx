import { type ReactNode, useState } from "react";

import { type Booking, type BookingLine, type LineMove, changeRoutes } from "@peer-rental/core/bookings";
import { countOf } from "@peer-rental/core/text";
import { type TimedSpan, describeSpan } from "@peer-rental/core/time";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { ChoiceGroup } from "@/components/ui/form/choices";
import { PillButton } from "@/components/ui/pill-button";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted, ProblemText } from "@/components/ui/typography";
import { useAvailability } from "@/features/calendar/api/calendars";
import { SpanPicker } from "@/features/calendar/components/span-picker";
import { toTimedSpan, withUsualTimes } from "@/features/calendar/picking";
import { MethodChooser } from "@/features/payments/components/method-chooser";
import { ItemLine } from "@/features/projects/components/item-line";
import { messageOf } from "@/lib/api-client";

import { useChangePreview } from "../api/adjustments";
import { useBookingAction } from "../api/bookings";
import { describeDifference, describeFreeCancellation, rentalOf } from "../changes";
import { otherParty } from "../labels";
import { ChangeSummary } from "./change-summary";
import { useBackToBooking } from "./open-action";
import { SubstituteSheet } from "./substitute-sheet";

interface NewDatesProps {
  booking: Booking;
  /** They have the same dates, and move together. */
  lines: [BookingLine, ...BookingLine[]];
  /** The move whose payment was declined. The form starts from it, so that only the method needs changing. */
  refused?: LineMove;
  children: ReactNode;
}

function NewDates({ booking, lines, refused, children }: NewDatesProps) {
  const [line] = lines;
  const { id, side } = booking;
  const backToBooking = useBackToBooking(id);
  const proposing = useBookingAction(changeRoutes.propose);
  /** Undefined until the picker is touched. */
  const [picked, setPicked] = useState<TimedSpan | null>();
  const [substitute, setSubstitute] = useState<{ id: string; title: string; photos: string[] }>();
  const [isChoosingItem, setIsChoosingItem] = useState(false);
  const [paymentMethodId, setPaymentMethodId] = useState<string>();

  const listingId = substitute?.id ?? line.listingId;
  const availability = useAvailability(listingId, id).data?.availability;
  const opening = availability && toTimedSpan(availability, rentalOf(refused ?? line));
  const span = picked === undefined ? opening : picked;
  const isTouched = picked !== undefined || substitute !== undefined || refused !== undefined;
  const wish =
    span && isTouched
      ? { ...withUsualTimes(span), lineIds: lines.map(({ id }) => id), listingId: substitute?.id }
      : undefined;
  const preview = useChangePreview(id, proposing.isPending || proposing.isSuccess ? undefined : wish);
  const effect = preview.error ? undefined : preview.data;
  const error = proposing.error ?? preview.error;

  function send() {
    if (!wish || !effect) return;
    const body = { ...wish, paymentMethodId, expectedAmount: effect.amount };
    void proposing.mutateAsync({ params: { id }, body }).then(backToBooking, () => undefined);
  }

  return (
    <>
      <ScrollBody>
        {children}
        <ItemLine
          title={substitute?.title ?? (lines.length > 1 ? `${line.title} and the rest` : line.title)}
          photo={substitute ? substitute.photos[0] : line.photo}
        >
          <Muted>{substitute ? `In place of ${line.title}` : `Booked for ${describeSpan(line)}`}</Muted>
        </ItemLine>
        {refused && (
          <>
            <Callout
              tone="warning"
              title="The last charge was refused"
              message="Choose another method, and send it again."
            />
            <MethodChooser value={paymentMethodId} onChange={setPaymentMethodId} />
          </>
        )}
        <SpanPicker
          key={listingId}
          listing={{ id: listingId }}
          moving={{
            bookingId: id,
            rental: rentalOf(line),
            freedom: line.status === "out" ? "end" : "span",
            byOwner: side === "owner",
            isOtherItem: substitute !== undefined,
          }}
          isDelivery={line.deliveryLabel !== null}
          value={span}
          onChange={(chosen) => {
            proposing.reset();
            setPicked(chosen);
          }}
        />
        {side === "owner" && line.status === "waiting" && lines.length === 1 && (
          <PillButton
            kind="text"
            icon="swap-horizontal"
            label={substitute ? "Keep the booked item" : "Offer another item"}
            onPress={() => (substitute ? setSubstitute(undefined) : setIsChoosingItem(true))}
          />
        )}
        {effect && (
          <TintedCard title="What changes">
            <ChangeSummary booking={booking} effect={effect} />
          </TintedCard>
        )}
      </ScrollBody>
      <ActionBar
        primary={{
          label: `Send to ${side === "owner" ? "the renter" : "the owner"}`,
          disabled: !effect && !proposing.isPending,
          busy: proposing.isPending,
          onPress: send,
        }}
      >
        {error ? <ProblemText>{messageOf(error)}</ProblemText> : null}
        {effect?.displaces ? (
          <ProblemText>{`If accepted, this rules out ${countOf(effect.displaces, "other request")} for that time.`}</ProblemText>
        ) : null}
        {effect && span ? (
          <FigureRow
            strong
            label={describeSpan(span)}
            note={describeFreeCancellation(booking, effect)}
            value={describeDifference(effect.amount)}
          />
        ) : error ? null : (
          <Muted>
            {wish
              ? "Working out the price…"
              : `Choose the new dates. Nothing changes until ${otherParty(booking).displayName} accepts.`}
          </Muted>
        )}
      </ActionBar>
      {isChoosingItem && (
        <SubstituteSheet
          bookedListingId={line.listingId}
          onChoose={(listing) => {
            setSubstitute(listing);
            setIsChoosingItem(false);
          }}
          onClose={() => setIsChoosingItem(false)}
        />
      )}
    </>
  );
}

export function ChangeForm({ booking }: { booking: Booking }) {
  const movable = booking.lines.filter(({ status }) => status === "waiting" || status === "out");
  const canMoveTogether =
    movable.length > 1 && new Set(movable.map((line) => JSON.stringify([rentalOf(line), line.status]))).size === 1;
  // Kept from when the form opened: sending replaces the refused change.
  const [refusedMoves] = useState(booking.change?.paymentProblem ? booking.change.moves : []);
  const [lineId, setLineId] = useState(
    refusedMoves.length === 1 ? refusedMoves[0]?.lineId : canMoveTogether ? undefined : movable[0]?.id,
  );
  const [first, ...rest] = movable.filter(({ id }) => !lineId || id === lineId);
  if (!first) return <Callout message="Everything has been returned, so there is nothing left to change." />;

  return (
    <NewDates
      key={lineId}
      booking={booking}
      lines={[first, ...rest]}
      refused={refusedMoves.find((move) => move.lineId === first.id)}
    >
      {movable.length > 1 && (
        <ChoiceGroup
          label="What should change?"
          choices={[
            ...(canMoveTogether ? [{ value: undefined, label: "Everything" }] : []),
            ...movable.map(({ id, title }) => ({ value: id, label: title })),
          ]}
          value={lineId}
          onChange={setLineId}
        />
      )}
    </NewDates>
  );
}
