import type { Context } from "../../kernel/context.ts";
import { clashingRequestIds } from "./dates.ts";
import { missingBooking, readRecord } from "./records.ts";
import { showBookings } from "./view.ts";

const RIVALS_SHOWN = 5;

/** What approving a request would turn away, so that its owner can choose between them first. */
export async function findRivals(ctx: Context, id: string, ownerId: string) {
  const booking = await readRecord(ctx, id);
  if (booking.ownerId !== ownerId) throw missingBooking();
  const ids = booking.status === "requested" ? await clashingRequestIds(ctx, booking, booking.lines) : [];
  const oldest = ids.sort().slice(0, RIVALS_SHOWN);
  return { count: ids.length, rivals: oldest.length > 0 ? await showBookings(ctx, oldest, ownerId) : [] };
}
