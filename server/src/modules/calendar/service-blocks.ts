import { type Span, toInterval } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import type { ListingRow } from "../listings/index.ts";
import { deleteBlocks, newBlock, saveBlocks } from "./blocks.ts";
import { assertNoneSkipped, declineRequests, findCollisions } from "./collisions.ts";
import { announceCalendars } from "./own-listings.ts";
import type { BlockRow } from "./tables.ts";

/** Blocks a service record's dates, in place of any that it had. The listing must be locked. */
export async function blockForService(
  ctx: Context,
  listing: ListingRow,
  { id, title, ...span }: Span & { id: string; title: string },
): Promise<void> {
  const block = newBlock({ id, listingId: listing.id, reason: "service", originId: id, note: title }, toInterval(span));
  const { skipped, declined } = await findCollisions(ctx, [listing], [block]);
  assertNoneSkipped(skipped);
  await declineRequests(ctx, declined);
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
