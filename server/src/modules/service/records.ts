import { conflict } from "@peer-rental/core/api";
import { earlier, startOfDay } from "@peer-rental/core/calendar";
import type { ServicePlan, ServiceRecord } from "@peer-rental/core/service";
import { toInterval } from "@peer-rental/core/time";

import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import {
  blockForService,
  chosenUnitId,
  freeFromService,
  lockOwnListing,
  nowAt,
  readUnits,
  reviseServiceBlock,
} from "../calendar/index.ts";
import type { ListingRow } from "../listings/index.ts";
import { readServiceRecord } from "./reads.ts";

/** Work on a listing's only item belongs to that unit, so that it doesn't take units that are added later. */
async function unitToService(ctx: Context, { id, quantity }: ListingRow, unitId?: string | null) {
  return unitId || quantity > 1 ? chosenUnitId(ctx, id, unitId) : ((await readUnits(ctx, [id]))(id)[0]?.id ?? null);
}

export const scheduleService = (
  ctx: Context,
  ownerId: string,
  listingId: string,
  { moveRentals, ...plan }: ServicePlan,
) =>
  inTransaction(ctx, async (ctx) => {
    const listing = await lockOwnListing(ctx, ownerId, listingId);
    const id = ctx.newId();
    const unitId = await unitToService(ctx, listing, plan.unitId);
    await blockForService(ctx, listing, { id, ...plan, unitId, moveRentals });
    await ctx.db
      .insertInto("serviceRecords")
      .values({ id, listingId, ownerId, ...plan, unitId })
      .execute();
    announceChange(ctx, [ownerId], ["service"]);
    return readServiceRecord(ctx, ownerId, id);
  });

/** Runs `work` on a record as it stands once its listing is locked. */
const withRecord = <T>(
  ctx: Context,
  ownerId: string,
  id: string,
  work: (ctx: Context, record: ServiceRecord, listing: ListingRow) => Promise<T>,
) =>
  inTransaction(ctx, async (ctx) => {
    const listing = await lockOwnListing(ctx, ownerId, (await readServiceRecord(ctx, ownerId, id)).listingId);
    announceChange(ctx, [ownerId], ["service"]);
    return work(ctx, await readServiceRecord(ctx, ownerId, id), listing);
  });

export const changeServiceRecord = (ctx: Context, ownerId: string, id: string, changes: Partial<ServicePlan>) =>
  withRecord(ctx, ownerId, id, async (ctx, record, listing) => {
    const { title, start, end, notes } = { ...record, ...changes };
    const unitId = changes.unitId === undefined ? record.unitId : await unitToService(ctx, listing, changes.unitId);
    const moved = start !== record.start || end !== record.end || unitId !== record.unitId;
    if (moved && record.doneAt) throw conflict("This service is done, so its dates can't change.");

    if (moved) await blockForService(ctx, listing, { id, title, start, end, unitId, moveRentals: changes.moveRentals });
    else await reviseServiceBlock(ctx, listing, id, { note: title });
    await ctx.db.updateTable("serviceRecords").set({ title, start, end, notes, unitId }).where("id", "=", id).execute();
    return readServiceRecord(ctx, ownerId, id);
  });

export const finishService = (ctx: Context, ownerId: string, id: string) =>
  withRecord(ctx, ownerId, id, async (ctx, record, listing) => {
    if (record.doneAt) return record;
    // Today is freed whole, so that an item mended this morning can go out by the day this afternoon.
    const { from, until } = toInterval(record);
    const ends = earlier(until, startOfDay(nowAt(ctx, listing)));
    if (from < ends) await reviseServiceBlock(ctx, listing, id, { ends, reach: ends });
    else await freeFromService(ctx, listing, id);

    await ctx.db.updateTable("serviceRecords").set({ doneAt: ctx.clock.now() }).where("id", "=", id).execute();
    return readServiceRecord(ctx, ownerId, id);
  });

export const removeServiceRecord = (ctx: Context, ownerId: string, id: string) =>
  withRecord(ctx, ownerId, id, async (ctx, _record, listing) => {
    await freeFromService(ctx, listing, id);
    await ctx.db.deleteFrom("serviceRecords").where("id", "=", id).execute();
  });
