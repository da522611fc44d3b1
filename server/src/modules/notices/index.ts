import type { Module } from "../../kernel/module.ts";
import { announceChange } from "../../realtime/publish.ts";
import { accountDeleted } from "../accounts/index.ts";
import { DELIVERY_JOBS } from "./delivery.ts";
import { noticeEndpoints } from "./endpoints.ts";
import { unsubscribeEndpoints } from "./unsubscribing.ts";

export { waitingCounts } from "./badges.ts";
export { GIVE_UP_AFTER_MS, sendMail, wantedAt } from "./delivery.ts";
export { type NewNotice, notify } from "./notify.ts";

export const noticesModule: Module = {
  endpoints: [...noticeEndpoints, ...unsubscribeEndpoints],
  jobs: Object.values(DELIVERY_JOBS),
  listeners: [
    accountDeleted.on(async (ctx, { userId }) => {
      await ctx.db.deleteFrom("notices").where("userId", "=", userId).execute();
      await ctx.db.deleteFrom("noticeChoices").where("userId", "=", userId).execute();
      const naming = await ctx.db.deleteFrom("notices").where("namedId", "=", userId).returning("userId").execute();
      announceChange(
        ctx,
        naming.map((notice) => notice.userId),
        ["notices"],
      );
    }),
  ],
};
