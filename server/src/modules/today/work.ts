import type { Handover } from "@peer-rental/core/calendar";
import { type LocalDate, dateOf, overlaps, toInterval } from "@peer-rental/core/time";
import type { DaysWork, RentalTask, ServiceTask } from "@peer-rental/core/today";

import { anyId } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { lookupBy } from "../../kernel/rows.ts";
import { nowAt, readHandovers } from "../calendar/index.ts";
import { readServiceUpTo } from "../service/index.ts";

async function readRentalTasks(ctx: Context, handovers: Handover[]): Promise<RentalTask[]> {
  const ids = anyId(handovers.map(({ lineId }) => lineId));
  const [lines, outside] = await Promise.all([
    ctx.db
      .selectFrom("bookingLines")
      .select(["id", "status", "deliveryLabel", "deliveryAddress"])
      .where("id", "=", ids)
      .execute(),
    ctx.db.selectFrom("outsideRentals").select(["id", "phone", "handedOverAt"]).where("id", "=", ids).execute(),
  ]);
  const [linesOf, outsideOf] = [lookupBy("id", lines), lookupBy("id", outside)];

  return handovers.flatMap((handover): RentalTask | [] => {
    const [[line], [rental]] = [linesOf(handover.lineId), outsideOf(handover.lineId)];
    if (line?.status === "lost" && handover.kind === "return") return [];
    const isReported = line?.status === "reported" && handover.kind === "return";
    return {
      ...handover,
      kind: handover.kind === "pickup" && line?.deliveryLabel ? "delivery" : handover.kind,
      state: isReported ? "waiting" : handover.state,
      isOut: line ? line.status !== "waiting" : Boolean(rental?.handedOverAt),
      isReported,
      address: line?.deliveryAddress ?? null,
      phone: rental?.phone || null,
    };
  });
}

async function readServiceTasks(ctx: Context, ownerId: string, date: LocalDate, isToday: boolean) {
  const day = toInterval({ start: date, end: date });
  return (await readServiceUpTo(ctx, ownerId, date))
    .filter((record) => overlaps(toInterval(record), day) || (isToday && record.status === "overdue"))
    .map((record): ServiceTask => ({
      kind: "service",
      serviceId: record.id,
      work: record.title,
      listingId: record.listingId,
      title: record.listingTitle,
      unitName: record.unitName ?? undefined,
      at: record.start,
      state: record.status === "done" || record.status === "overdue" ? record.status : "waiting",
    }));
}

export async function readDaysWork(ctx: Context, ownerId: string, asked?: LocalDate): Promise<DaysWork> {
  const listings = await ctx.db
    .selectFrom("listings")
    .select(["id", "title", "timeZone", "quantity"])
    .where("ownerId", "=", ownerId)
    .orderBy("id")
    .execute();
  const today = dateOf(nowAt(ctx, listings[0] ?? { timeZone: "UTC" }));
  const date = asked ?? today;

  const handovers = await readHandovers(ctx, listings, date === today ? undefined : date);
  const items = [
    ...(await readRentalTasks(ctx, handovers)),
    ...(await readServiceTasks(ctx, ownerId, date, date === today)),
  ].sort((a, b) => Number(b.state === "overdue") - Number(a.state === "overdue") || a.at.localeCompare(b.at));
  return { date, today, items, nextCursor: null };
}
