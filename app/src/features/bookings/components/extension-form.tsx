import { type ReactNode, useState } from "react";

import { type Booking, type BookingLine, bookingRoutes, isOpenChange } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";
import { priceSpan } from "@peer-rental/core/pricing";
import { type Span, describeWhen } from "@peer-rental/core/time";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { ChoiceGroup } from "@/components/ui/form/choices";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted, ProblemText } from "@/components/ui/typography";
import { SpanPicker } from "@/features/calendar/components/span-picker";
import { MethodChooser } from "@/features/payments/components/method-chooser";
import { FeeRows } from "@/features/projects/components/fee-rows";
import { ItemLine } from "@/features/projects/components/item-line";
import { messageOf } from "@/lib/api-client";

import { useBookingAction, useExtensionPrice } from "../api/bookings";
import { rentalOf } from "../changes";
import { useBackToBooking } from "./open-action";

interface NewEndPickerProps {
  booking: Booking;
  line: BookingLine;
  /** Left out, the items that end last are extended together, and `line` is one of them. */
  lineId?: string;
  children: ReactNode;
}

/** The form starts from it, so that only the method needs changing. */
const refusedExtension = ({ extensions }: Booking) =>
  extensions.find((extension) => isOpenChange(extension) && extension.paymentProblem);

function NewEndPicker({ booking, line, lineId, children }: NewEndPickerProps) {
  const refused = refusedExtension(booking);
  const [span, setSpan] = useState<Span | null>(
    refused?.lineIds.includes(line.id) ? { start: line.start, end: refused.newEnd } : null,
  );
  const [paymentMethodId, setPaymentMethodId] = useState<string>();
  const backToBooking = useBackToBooking(booking.id);
  const extend = useBookingAction(bookingRoutes.extend);
  const pricing = useExtensionPrice(booking.id, span?.end, lineId);
  const price = pricing.data;
  const error = extend.error ?? pricing.error;

  function send() {
    if (!span || !price) return;
    const body = { newEnd: span.end, lineId, paymentMethodId, expectedAmount: price.total };
    void extend.mutateAsync({ params: { id: booking.id }, body }).then(backToBooking, () => undefined);
  }

  return (
    <>
      <ScrollBody>
        {children}
        <ItemLine title={lineId ? line.title : `${line.title} and the rest`} photo={line.photo}>
          <Muted>Now due back {describeWhen(line.dueTime)}</Muted>
        </ItemLine>
        {refused?.paymentProblem ? (
          <>
            <Callout tone="warning" title="The last charge was refused" message={refused.paymentProblem} />
            <MethodChooser value={paymentMethodId} onChange={setPaymentMethodId} />
          </>
        ) : null}
        <SpanPicker
          listing={{ id: line.listingId }}
          moving={{ bookingId: booking.id, rental: rentalOf(line), freedom: "extend" }}
          value={span}
          onChange={(chosen) => {
            extend.reset();
            setSpan(chosen);
          }}
        />
        {span && price && (
          <TintedCard title="Extra cost">
            <FigureRow
              label="Extra time"
              note={(lineId && priceSpan(line, span).reason) || "The longer rental, less what you paid"}
              value={formatCents(price.subtotal)}
            />
            <FeeRows totals={price} />
          </TintedCard>
        )}
      </ScrollBody>
      <ActionBar primary={{ label: "Send request", disabled: !price, busy: extend.isPending, onPress: send }}>
        {error ? <ProblemText>{messageOf(error)}</ProblemText> : null}
        {span && price ? (
          <FigureRow
            strong
            label={`Until ${describeWhen(span.end)}`}
            note="Charged only if the owner approves"
            value={formatCents(price.total)}
          />
        ) : error ? null : (
          <Muted>{span ? "Working out the price…" : "Choose a new end to see the price."}</Muted>
        )}
      </ActionBar>
    </>
  );
}

export function ExtensionForm({ booking }: { booking: Booking }) {
  const lines = booking.lines.filter(({ status }) => status === "waiting" || status === "out");
  const lastDue = lines
    .map(({ dueAt }) => dueAt)
    .sort()
    .at(-1);
  const lastEnd = lines.find(({ dueAt }) => dueAt === lastDue)?.end;
  const last = lines.filter(({ end }) => end === lastEnd);
  const firstIds = refusedExtension(booking)?.lineIds ?? last.map(({ id }) => id);
  const [lineId, setLineId] = useState(firstIds.length > 1 ? undefined : firstIds[0]);
  const line = lines.find(({ id }) => id === lineId) ?? last[0];
  if (!line) return null;

  const together =
    last.length > 1
      ? [{ value: undefined, label: last.length === lines.length ? "Everything" : "All that is due last" }]
      : [];
  return (
    <NewEndPicker key={lineId} booking={booking} line={line} lineId={lineId}>
      {lines.length > 1 && (
        <ChoiceGroup
          label="What do you need for longer?"
          choices={[...together, ...lines.map(({ id, title }) => ({ value: id, label: title }))]}
          value={lineId}
          onChange={setLineId}
        />
      )}
    </NewEndPicker>
  );
}
