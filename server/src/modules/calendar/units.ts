import { invalid } from "@peer-rental/core/api";
import type { UnitLabel } from "@peer-rental/core/calendar";

import { anyId } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { lookupBy } from "../../kernel/rows.ts";
import { nowAt } from "./own-listings.ts";
import { readTroublemakers, troubleWith } from "./trouble.ts";

/** Gives a lookup of each listing's units, in order. */
export async function readUnits(ctx: Context, listingIds: string[]): Promise<(listingId: string) => UnitLabel[]> {
  const rows = await ctx.db
    .selectFrom("units")
    .select(["id", "listingId", "name"])
    .where("listingId", "=", anyId(listingIds))
    .where("removed", "=", false)
    .orderBy("number")
    .execute();
  const rowsOf = lookupBy("listingId", rows);
  return (listingId) => rowsOf(listingId).map(({ id, name }) => ({ id, name }));
}

export const unknownUnit = (path = "unitId") => invalid(path, "That isn't one of this listing's units.");

/** The listing's unit with this id, or null if none is named. */
export async function chosenUnitId(ctx: Context, listingId: string, unitId?: string | null): Promise<string | null> {
  if (!unitId) return null;
  const units = (await readUnits(ctx, [listingId]))(listingId);
  if (!units.some(({ id }) => id === unitId)) throw unknownUnit();
  return unitId;
}

/** The unit of each booking line that has one. The name is null for a listing of one item, where it says nothing. */
export async function readUnitsOfLines(ctx: Context, lineIds: string[]) {
  const rentals =
    lineIds.length === 0
      ? []
      : await ctx.db
          .selectFrom("blocks")
          .innerJoin("units", "units.id", "blocks.unitId")
          .innerJoin("listings", "listings.id", "blocks.listingId")
          .selectAll("blocks")
          .select(["units.name", "listings.quantity", "listings.timeZone"])
          .where("blocks.id", "=", anyId(lineIds))
          .execute();
  const movable = rentals.filter(({ quantity, stage }) => quantity > 1 && stage === "reserved");
  const blocksOn = lookupBy("unitId", await readTroublemakers(ctx, movable));
  return new Map(
    rentals.map((rental) => {
      const { id, unitId, name, quantity } = rental;
      const unitTrouble = troubleWith(rental, blocksOn(unitId), nowAt(ctx, rental));
      return [id, { unitId, unitName: quantity > 1 ? name : null, unitTrouble }];
    }),
  );
}
