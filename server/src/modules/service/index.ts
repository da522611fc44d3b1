import type { Module } from "../../kernel/module.ts";
import { accountDeleted } from "../accounts/index.ts";
import { listingChanged } from "../listings/index.ts";
import { serviceEndpoints } from "./endpoints.ts";

export { listServiceRecords, readServiceUpTo } from "./reads.ts";

export const serviceModule: Module = {
  endpoints: serviceEndpoints,
  listeners: [
    // A removed unit keeps its history, and loses the work that was still to do.
    listingChanged.on(async ({ db }, { before, after }) => {
      if (!before || after.quantity >= before.quantity) return;
      const removed = db.selectFrom("units").select("id").where("listingId", "=", after.id).where("removed", "=", true);
      await db
        .deleteFrom("serviceRecords")
        .where("listingId", "=", after.id)
        .where("unitId", "in", removed)
        .where("doneAt", "is", null)
        .execute();
    }),
    accountDeleted.on(async (ctx, { userId }) => {
      await ctx.db.deleteFrom("serviceRecords").where("ownerId", "=", userId).execute();
    }),
  ],
};
