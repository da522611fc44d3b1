import fc from "fast-check";
import { DateTime } from "luxon";
import { expect, test } from "vitest";

import { isBookable, whyNotBookable } from "@peer-rental/core/calendar";

import { addBlocks, freeBlocks } from "../../src/modules/calendar/edits.ts";
import {
  bookableDuring,
  checkAvailability,
  markPickedUp,
  readUnits,
  readUnitsOfLines,
  takeDates,
} from "../../src/modules/calendar/index.ts";
import { changeRules } from "../../src/modules/calendar/rules.ts";
import { readCalendar } from "../../src/modules/calendar/views.ts";
import { readListings } from "../../src/modules/listings/index.ts";
import { createListing } from "../support/listings.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

// The model counts hours from a midnight on the listing's wall clock, and keeps a set of those that are taken.
const DAYS = 30;
const MODELLED_HOURS = (DAYS + 15) * 24;
const range = (from, until) => Array.from({ length: Math.max(0, until - from) }, (_, index) => from + index);
const dayOf = (hour) => Math.floor(hour / 24);

const daySpan = fc
  .tuple(fc.nat(DAYS), fc.integer({ min: 1, max: 5 }))
  .map(([day, length]) => ({ byDay: true, from: day * 24, until: (day + length) * 24 }));
const hourSpan = fc
  .tuple(
    fc.nat(DAYS),
    fc.integer({ min: 4, max: 20 }),
    fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 20, max: 50 })),
  )
  .map(([day, hour, length]) => ({ byDay: false, from: day * 24 + hour, until: day * 24 + hour + length }));
const chosenHour = fc.option(fc.integer({ min: 7, max: 19 }), { freq: 3 });
const timedSpan = fc.tuple(daySpan, chosenHour, chosenHour).map(([span, pickup, due]) => ({ ...span, pickup, due }));
const anySpan = fc.oneof(daySpan, hourSpan);
const mostly = (usual, other) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 2 }, { arbitrary: other, weight: 1 });

const scenario = fc.record({
  quantity: fc.constantFrom(1, 2, 3),
  hourly: mostly(true, fc.boolean()),
  opens: fc.integer({ min: 5, max: 10 }),
  closes: fc.integer({ min: 15, max: 23 }),
  otherHours: fc.dictionary(
    fc.constantFrom(..."0123456"),
    fc.tuple(fc.integer({ min: 5, max: 11 }), fc.integer({ min: 12, max: 23 })),
    { maxKeys: 3 },
  ),
  rules: fc.record({
    handoverDays: mostly(range(0, 7), fc.subarray(range(0, 7), { minLength: 3 })),
    noticeHours: mostly(0, fc.nat(60)),
    horizonDays: mostly(365, fc.integer({ min: 8, max: 25 })),
    minDays: mostly(null, fc.integer({ min: 1, max: 2 })),
    maxDays: mostly(365, fc.integer({ min: 2, max: 4 })),
    turnaroundHours: fc.oneof(fc.constant(0), fc.nat(40)),
  }),
  edits: fc.array(
    fc.record({
      kind: fc.constantFrom("book", "book", "hand over", "block", "weekly", "free", "free"),
      span: anySpan,
      unit: fc.option(fc.nat(2), { freq: 4 }),
      weeks: fc.option(fc.nat(3), { freq: 2 }),
    }),
    { minLength: 4, maxLength: 14, size: "max" },
  ),
  now: fc.tuple(fc.nat(8), fc.integer({ min: 4, max: 23 })).map(([day, hour]) => day * 24 + hour),
  wanted: fc.array(fc.oneof(anySpan, anySpan, timedSpan), { minLength: 30, maxLength: 30 }),
});

class Model {
  /** The blocked hours of each unit. */
  blocked: Set<number>[];
  rentals = [];

  constructor(
    readonly setting,
    readonly firstWeekday: number,
  ) {
    this.blocked = this.units.map(() => new Set());
  }

  get units() {
    return range(0, this.setting.quantity);
  }

  /** When the day that holds an hour opens and closes. */
  openingOf(hour) {
    const { otherHours, opens, closes } = this.setting;
    const hours = otherHours[(this.firstWeekday + dayOf(hour)) % 7] ?? [opens, closes];
    return hours.map((ofDay) => dayOf(hour) * 24 + ofDay);
  }

  timesOf({ byDay, from, until, pickup = null, due = null }, now = -1) {
    if (!byDay) return [from, until];
    const [opens, closes] = this.openingOf(from);
    const usual = dayOf(now) === dayOf(from) ? Math.min(closes, Math.max(opens, now + 0.5)) : opens;
    return [pickup === null ? usual : from + pickup, due === null ? this.openingOf(until - 1)[1] : until - 24 + due];
  }

  hoursOf({ span, kind, weeks }) {
    const repeats = kind === "weekly" ? (weeks ?? MODELLED_HOURS / 168) + 1 : 1;
    return range(0, repeats).flatMap((week) => range(span.from + week * 168, span.until + week * 168));
  }

  /** Each rental's taken hours, and the hours when no other may be out. */
  rentalsAt(now, unit) {
    const gap = this.setting.rules.turnaroundHours;
    return this.rentals
      .filter((rental) => rental.unit === unit)
      .map(({ span, handedOver }) => {
        const [pickup, due] = this.timesOf(span);
        const overdue = handedOver && due < now;
        return {
          taken: range(span.from, overdue ? Math.max(span.until, (dayOf(now) + 1) * 24) : span.until),
          kept: gap ? range(pickup - gap, (overdue ? now : due) + gap) : [],
        };
      });
  }

  isFree(span, now, unit) {
    const rentals = this.rentalsAt(now, unit);
    const isTaken = (hour) => this.blocked[unit].has(hour) || rentals.some(({ taken }) => taken.includes(hour));
    const isKept = (hour) => rentals.some(({ kept }) => kept.includes(hour));
    return (
      !range(span.from, span.until).some(isTaken) && !range(...this.timesOf(span, now).map(Math.floor)).some(isKept)
    );
  }

  isBookable(span) {
    const { rules, hourly, now } = this.setting;
    const [pickup, due] = this.timesOf(span, now);
    const isOpen = (hour) =>
      rules.handoverDays.includes((this.firstWeekday + dayOf(hour)) % 7) &&
      hour >= this.openingOf(hour)[0] &&
      hour <= this.openingOf(hour)[1];
    const hours = span.until - span.from;
    return (
      (span.byDay || hourly) &&
      hours >= (rules.minDays ?? 0) * 24 &&
      hours <= rules.maxDays * 24 &&
      pickup < due &&
      (span.byDay && span.pickup == null && rules.noticeHours === 0
        ? now < this.openingOf(span.from)[1]
        : now + rules.noticeHours <= pickup) &&
      dayOf(pickup) <= dayOf(now) + rules.horizonDays &&
      isOpen(pickup) &&
      isOpen(due) &&
      this.units.some((unit) => this.isFree(span, now, unit))
    );
  }

  stateOf(day) {
    const states = this.units.map((unit) => this.stateOn(day, unit));
    return ["free", "partial", "blocked"].find((state) => states.includes(state));
  }

  stateOn(day, unit) {
    const { now } = this.setting;
    const rentals = this.rentalsAt(now, unit);
    const isTaken = (hour) => this.blocked[unit].has(hour) || rentals.some(({ taken }) => taken.includes(hour));
    const isGone = (hour) => isTaken(hour) || rentals.some(({ kept }) => kept.includes(hour));
    const opening = range(...this.openingOf(day * 24));
    if (opening.every(isGone)) return "blocked";
    return opening.some(isGone) || range(day * 24, day * 24 + 24).some(isTaken) ? "partial" : "free";
  }
}

test("the server runs far from the listings' zone", () => {
  expect(new Date("2027-06-03T00:00Z").getTimezoneOffset()).toBe(-14 * 60);
});

test.each([
  ["the clocks go forward", "2027-03-08"],
  ["the clocks go back", "2027-11-01"],
  ["February 29", "2028-02-22"],
])("the rule, the days and the search agree with an hour-by-hour model across %s", async (_name, firstDay) => {
  const owner = await server.user({ owner: true });
  const { photos } = await createListing(owner);
  const midnight = DateTime.fromISO(firstDay, { zone: "utc" });
  const timeAt = (hour) => midnight.plus({ hours: hour }).toFormat("yyyy-MM-dd'T'HH:mm");
  const dateAt = (hour) => timeAt(hour).slice(0, 10);
  const clockAt = (hour) => (hour ? timeAt(hour).slice(11) : undefined);
  const written = ({ byDay, from, until, pickup, due }) =>
    byDay
      ? { start: dateAt(from), end: dateAt(until - 1), pickupTime: clockAt(pickup), returnTime: clockAt(due) }
      : { start: timeAt(from), end: timeAt(until) };
  const at = (hour) => {
    const instant = DateTime.fromISO(timeAt(hour), { zone: "America/Chicago" }).toJSDate();
    return { ...server.ctx, clock: { now: () => instant } };
  };
  const answers = { true: 0, false: 0 };

  async function apply(model: Model, listings, edit) {
    const [{ id: listingId }, ctx, span] = [listings[0], at(0), written(edit.span)];
    const hours = model.hoursOf(edit);
    const allIds = (await readUnits(ctx, [listingId]))(listingId).map(({ id }) => id);
    const units = edit.unit === null ? model.units : [edit.unit % allIds.length];
    const unitIds = edit.unit === null ? [] : units.map((unit) => allIds[unit]);
    if (edit.kind === "free") {
      await freeBlocks(ctx, owner.id, [listingId], { ...span, unitIds });
      for (const unit of units) for (const hour of hours) model.blocked[unit].delete(hour);
    } else if (edit.kind === "block" || edit.kind === "weekly") {
      const repeatUntil = edit.weeks === null ? null : dateAt(edit.span.from + edit.weeks * 168);
      const plan = { ...span, note: "", weekly: edit.kind === "weekly", repeatUntil, unitIds };
      const { skipped } = await addBlocks(ctx, owner.id, [listingId], plan);
      const overBooking = units
        .flatMap((unit) => model.rentalsAt(0, unit))
        .some(({ taken }) => hours.some((hour) => taken.includes(hour)));
      expect(skipped.length > 0).toBe(overBooking);
      if (!overBooking) for (const unit of units) for (const hour of hours) model.blocked[unit].add(hour);
    } else {
      const [pickup, due] = model.timesOf(edit.span);
      const line = { id: ctx.newId(), listingId, ...span, pickup: timeAt(pickup), due: timeAt(due) };
      const taking = takeDates(ctx, listings, { id: ctx.newId(), renterId: owner.id }, [line]);
      const free = model.units.filter((unit) => model.isFree(edit.span, -1, unit));
      if (free.length === 0) return expect(taking).rejects.toMatchObject({ status: 422 });
      await taking;
      const unit = allIds.indexOf((await readUnitsOfLines(ctx, [line.id])).get(line.id).unitId);
      expect(free).toContain(unit);
      const handedOver = edit.kind === "hand over";
      if (handedOver) await markPickedUp(at(pickup), listings, [line.id]);
      model.rentals.push({ span: edit.span, handedOver, unit });
    }
  }

  const agrees = fc.asyncProperty(scenario, async (setting) => {
    const { id } = await createListing(owner, {
      photos,
      quantity: setting.quantity,
      rateHour: setting.hourly ? 800 : null,
    });
    const [pickupTime, returnTime] = [setting.opens, setting.closes].map((hour) => timeAt(hour).slice(11));
    const weekdayHours = Object.fromEntries(
      Object.entries(setting.otherHours).map(([weekday, [from, until]]) => [
        weekday,
        { from: clockAt(from), until: clockAt(until) },
      ]),
    );
    await changeRules(at(0), owner.id, [id], { ...setting.rules, pickupTime, returnTime, weekdayHours });
    const listings = await readListings(server.ctx, [id]);
    const model = new Model(setting, midnight.weekday % 7);
    for (const edit of setting.edits) await apply(model, listings, edit);

    const ctx = at(setting.now);
    const { days, availability } = await readCalendar(ctx, "a renter", id, { from: firstDay, to: dateAt(DAYS * 24) });
    expect(days.map(({ state }) => state)).toEqual(range(0, DAYS + 1).map((day) => model.stateOf(day)));

    const spans = setting.wanted.map(written);
    const expected = setting.wanted.map((span) => model.isBookable(span));
    expect(spans.map((span) => isBookable(availability, span))).toEqual(expected);

    const found = await ctx.db
      .selectFrom("listings")
      .select(spans.map((span, index) => bookableDuring(ctx, "listings.id", span).as(`span${index}`)))
      .where("id", "=", id)
      .executeTakeFirst();
    expect(Object.values(found)).toEqual(expected);

    const [verdict] = await checkAvailability(ctx, listings, [{ listingId: id, ...spans[0] }]);
    expect(verdict.refusal).toEqual(whyNotBookable(availability, spans[0]));

    for (const [index, span] of setting.wanted.entries()) {
      answers[`${expected[index]}`]++;
      if (!span.byDay || span.pickup || span.due || expected[index]) continue;
      const moved = range(1, DAYS - dayOf(span.from))
        .map((day) => ({ ...span, from: span.from + day * 24, until: span.until + day * 24 }))
        .find((candidate) => model.isBookable(candidate));
      if (moved) expect(whyNotBookable(availability, spans[index]).nextFree).toEqual(written(moved));
    }
  });

  await fc.assert(agrees, {
    seed: midnight.toSeconds(),
    numRuns: 30,
    endOnFailure: true,
  });
  expect(Math.min(answers.true, answers.false)).toBeGreaterThan(100);
});
