import {
  type Availability,
  GAP_REACH_MINUTES,
  type Refusal,
  type Rental,
  type UnitLabel,
  freeUnits,
  placeTogether,
  whyNotFree,
  widen,
} from "@peer-rental/core/calendar";
import { describeSpan } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import type { ListingRow } from "../listings/index.ts";
import { spanOf } from "./describe.ts";
import { type Schedule, type WantedSpan, readSchedules, toAvailability, withoutBlocks } from "./schedules.ts";
import type { BlockRow } from "./tables.ts";

interface Placeable extends Rental {
  id: string;
  /** The unit that it has now. It keeps that one if it can, and must once it is out. */
  unitId?: string | null;
  stage?: BlockRow["stage"];
}

export type Placement = { unit: UnitLabel; refusal: null } | { unit: null; refusal: Refusal };

/** Where there is a choice of unit, the blocks either side of the spans are read too, as they decide it. */
export const readForPlacing = (ctx: Context, listings: ListingRow[], spans: WantedSpan[]) =>
  readSchedules(ctx, listings, spans, {
    around: (wanted, { units }) => (units.length > 1 ? widen(wanted, GAP_REACH_MINUTES) : wanted),
  });

/** A rental's block, as the span and times that it needs of a unit. */
export const toRental = (block: BlockRow) => ({
  ...block,
  ...spanOf(block),
  pickup: block.pickup ?? block.starts,
  due: block.due ?? block.ends,
});

const tooFewUnits = (rental: Rental): Refusal => ({
  code: "taken",
  message: `Too few are free for ${describeSpan(rental)}.`,
  nextFree: null,
});

/** Gives rentals of one listing a unit each. The availability must be the schedule's, with these rentals left out. */
export function placeOn(schedule: Schedule, availability: Availability, rentals: Placeable[]): Placement[] {
  const wanted = rentals.map((rental) => {
    const free = freeUnits(availability, rental);
    const isPresent = (position: number) => schedule.units[position]?.id === rental.unitId;
    const others = rental.stage === "out" ? [] : free.filter((position) => !isPresent(position));
    return { ...rental, choices: [...free.filter(isPresent), ...others] };
  });
  const positions = placeTogether(schedule.rules.turnaroundHours, wanted);
  // The refusal goes to the rentals that have no unit at all, if there are any, as they are the ones to change.
  const stuck = wanted.find(({ choices }) => choices.length === 0);
  return wanted.map((rental, index) => {
    const unit = schedule.units[positions?.[index] ?? (stuck ? (rental.choices[0] ?? -1) : -1)];
    if (unit) return { unit, refusal: null };
    return { unit: null, refusal: whyNotFree(availability, rental, rental) ?? tooFewUnits(rental) };
  });
}

/** `placeOn`, for rentals whose blocks may be in the schedule. */
export function place(schedule: Schedule, rentals: Placeable[]): Placement[] {
  const others = withoutBlocks(
    schedule,
    rentals.map(({ id }) => id),
  );
  return placeOn(schedule, toAvailability(others), rentals);
}

/**
 * The rentals' blocks on the schedule's units, or null if they don't fit. What takes every unit is passed over, as
 * changing units neither causes nor cures a clash with it.
 */
export function relocate(schedule: Schedule, rentals: BlockRow[]): BlockRow[] | null {
  if (schedule.units.length === 0) return null;
  const placements = place(ownBlocksOnly(schedule), rentals.map(toRental));
  const moved = rentals.flatMap((rental, index) => {
    const unit = placements[index]?.unit;
    return unit ? { ...rental, unitId: unit.id } : [];
  });
  return moved.length === rentals.length ? moved : null;
}

export const ownBlocksOnly = (schedule: Schedule): Schedule => ({
  ...schedule,
  blocks: schedule.blocks.filter(({ unitId }) => unitId !== null),
});
