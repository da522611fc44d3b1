import { bookingSchema } from "@peer-rental/core/bookings";

import { METHOD_WEIGHTS, type World } from "./world.ts";

const each = (prefix: string, names: readonly string[]) => names.map((name) => `${prefix} ${name}`);

/** A run that has not been to all of these proves too little. */
export const MUST_REACH = [
  ...each("event", bookingSchema.shape.timeline.element.shape.kind.options),
  ...each("method", Object.keys(METHOD_WEIGHTS)),
  ...each("entry", ["charge", "debit_settled", "debit_returned", "refund", "refund_sent", "earning"]),
  ...each("entry", ["payout_sent", "payout_returned", "dispute_opened", "dispute_won"]),
  ...each("payout for", ["rental", "cancellation", "claim", "sale", "extra"]),
  ...each("captured for", ["rental", "extension", "late_time", "claim", "debt", "sale", "extra"]),
  ...each("change", ["approved", "declined", "withdrawn", "expired"]),
  ...each("change made for the", ["renter", "owner"]),
  ...each("claim decided by the", ["admin", "renter"]),
  ...each("call", ["declined", "lost", "delivered late", "answer lost", "connection reset"]),
  ...each("notice", ["delayed", "lost", "repeated"]),
  ...each("retry under", ["the same key", "a new key"]),
  ...each("booked", ["from a quoted cart", "with several owners", "instantly"]),
  ...["death in a request", "death in a sweep", "interruption", "outage"],
  ...["tax", "sale confirmed", "return dated", "a handover tried while the item is out", "moved to another unit"],
  ...["rental made elsewhere and returned", "refused: balance_short"],
];

/** Too rare for a short run. */
export const LONG_RUN_MUST_REACH = [
  ...MUST_REACH,
  ...each("settled", ["Late cancellation", "Owner's cancellation", "Refund at the platform's cost", "No change"]),
  ...each("sale", ["cancel", "report"]),
  ...each("settle a sale:", ["refund", "pay"]),
  ...each("flag", ["deposit", "debt", "payment", "charge"]),
  ...each("extra charge", ["paid", "denied", "withdrawn"]),
  ...each("debt for", ["rental", "late_time", "extra", "claim", "debt"]),
  ...["entry refund_offset", "refund to the card that paid a debt", "deposit renewed", "captured for change"],
  ...["refused: too_old", "refund sent where its payer chose", "notice of a dispute lost"],
  ...["an instant order called off", "free cancellation, as the item is late elsewhere"],
  ...["claim changed after its answer", "several claims on a booking", "cancelled by support after handover"],
];

/** How often each thing has happened, by the simulation's count and by the marketplace's records. */
export async function reached(world: World): Promise<Record<string, number>> {
  const rows = await world.query(`
    select what, count(*) as times from (
      select 'event ' || kind as what from booking_events
      union all select 'entry ' || kind from ledger_entries
      union all select 'flag ' || kind from flags
      union all select 'payout for ' || reason from payouts
      union all select 'settled ' || split_part(action, ': ', 2) from admin_actions where action like 'Settled a problem%'
      union all select 'captured for ' || purpose from payment_operations where kind = 'capture' and status = 'succeeded'
      union all select 'debt for ' || purpose from payment_operations join debts using (id)
      union all select 'refused: ' || cause from payment_operations where cause is not null
      union all select 'refund sent where its payer chose' from payment_operations
        where destination = 'chosen' and status = 'succeeded'
      union all select 'refund to the card that paid a debt' from payment_operations refund
        join payment_operations paid on paid.id = refund.parent_id and paid.purpose = 'debt' where refund.kind = 'refund'
      union all select 'deposit renewed' from payment_operations
        where kind = 'hold' and purpose = 'deposit' and status = 'succeeded' group by subject_id having count(*) > 1
      union all select 'change ' || status from booking_changes
      union all select 'change made for the ' || "by" from booking_changes where status = 'approved'
      union all select 'extra charge ' || status from extra_charges
      union all select 'claim decided by the ' || (decision->>'by') from claims where decision is not null
      union all select 'claim changed after its answer' from claims where earlier <> '[]'
      union all select 'several claims on a booking' from claims group by booking_id having count(*) > 1
      union all select 'cancelled by support after handover' from bookings where cancelled_by_support
      union all select 'tax' from bookings where tax > 0
      union all select 'sale confirmed' from sales where confirmed
      union all select 'rental made elsewhere and returned' from outside_rentals where returned_at is not null
    ) happened group by 1 order by 1`);
  return { ...world.tally, ...Object.fromEntries(rows.map(({ what, times }) => [what, times])) };
}
