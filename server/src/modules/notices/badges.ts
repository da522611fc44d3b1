import type { TabName } from "@peer-rental/core/links";
import { type Badges, MAX_BADGE_COUNT, type TabCounts } from "@peer-rental/core/notices";

import type { Context } from "../../kernel/context.ts";
import { defineHook } from "../../kernel/hooks.ts";

/** Asks how many things are waiting for the user to act, by tab. Those stay on the badge until they are dealt with. */
export const waitingCounts = defineHook<{ userId: string }, TabCounts>();

function addUp(counts: TabCounts[]): TabCounts {
  const totals: TabCounts = {};
  for (const [tab, count] of counts.flatMap((part) => Object.entries(part) as [TabName, number][])) {
    totals[tab] = (totals[tab] ?? 0) + count;
  }
  return totals;
}

export async function readBadges(ctx: Context, userId: string): Promise<Badges> {
  const unread = await ctx.db
    .selectFrom("notices")
    .select(["tab", "seen"])
    .where("userId", "=", userId)
    .where("read", "=", false)
    .orderBy("id", "desc")
    .limit(MAX_BADGE_COUNT)
    .execute();
  const unseen = addUp(unread.filter(({ seen }) => !seen).map(({ tab }) => ({ [tab]: 1 })));
  const waiting = addUp(await waitingCounts.run(ctx, { userId }));

  // What is waiting has usually sent a notice too, so a sum would count it twice.
  const tabs: TabCounts = {};
  for (const tab of Object.keys({ ...unseen, ...waiting }) as TabName[]) {
    const count = Math.max(unseen[tab] ?? 0, waiting[tab] ?? 0);
    if (count > 0) tabs[tab] = Math.min(count, MAX_BADGE_COUNT);
  }
  return { inbox: unread.length, tabs, unseenTabs: Object.keys(unseen) as TabName[] };
}
