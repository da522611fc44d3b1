import type { Module } from "../../kernel/module.ts";
import { accountDeleted } from "../accounts/index.ts";
import { noticeEndpoints } from "./endpoints.ts";
import { mailNotice } from "./mail.ts";

export { waitingCounts } from "./badges.ts";
export { type NewNotice, notify } from "./notify.ts";

export const noticesModule: Module = {
  endpoints: noticeEndpoints,
  jobs: [mailNotice],
  listeners: [
    accountDeleted.on(async (ctx, { userId }) => {
      await ctx.db.deleteFrom("notices").where("userId", "=", userId).execute();
    }),
  ],
};
