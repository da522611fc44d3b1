import { Divider } from "react-native-paper";

import type { Booking, BookingLine, ChangeEffect, LineMove } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";
import { describeSpan, describeTime, hasTime } from "@peer-rental/core/time";

import { FactRow, FigureRow } from "@/components/ui/rows";
import { Column } from "@/components/ui/stack";

import { describeDifference, describeFreeCancellation } from "../changes";

function MoveRows({ line, move, namesItem }: { line: BookingLine; move: LineMove; namesItem: boolean }) {
  const timesOf = ({ pickupTime, dueTime }: BookingLine | LineMove) =>
    `${describeTime(pickupTime)} to ${describeTime(dueTime)}`;
  const noteOn = (rental: BookingLine | LineMove) =>
    [
      (namesItem || move.listingId !== line.listingId) && rental.title,
      !hasTime(rental.start) && timesOf(line) !== timesOf(move) && timesOf(rental),
    ]
      .filter(Boolean)
      .join(" · ");
  return (
    <Column gap={4}>
      <FigureRow label="Booked" note={noteOn(line)} value={describeSpan(line)} />
      <FigureRow strong label="New" note={noteOn(move)} value={describeSpan(move)} />
    </Column>
  );
}

/** Old and new dates, the money, and free cancellation. Both sides read the same before they tap. */
export function ChangeSummary({ booking, effect }: { booking: Booking; effect: ChangeEffect }) {
  const { moves, amount, difference, deposit } = effect;
  const parts = [
    { label: booking.side === "owner" ? "Your share" : "Rental", amount: difference.subtotal },
    { label: "Fees", amount: difference.serviceFee + difference.protectionFee },
    { label: "Sales tax", amount: difference.tax },
    { label: "Already refunded by support", amount: amount - difference.total },
  ].filter((part) => part.amount !== 0);
  const freeCancellation = describeFreeCancellation(booking, effect);
  return (
    <>
      {booking.lines.flatMap((line) =>
        moves
          .filter(({ lineId }) => lineId === line.id)
          .map((move) => <MoveRows key={line.id} line={line} move={move} namesItem={booking.lines.length > 1} />),
      )}
      <Divider />
      {parts.map((part) => (
        <FigureRow
          key={part.label}
          label={part.label}
          value={(part.amount > 0 ? "+" : "") + formatCents(part.amount)}
        />
      ))}
      <FigureRow
        strong
        label={booking.side === "owner" ? "The renter’s total" : "Your total"}
        value={describeDifference(amount)}
      />
      {deposit !== booking.deposit && (
        <FigureRow label="Deposit" note={`In place of ${formatCents(booking.deposit)}`} value={formatCents(deposit)} />
      )}
      {freeCancellation ? <FactRow icon="calendar-clock-outline">{freeCancellation}</FactRow> : null}
    </>
  );
}
