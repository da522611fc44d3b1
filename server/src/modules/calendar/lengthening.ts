import { extendedDue, whyNotExtendable } from "@peer-rental/core/calendar";
import { type Span, toInterval } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { idsOf, lookupBy } from "../../kernel/rows.ts";
import { toInstant } from "../../kernel/zones.ts";
import type { ListingRow } from "../listings/index.ts";
import { readBlocksById } from "./blocks.ts";
import type { RentalLine } from "./lines.ts";
import { ownBlocksOnly, place, readForPlacing, toRental } from "./placement.ts";
import { type Schedule, onUnits, toAvailability, withBlocks, withoutBlocks } from "./schedules.ts";
import type { BlockRow } from "./tables.ts";

export interface Lengthening extends Omit<RentalLine, "pickup" | "bookingId"> {
  newEnd: Span["end"];
}

/** A rental's block once it runs to `end`. */
export const endingAt = (rental: BlockRow, line: Span): BlockRow => {
  const ends = toInterval(line).until;
  return { ...rental, ends, reach: rental.reach && ends, due: rental.due && extendedDue(rental.due, line.end) };
};

/** Whether each line may run on to its `newEnd`, and its block if so. One that isn't out yet may change units for it. */
export async function checkExtensions(ctx: Context, listings: ListingRow[], lines: Lengthening[]) {
  const longer = lines.map((line) => ({ ...line, end: line.newEnd }));
  const scheduleOf = await readForPlacing(ctx, listings, [...lines, ...longer]);
  const blocksOf = lookupBy("id", await readBlocksById(ctx, idsOf(lines)));
  const planned: BlockRow[] = [];

  return lines.map((line) => {
    const [present] = blocksOf(line.id);
    const earlier = planned.filter(({ listingId }) => listingId === line.listingId);
    const others = withoutBlocks(withBlocks(scheduleOf(line.listingId), earlier), [line.id]);
    const whyNotOn = (schedule: Schedule) =>
      whyNotExtendable(toAvailability(schedule), { ...line, pickup: present?.pickup ?? undefined }, line.newEnd);

    let block = present && endingAt(present, { ...line, end: line.newEnd });
    let refusal = whyNotOn(present ? onUnits(others, ({ id }) => id === present.unitId) : others);
    if (refusal && block?.stage === "reserved" && others.units.length > 1) {
      refusal = whyNotOn(others);
      const [elsewhere] = refusal ? [] : place(ownBlocksOnly(others), [toRental(block)]);
      refusal ??= elsewhere?.refusal ?? null;
      block = { ...block, unitId: elsewhere?.unit?.id ?? block.unitId };
    }
    if (block && !refusal) planned.push(block);

    const due = extendedDue(line.due, line.newEnd);
    return { due, dueAt: toInstant(due, others.listing.timeZone), refusal, block };
  });
}
