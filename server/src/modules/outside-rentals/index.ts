import { outsideRentalRoutes as routes } from "@peer-rental/core/outside-rentals";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { accountDeleted } from "../accounts/index.ts";
import { previewOutsideDates } from "../calendar/index.ts";
import { readOwnListing } from "../listings/index.ts";
import { listOutsideRentals, readOutsideRental } from "./reads.ts";
import {
  changeOutsideRental,
  handOverOutsideRental,
  recordOutsideRental,
  removeOutsideRental,
  returnOutsideRental,
} from "./rentals.ts";

export { hasOutsideRentalAhead, sumOutsideRentals } from "./reads.ts";

export const outsideRentalsModule: Module = {
  endpoints: [
    endpoint(routes.record, (ctx, { user, params, body }) => recordOutsideRental(ctx, user.id, params.id, body)),
    endpoint(routes.preview, async (ctx, { user, params, query: { rentalId, ...wanted } }) => {
      const listing = await readOwnListing(ctx, user.id, params.id);
      const id = rentalId ? (await readOutsideRental(ctx, user.id, rentalId)).id : ctx.newId();
      return { declined: await previewOutsideDates(ctx, listing, { ...wanted, id, name: "" }) };
    }),
    endpoint(routes.list, (ctx, { user, query }) => listOutsideRentals(ctx, user.id, query)),
    endpoint(routes.read, (ctx, { user, params }) => readOutsideRental(ctx, user.id, params.id)),
    endpoint(routes.change, (ctx, { user, params, body }) => changeOutsideRental(ctx, user.id, params.id, body)),
    endpoint(routes.handover, (ctx, { user, params }) => handOverOutsideRental(ctx, user.id, params.id)),
    endpoint(routes.return, (ctx, { user, params }) => returnOutsideRental(ctx, user.id, params.id)),
    endpoint(routes.remove, async (ctx, { user, params }) => {
      await removeOutsideRental(ctx, user.id, params.id);
      return {};
    }),
  ],
  listeners: [
    accountDeleted.on(async (ctx, { userId }) => {
      await ctx.db.deleteFrom("outsideRentals").where("ownerId", "=", userId).execute();
    }),
  ],
};
