import { invalid } from "@peer-rental/core/api";
import { type OpenRequest, type RentalTimes, rentalTimes } from "@peer-rental/core/calendar";
import type { Span } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import type { ListingRow } from "../listings/index.ts";
import { readBlocksById, saveBlocks } from "./blocks.ts";
import { declineRequests, findUnserved } from "./collisions.ts";
import { rentalBlock } from "./lines.ts";
import { announceCalendars } from "./own-listings.ts";
import { place, readForPlacing } from "./placement.ts";
import { onUnits } from "./schedules.ts";
import type { BlockRow } from "./tables.ts";
import { chosenUnitId } from "./units.ts";

interface WantedDates extends Span {
  id: string;
  name: string;
  unitId?: string | null;
}

/** Only other claims on the time stop it. Notice and the other rental rules are for renters, not for the owner. */
async function planBlock(ctx: Context, listing: ListingRow, { id, name, unitId, start, end }: WantedDates) {
  const wanted = { id, bookingId: id, listingId: listing.id, start, end };
  const chosenId = await chosenUnitId(ctx, listing.id, unitId);
  const [present] = await readBlocksById(ctx, [id]);
  const whole = (await readForPlacing(ctx, [listing], [wanted]))(listing.id);
  const schedule = onUnits(whole, (unit) => !chosenId || unit.id === chosenId);

  const line = { ...wanted, ...rentalTimes(whole.rules, wanted, whole.now) };
  const [placement] = place(schedule, [{ ...line, unitId: present?.unitId, stage: present?.stage }]);
  if (!placement?.unit) throw invalid("start", placement?.refusal.message ?? "", "dates_unavailable");
  const block: BlockRow = { ...rentalBlock(line, placement.unit.id, present), note: name };
  return { block, times: { pickup: line.pickup, due: line.due } };
}

/** The requests that a rental made elsewhere would leave without a unit, or a 422 if it has none itself. */
export const previewOutsideDates = async (
  ctx: Context,
  listing: ListingRow,
  wanted: WantedDates,
): Promise<OpenRequest[]> => findUnserved(ctx, listing, [(await planBlock(ctx, listing, wanted)).block]);

/** Gives a rental made elsewhere its dates, in place of any that it had. The listing must be locked. */
export async function takeOutsideDates(ctx: Context, listing: ListingRow, wanted: WantedDates): Promise<RentalTimes> {
  const { block, times } = await planBlock(ctx, listing, wanted);
  await saveBlocks(ctx, [block]);
  await declineRequests(ctx, await findUnserved(ctx, listing));
  announceCalendars(ctx, [listing]);
  return times;
}

export async function renameOutsideBlock(ctx: Context, listing: ListingRow, id: string, name: string): Promise<void> {
  await ctx.db.updateTable("blocks").set({ note: name }).where("id", "=", id).execute();
  announceCalendars(ctx, [listing]);
}
