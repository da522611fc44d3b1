import type { Module } from "../../kernel/module.ts";
import { accountDeleted } from "../accounts/index.ts";
import { projectEndpoints } from "./endpoints.ts";

export { type OwnerGroup, groupByOwner, plainWish } from "./bills.ts";
export type { ItemRow } from "./tables.ts";
export { addQuotedItems, readProjectItems, removeItems } from "./items.ts";
export { isInstant, orderTermsOf } from "./order-terms.ts";
export { type PricedItem, priceItems } from "./problems.ts";
export { lockProject, readProject, renameProject } from "./projects.ts";
export { totalsFor } from "./views.ts";

export const projectsModule: Module = {
  endpoints: projectEndpoints,
  listeners: [
    accountDeleted.on(async ({ db }, { userId }) => {
      await db.deleteFrom("projects").where("renterId", "=", userId).execute();
    }),
  ],
};
