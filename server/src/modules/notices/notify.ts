import type { Notice, NoticeKind } from "@peer-rental/core/notices";

import { schedule } from "../../jobs/job.ts";
import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { workingChannels } from "../accounts/index.ts";
import { DELIVERY_JOBS } from "./delivery.ts";

export interface NewNotice extends Pick<Notice, "tab" | "title" | "body" | "link"> {
  userId: string;
  /** Left out, it is an update, which needs nothing of the user and is not texted unless they ask. */
  kind?: NoticeKind;
  /** Set where the text holds a person's name, so that it goes when they delete their account. */
  namedId?: string;
}

/** Tells users of something that needs them. Call it in the transaction that causes it, with all its notices at once. */
export async function notify(ctx: Context, ...notices: NewNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const createdAt = ctx.clock.now();
  const rows = notices.map(({ userId, tab, title, body, link, kind = "update", namedId = null }) => ({
    id: ctx.newId(),
    userId,
    tab,
    title,
    body,
    link,
    kind,
    namedId,
    createdAt,
  }));
  await ctx.db.insertInto("notices").values(rows).execute();
  for (const channel of workingChannels(ctx)) {
    await schedule(ctx, ...rows.map(({ userId, id }) => ({ job: DELIVERY_JOBS[channel], subject: `${userId}/${id}` })));
  }
  announceChange(
    ctx,
    notices.map((notice) => notice.userId),
    ["notices"],
  );
}
