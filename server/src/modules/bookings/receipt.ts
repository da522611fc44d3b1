import { type Receipt, splitForCompletion } from "@peer-rental/core/bookings";
import type { SubjectTotals } from "@peer-rental/core/ledger";
import type { Cents } from "@peer-rental/core/money";
import { sumOf } from "@peer-rental/core/pricing";
import { describeSpan } from "@peer-rental/core/time";

import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { subjectTotals } from "../ledger/index.ts";
import { moneyTimeline, outcomeOf, subjectOperations } from "../payments/index.ts";
import { type BookingRecord, keptLines, readRecord, sideOf } from "./records.ts";

type Item = Receipt["items"][number];

const extra = (key: string, label: string, amount: Cents): Item[] => (amount === 0 ? [] : [{ key, label, amount }]);

const rentalItems = (booking: BookingRecord): Item[] => [
  ...keptLines(booking).map((line) => ({
    key: line.id,
    label: `${line.title}, ${describeSpan(line)}${line.paidThrough > line.end ? ", and late time" : ""}`,
    amount: line.subtotal,
  })),
  ...extra("delivery", "Delivery", booking.deliveryFee),
];

function renterItems(booking: BookingRecord, { charged, refunded }: SubjectTotals, fromDeposit: Cents) {
  const bill = [
    ...rentalItems(booking),
    ...extra("service", `Service fee (${booking.servicePercent}%)`, booking.serviceFee),
    ...extra("protection", `Protection plan (${booking.protectionPercent}%)`, booking.protectionFee),
  ];
  if (booking.status === "requested") return { totalLabel: "On hold", items: bill };
  if (booking.paymentState !== "paid") {
    return {
      totalLabel: "You paid",
      items: [...bill, ...extra("released", "Released without a charge", -booking.total)],
    };
  }
  const items = [
    ...bill,
    ...extra("dropped", "Dropped items, with their fees", charged - fromDeposit - booking.total),
    ...extra("claim", "Taken from the deposit for a claim", fromDeposit),
    ...extra("refunded", "Refunded", -refunded),
  ];
  return { totalLabel: "You paid", items };
}

function ownerItems(booking: BookingRecord, { ownerShare }: SubjectTotals) {
  const { status, claim, award } = booking;
  const awarded = claim && !award && ["approved", "paid"].includes(claim.status) ? claim.amount : 0;
  const items = [...rentalItems(booking), ...extra("claim", "Approved claim", awarded)];
  if (status === "requested") return { totalLabel: "You would earn", items };
  if (["approved", "active", "returned"].includes(status)) return { totalLabel: "You will earn", items };

  const forgone = ownerShare - awarded - splitForCompletion(booking).ownerShare;
  return { totalLabel: "You earned", items: [...items, ...extra("forgone", `Not earned: ${status}`, forgone)] };
}

/** What was booked comes from the booking, and what was charged, refunded and earned comes from the ledger. */
export async function readReceipt(ctx: Context, id: string, user: Actor): Promise<Receipt> {
  const booking = await readRecord(ctx, id);
  const side = sideOf(booking, user.id);
  const [totals, operations, movements] = await Promise.all([
    subjectTotals(ctx, id),
    subjectOperations(ctx, id),
    moneyTimeline(ctx, id, side === "renter" ? "payer" : "owner"),
  ]);
  const depositCaptures = operations.filter(
    (operation) =>
      operation.kind === "capture" && operation.purpose === "claim" && outcomeOf(operation) === "succeeded",
  );
  const { totalLabel, items } =
    side === "renter" ? renterItems(booking, totals, sumOf(depositCaptures, "amount")) : ownerItems(booking, totals);
  return { side, items, totalLabel, total: sumOf(items, "amount"), movements };
}
