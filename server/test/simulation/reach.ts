import { bookingSchema } from "@peer-rental/core/bookings";
import { TEST_TOKENS } from "@peer-rental/core/payments";

import type { World } from "./world.ts";

const each = (prefix: string, names: readonly string[]) => names.map((name) => `${prefix} ${name}`);

/** Nobody in the simulation changes dates other than by an extension, gives a discount or sends an extra charge. */
const isPlayed = (event: string) => !/^(change|charge|discounted)/.test(event);

/** A run that has not been to all of these proves too little. */
export const MUST_REACH = [
  ...each("event", bookingSchema.shape.timeline.element.shape.kind.options.filter(isPlayed)),
  ...each("method", TEST_TOKENS),
  ...each("entry", ["charge", "debit_settled", "debit_returned", "refund", "refund_sent", "earning"]),
  ...each("entry", ["payout_sent", "payout_returned"]),
  ...each("payout for", ["rental", "cancellation", "claim", "sale"]),
  ...each("captured for", ["rental", "extension", "late_time", "claim", "debt", "sale"]),
  ...each("call", ["declined", "lost", "delivered late", "answer lost", "connection reset"]),
  ...each("notice", ["delayed", "lost", "repeated"]),
  ...each("retry under", ["the same key", "a new key"]),
  ...each("booked", ["from a quoted cart", "with several owners"]),
  ...["death in a request", "death in a sweep", "interruption", "outage"],
];

/** Too rare for a short run. */
export const LONG_RUN_MUST_REACH = [
  ...MUST_REACH,
  ...each("settled", ["Late cancellation", "Owner's cancellation", "Refund at the platform's cost", "No change"]),
  ...each("sale", ["cancel", "report"]),
  ...each("settle a sale:", ["refund", "pay"]),
  ...each("flag", ["deposit", "debt", "payment"]),
  ...["entry refund_offset", "refund to the card that paid a debt", "deposit renewed"],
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
      union all select 'refund to the card that paid a debt' from payment_operations refund
        join payment_operations paid on paid.id = refund.parent_id and paid.purpose = 'debt' where refund.kind = 'refund'
      union all select 'deposit renewed' from payment_operations
        where kind = 'hold' and purpose = 'deposit' and status = 'succeeded' group by subject_id having count(*) > 1
    ) happened group by 1 order by 1`);
  return { ...world.tally, ...Object.fromEntries(rows.map(({ what, times }) => [what, times])) };
}
