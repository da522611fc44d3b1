import type { Module } from "../../kernel/module.ts";
import { accountDeleted } from "../accounts/index.ts";
import { serviceEndpoints } from "./endpoints.ts";

export { listServiceRecords } from "./reads.ts";

export const serviceModule: Module = {
  endpoints: serviceEndpoints,
  listeners: [
    accountDeleted.on(async (ctx, { userId }) => {
      await ctx.db.deleteFrom("serviceRecords").where("ownerId", "=", userId).execute();
    }),
  ],
};
