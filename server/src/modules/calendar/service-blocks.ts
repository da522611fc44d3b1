import { type Span, toInterval } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import type { ListingRow } from "../listings/index.ts";
import { deleteBlocks, newBlock, saveBlocks } from "./blocks.ts";
import { assertNoneSkipped, findCollisions, makeRoom } from "./collisions.ts";
import { announceCalendars } from "./own-listings.ts";
import type { BlockRow } from "./tables.ts";

/** Blocks a service record's dates, in place of any that it had. The listing must be locked. */
export async function blockForService(
  ctx: Context,
  listing: ListingRow,
  {
    id,
    title,
    unitId,
    moveRentals,
    ...span
  }: Span & { id: string; title: string; unitId: string | null; moveRentals?: boolean },
): Promise<void> {
  const block = newBlock(
    { id, listingId: listing.id, unitId, reason: "service", originId: id, note: title, reach: null },
    toInterval(span),
  );
  const collisions = await findCollisions(ctx, [listing], [block], { moveRentals });
  assertNoneSkipped(collisions.skipped);
  await makeRoom(ctx, collisions);
  await saveBlocks(ctx, [block]);
  announceCalendars(ctx, [listing]);
}

export async function freeFromService(ctx: Context, listing: ListingRow, serviceId: string): Promise<void> {
  await deleteBlocks(ctx, "id", [serviceId]);
  announceCalendars(ctx, [listing]);
}

/** For changes that take no new time, and so need no check. */
export async function reviseServiceBlock(
  ctx: Context,
  listing: ListingRow,
  serviceId: string,
  changes: Pick<BlockRow, "note"> | Pick<BlockRow, "ends" | "reach">,
): Promise<void> {
  await ctx.db.updateTable("blocks").set(changes).where("id", "=", serviceId).execute();
  announceCalendars(ctx, [listing]);
}
