import { DAY_MS, HOUR_MS, describeWhen } from "@peer-rental/core/time";

import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { notify } from "../notices/index.ts";
import { dueBy, firstOfLines } from "./facts.ts";
import { noticeOf } from "./history.ts";
import { type BookingRecord, type Line, saveLines } from "./records.ts";

/** The first of these that is still ahead when the booking is made. */
const LEADS_MS = [DAY_MS, 2 * HOUR_MS];

const reminderTimeIn =
  ({ createdAt }: BookingRecord) =>
  ({ status, pickupAt, remindedOfPickupAt }: Line): Date | null =>
    status === "waiting" && remindedOfPickupAt?.getTime() !== pickupAt.getTime()
      ? (LEADS_MS.map((lead) => after(pickupAt, -lead)).find((at) => at > createdAt) ?? null)
      : null;

export const pickupReminderAt = (booking: BookingRecord): Date | null => firstOfLines(reminderTimeIn(booking))(booking);

export async function remindOfPickup(ctx: Context, booking: BookingRecord, at: Date): Promise<void> {
  const lines = dueBy(booking.lines, reminderTimeIn(booking), at);
  for (const line of lines) await saveLines(ctx, [line], { remindedOfPickupAt: line.pickupAt });

  const ahead = lines.filter(({ pickupAt }) => pickupAt > ctx.clock.now());
  const body = ahead
    .map(
      (line) =>
        `${line.deliveryLabel ? "Delivery" : "Pickup"} of ${line.title} is on ${describeWhen(line.pickupTime)}.`,
    )
    .join(" ");
  const title = ahead.every((line) => line.deliveryLabel) ? "Delivery soon" : "Pickup soon";
  if (body) await notify(ctx, noticeOf(booking, "renter", title, body), noticeOf(booking, "owner", title, body));
}
