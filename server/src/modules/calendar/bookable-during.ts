import { type RawBuilder, sql } from "kysely";

import {
  DAY_MINUTES,
  DEFAULT_RULES,
  SLOT_MINUTES,
  WEEK_MINUTES,
  minutesBetween,
  weekdayOf,
} from "@peer-rental/core/calendar";
import { type Span, type TimedSpan, dateOf, hasTime, toInterval } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";

const RULES_OR_DEFAULTS = sql`
  coalesce(own.handover_days, ${sql.lit(`{${DEFAULT_RULES.handoverDays.join()}}`)}) as handover_days,
  make_interval(hours => coalesce(own.notice_hours, ${sql.lit(DEFAULT_RULES.noticeHours)})) as notice,
  coalesce(own.horizon_days, ${sql.lit(DEFAULT_RULES.horizonDays)}) as horizon_days,
  coalesce(own.min_days, ${sql.lit(DEFAULT_RULES.minDays ?? 0)}) as min_days,
  coalesce(own.max_days, ${sql.lit(DEFAULT_RULES.maxDays)}) as max_days,
  make_interval(hours => coalesce(own.turnaround_hours, ${sql.lit(DEFAULT_RULES.turnaroundHours)})) as gap`;

/** `hoursOn`, as two timestamps. */
function hoursOn(when: Span["start"]) {
  const [date, own] = [sql`${dateOf(when)}::date`, sql`own.weekday_hours -> ${String(weekdayOf(when))}::text`];
  return {
    opens: sql`(${date} + coalesce(${own} ->> 'from', own.pickup_time, ${sql.lit(DEFAULT_RULES.pickupTime)})::time)`,
    closes: sql`(${date} + coalesce(${own} ->> 'until', own.return_time, ${sql.lit(DEFAULT_RULES.returnTime)})::time)`,
  };
}

const SLOT = sql.lit(`${SLOT_MINUTES} minutes`);
const NEXT_SLOT = sql`(date_bin(${SLOT}, terms.now, timestamp '2000-01-01') + ${SLOT})`;

/** `rentalTimes`, and whether they suit the owner's notice and hours. */
function timesOf(span: TimedSpan) {
  const hourly = hasTime(span.start);
  const chosen = (when: Span["start"], time?: string | null) =>
    hourly || time ? sql`${hourly ? when : `${when}T${time}`}::timestamp` : null;
  const [setPickup, setDue] = [chosen(span.start, span.pickupTime), chosen(span.end, span.returnTime)];
  const [first, last] = [hoursOn(span.start), hoursOn(span.end)];
  // On any later day than today, opening time is not before the next half hour.
  const pickup = setPickup ?? sql`least(${first.closes}, greatest(${first.opens}, ${NEXT_SLOT}))`;
  const due = setDue ?? last.closes;

  const inTime = sql`terms.now + terms.notice <= ${pickup}`;
  const conditions = [
    hourly && sql`item.rate_hour is not null`,
    setPickup
      ? sql`${inTime} and ${pickup} between ${first.opens} and ${first.closes}`
      : sql`case when terms.notice = '0' then terms.now < ${first.closes} else ${inTime} end`,
    setDue && sql`${due} between ${last.opens} and ${last.closes}`,
    (setPickup ?? setDue) && sql`${pickup} < ${due}`,
  ];
  return { pickup, due, suitsTheHours: sql.join(conditions.filter(Boolean), sql` and `) };
}

/**
 * `isBookable` as a condition on a column of listing ids, for the search. It costs three index probes a listing, and a
 * property test holds the two to the same model.
 */
export function bookableDuring(ctx: Context, listingIdColumn: string, span: TimedSpan): RawBuilder<boolean> {
  const interval = toInterval(span);
  const [from, until] = [sql`${interval.from}::timestamp`, sql`${interval.until}::timestamp`];
  const days = sql`${minutesBetween(interval.from, interval.until) / DAY_MINUTES}::float8`;
  const startDate = sql`${dateOf(span.start)}::date`;

  const { pickup, due, suitsTheHours } = timesOf(span);

  const overdue = sql`(block.stage = 'out' and block.due < terms.now)`;
  const weeksToNextRepeat = sql`
    greatest(0, floor(extract(epoch from ${from} - block.ends) / ${sql.lit(WEEK_MINUTES * 60)}) + 1)::int`;

  return sql<boolean>`exists (
    select from listings item
    left join rental_rules own on own.listing_id = item.id
    cross join lateral (
      select date_trunc('minute', ${ctx.clock.now()}::timestamptz at time zone item.time_zone) as now, ${RULES_OR_DEFAULTS}
    ) terms
    where item.id = ${sql.ref(listingIdColumn)} and item.active and item.for_rent
      and ${days} between terms.min_days and terms.max_days
      and ${startDate} <= terms.now::date + terms.horizon_days
      and terms.handover_days @> array[${weekdayOf(span.start)}::int, ${weekdayOf(span.end)}::int]
      and ${suitsTheHours}
      and (
        -- A block without a unit takes them all. A removed unit has no blocks left but its past rentals.
        select count(block.unit_id) = count(*) and count(distinct block.unit_id) < item.quantity
        from blocks block
        where block.listing_id = item.id
          and tsrange(block.starts, block.reach) && tsrange(${from} - terms.gap, ${until} + terms.gap)
          and (
            case
              when block.weekly then ${from} < coalesce(block.reach, 'infinity')
                and block.starts + make_interval(weeks => ${weeksToNextRepeat}) < ${until}
              when ${overdue} then block.starts < ${until} and ${from} < greatest(block.ends, terms.now::date + 1)
              else block.starts < ${until} and ${from} < block.ends
            end
            or terms.gap > '0' and block.pickup - terms.gap < ${due}
              and ${pickup} < case when ${overdue} then terms.now else block.due end + terms.gap
          )
          and (block.stage is distinct from 'returned' or not (select removed from units where id = block.unit_id))
      )
    -- The offset stops the planner from turning a probe for one listing into a join over all of them.
    offset 0
  )`;
}
