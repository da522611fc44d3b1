import type { Handover } from "@peer-rental/core/calendar";
import { type LocalDate, type WallTime, addDays, dateOf, toInterval } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { idsOf, lookupBy } from "../../kernel/rows.ts";
import type { ListingRow } from "../listings/index.ts";
import { type NamedBlock, selectNamedBlocks } from "./blocks.ts";
import { isOverdue } from "./occurrences.ts";
import { nowAt } from "./own-listings.ts";
import { troubleWith } from "./trouble.ts";
import { readUnits } from "./units.ts";

/** A rental's pickup and return, if they fall on `date`. What should have happened earlier is carried on to today. */
function eventsOf(rental: NamedBlock, date: LocalDate, now: WallTime): Pick<Handover, "kind" | "at" | "state">[] {
  const { stage, pickup, due, ends } = rental;
  if (!pickup || !due) return [];
  const isMissed = stage === "reserved" && dateOf(pickup) < dateOf(now) && now < ends;
  const events = [
    { kind: "pickup", at: pickup, state: isMissed ? "overdue" : stage === "reserved" ? "waiting" : "done" },
    { kind: "return", at: due, state: isOverdue(rental, now) ? "overdue" : stage === "returned" ? "done" : "waiting" },
  ] as const;
  return events.filter(({ at, state }) => dateOf(at) === date || (state === "overdue" && date === dateOf(now)));
}

/** A day's pickups and returns on some listings, in order of time. With no `date`, each listing's own today. */
export async function readHandovers(
  ctx: Context,
  listings: Pick<ListingRow, "id" | "title" | "timeZone" | "quantity">[],
  date?: LocalDate,
): Promise<Handover[]> {
  // A day either side, as the listings may be in different zones.
  const middle = date ?? dateOf(nowAt(ctx, { timeZone: "UTC" }));
  const around = toInterval({ start: addDays(middle, -1), end: addDays(middle, 1) });
  const blocks = await selectNamedBlocks(ctx, idsOf(listings), around).where("unitId", "is not", null).execute();
  const [blocksOf, blocksOn] = [lookupBy("listingId", blocks), lookupBy("unitId", blocks)];
  const busy = listings.filter(({ id }) => blocksOf(id).length > 0);
  const unitsOf = await readUnits(ctx, idsOf(busy.filter(({ quantity }) => quantity > 1)));

  const handovers = busy.flatMap((listing) => {
    const now = nowAt(ctx, listing);
    return blocksOf(listing.id).flatMap((rental) => {
      const { id: lineId, originId: bookingId, listingId, renterId, renterName, unitId } = rental;
      const unit = unitsOf(listingId).find(({ id }) => id === unitId);
      return eventsOf(rental, date ?? dateOf(now), now).map((event) => ({
        ...{ ...event, bookingId, lineId, listingId, renterName, title: listing.title },
        outside: renterId ? undefined : (true as const),
        unitName: unit?.name,
        trouble: unit && event.kind === "pickup" ? troubleWith(rental, blocksOn(unitId), now) : undefined,
      }));
    });
  });
  return handovers.sort((a, b) => a.at.localeCompare(b.at));
}
