import { MONEY_STATE_LABELS, type MoneyEvent, type MoneyState } from "@peer-rental/core/payments";

import { Column } from "@/components/ui/stack";
import type { Tone } from "@/components/ui/tone";
import { describeInstant } from "@/utils/instants";

import { MoneyLine } from "./money-line";

const TONES: Record<MoneyState, Tone> = {
  confirming: "warning",
  held: "info",
  captured: "neutral",
  released: "neutral",
  on_its_way: "warning",
  done: "success",
  offset: "neutral",
  declined: "danger",
  returned: "danger",
  disputed: "danger",
  needs_destination: "warning",
};

const DONE_LABELS: Partial<Record<MoneyEvent["kind"], string>> = {
  charge: "Paid",
  refund: "Refunded",
  earning: "Earned",
  payout: "Arrived",
};

export function MoneyEventLine({ event, withTitle = false }: { event: MoneyEvent; withTitle?: boolean }) {
  const { kind, label, title, detail, amount, state, at } = event;
  const stateLabel = (state === "done" && DONE_LABELS[kind]) || MONEY_STATE_LABELS[state];
  return (
    <MoneyLine
      label={label}
      amount={amount}
      notes={[withTitle && title, detail, describeInstant(at)]}
      state={{ label: stateLabel, tone: TONES[state] }}
    />
  );
}

/** The money of one booking or sale, in the order that it moved. */
export const MoneyTimeline = ({ events }: { events: MoneyEvent[] }) => (
  <Column gap={12}>
    {events.map((event) => (
      <MoneyEventLine key={event.id} event={event} />
    ))}
  </Column>
);
