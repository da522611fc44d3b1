import type { Subject } from "@peer-rental/core/ledger";
import { EARNING_LABELS, type Payout } from "@peer-rental/core/payouts";

import type { Tone } from "@/components/ui/tone";
import { MoneyLine } from "@/features/payments/components/money-line";
import { describeDay } from "@/utils/instants";

const STATES: Record<Payout["status"], { label: string; tone: Tone }> = {
  pending: { label: "Pending", tone: "warning" },
  paid: { label: "Paid", tone: "success" },
  failed: { label: "Failed", tone: "danger" },
};

export const subjectOfPayout = ({ bookingId, saleId }: Payout): Subject =>
  bookingId ? { type: "booking", id: bookingId } : { type: "sale", id: saleId ?? "" };

export function PayoutLine({ payout }: { payout: Payout }) {
  const { title, reason, amount, status, note, expectedAt, paidAt, createdAt } = payout;
  const notes = [
    `${EARNING_LABELS[reason]} · ${describeDay(createdAt)}`,
    paidAt && `Arrived ${describeDay(paidAt)}`,
    expectedAt && `Expected ${describeDay(expectedAt)}`,
    note,
  ];
  return <MoneyLine label={title} amount={amount} notes={notes} state={STATES[status]} />;
}
