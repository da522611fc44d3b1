import { type ChargeStatus, type Receipt, splitForCompletion } from "@peer-rental/core/bookings";
import type { SubjectTotals } from "@peer-rental/core/ledger";
import type { Cents } from "@peer-rental/core/money";
import { sumOf } from "@peer-rental/core/pricing";
import { describeSpan } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { subjectTotals } from "../ledger/index.ts";
import { moneyTimeline, owedFor } from "../payments/index.ts";
import { type BookingRecord, keptLines, readRecord, sideOf } from "./records.ts";

type Item = Receipt["items"][number];

/** How much of an extra charge's note names its line. */
const NOTE_SHOWN = 60;

const extra = (key: string, label: string, amount: Cents): Item[] => (amount === 0 ? [] : [{ key, label, amount }]);

const rentalItems = (booking: BookingRecord): Item[] => [
  ...keptLines(booking).map((line) => ({
    key: line.id,
    label: `${line.title}, ${describeSpan(line)}${line.paidThrough > line.end ? ", and late time" : ""}`,
    amount: line.subtotal,
  })),
  ...extra("discount", "Taken off by the owner", booking.subtotal - sumOf(keptLines(booking), "subtotal")),
  ...extra("delivery", "Delivery", booking.deliveryFee),
];

const chargesIn = ({ charges }: BookingRecord, ...statuses: ChargeStatus[]): Item[] =>
  charges
    .filter(({ status }) => statuses.includes(status))
    .map(({ id, note, amount }) => ({ key: id, label: `Extra charge: ${shortened(note)}`, amount }));

function shortened(note: string): string {
  const characters = [...note.replace(/\s+/g, " ")];
  return characters.slice(0, NOTE_SHOWN).join("") + (characters.length > NOTE_SHOWN ? "…" : "");
}

const decisionsOf = ({ claims }: BookingRecord) => claims.flatMap(({ decision }) => decision ?? []);

function taxLabel(booking: BookingRecord): string {
  const percents = new Set(keptLines(booking).flatMap(({ taxPercent }) => (taxPercent > 0 ? `${taxPercent}%` : [])));
  return `Sales tax (${[...percents].join(", ")})`;
}

function renterItems(booking: BookingRecord, { charged, refunded, tax }: SubjectTotals, owed: Cents) {
  const [fromDeposit, chargedForClaims] = [booking.depositTaken, sumOf(decisionsOf(booking), "charged")];
  const bill = [
    ...rentalItems(booking),
    ...extra("service", `Service fee (${booking.servicePercent}%)`, booking.serviceFee),
    ...extra("protection", `Protection plan (${booking.protectionPercent}%)`, booking.protectionFee),
    ...extra("tax", taxLabel(booking), booking.tax),
  ];
  if (booking.status === "requested") return { totalLabel: "On hold", items: bill };
  if (booking.paymentState !== "paid") {
    return {
      totalLabel: "You paid",
      items: [...bill, ...extra("released", "Released without a charge", -booking.total)],
    };
  }
  const besidesBill = fromDeposit + chargedForClaims + sumOf(chargesIn(booking, "paid"), "amount");
  // A refund for what came off the bill is in the bill already. This is what was refunded beyond that.
  const beyondBill = booking.total + besidesBill - (charged - refunded);
  const taxRefunded = Math.max(0, Math.min(beyondBill, booking.tax - tax));
  const items = [
    ...bill,
    ...chargesIn(booking, "paid", "owed"),
    ...extra("claim", "Taken from the deposit for a claim", fromDeposit),
    ...extra("claimCharge", "Charged for a claim that you accepted", chargedForClaims),
    ...extra("refunded", beyondBill > 0 ? "Refunded" : "Fees kept on the cancelled part", taxRefunded - beyondBill),
    ...extra("taxRefunded", "Sales tax refunded", -taxRefunded),
    ...extra("owed", "Unpaid and still owed", -owed),
  ];
  return { totalLabel: "You paid", items };
}

function ownerItems(booking: BookingRecord, { ownerShare }: SubjectTotals) {
  const { status, claims } = booking;
  const awards = claims.flatMap(({ decision, payoutId }, index) => {
    const label = decision?.by === "renter" ? "Claim accepted by the renter" : "Approved claim";
    return payoutId ? extra(index === 0 ? "claim" : `claim-${index + 1}`, label, decision?.amount ?? 0) : [];
  });
  const besidesRent = [...chargesIn(booking, "paid"), ...awards];
  const items = [...rentalItems(booking), ...besidesRent];
  if (status === "requested") return { totalLabel: "You would earn", items };
  if (["approved", "active", "returned"].includes(status)) return { totalLabel: "You will earn", items };

  const forgone = ownerShare - sumOf(besidesRent, "amount") - splitForCompletion(booking).ownerShare;
  return { totalLabel: "You earned", items: [...items, ...extra("forgone", `Not earned: ${status}`, forgone)] };
}

/** What was booked comes from the booking, and what was charged, refunded and earned comes from the ledger. */
export async function readReceipt(ctx: Context, id: string, user: { id: string }) {
  const booking = await readRecord(ctx, id);
  const side = sideOf(booking, user.id);
  const [totals, owed, movements] = await Promise.all([
    subjectTotals(ctx, id),
    owedFor(ctx, id),
    moneyTimeline(ctx, id, side === "renter" ? "payer" : "owner"),
  ]);
  const { totalLabel, items } = side === "renter" ? renterItems(booking, totals, owed) : ownerItems(booking, totals);
  return { side, items, totalLabel, total: sumOf(items, "amount"), movements };
}
