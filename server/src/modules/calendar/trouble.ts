import { DAY_MINUTES, type UnitTrouble, addMinutes } from "@peer-rental/core/calendar";
import type { WallTime } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { selectBlocks } from "./blocks.ts";
import { firstOccurrenceIn, hullOf, isOverdue } from "./occurrences.ts";
import type { BlockRow } from "./tables.ts";

/** A unit that is late today may well be back for a rental that is further off than this. */
const WORRY_MINUTES = 7 * DAY_MINUTES;

/** The blocks that `troubleWith` needs for these rentals. An item that is out or in service has no end, and so is found. */
export async function readTroublemakers(ctx: Context, rentals: BlockRow[]): Promise<BlockRow[]> {
  if (rentals.length === 0) return [];
  const window = hullOf(rentals.map(({ starts, ends }) => ({ from: starts, until: ends })));
  const listingIds = rentals.map(({ listingId }) => listingId);
  return selectBlocks(ctx, listingIds, window).where("unitId", "is not", null).where("reason", "<>", "owner").execute();
}

/** Why a rental may not get its unit, given that unit's own blocks. Another unit would cure each of these. */
export function troubleWith(rental: BlockRow, onItsUnit: BlockRow[], now: WallTime): UnitTrouble | undefined {
  if (rental.stage !== "reserved" || rental.ends <= now) return undefined;
  if (onItsUnit.some(({ reason }) => reason === "lost")) return "lost";

  if (rental.starts <= addMinutes(now, WORRY_MINUTES)) {
    if (onItsUnit.some((block) => isOverdue(block, now))) return "overdue";
    const isUnfinished = ({ reason, reach, ends }: BlockRow) => reason === "service" && reach === null && ends <= now;
    if (onItsUnit.some(isUnfinished)) return "service";
  }
  const taken = { from: rental.starts, until: rental.ends };
  return onItsUnit.some((block) => block.reason === "imported" && firstOccurrenceIn(block, taken))
    ? "clash"
    : undefined;
}
