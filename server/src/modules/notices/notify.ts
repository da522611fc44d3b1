import type { Notice } from "@peer-rental/core/notices";

import { schedule } from "../../jobs/job.ts";
import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { mailAppointment } from "./mail.ts";

export type NewNotice = Pick<Notice, "tab" | "title" | "body" | "link"> & { userId: string };

/** Tells users of something that needs them. Call it in the transaction that causes it, with all its notices at once. */
export async function notify(ctx: Context, ...notices: NewNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const createdAt = ctx.clock.now();
  const rows = notices.map(({ userId, tab, title, body, link }) => ({
    id: ctx.newId(),
    userId,
    tab,
    title,
    body,
    link,
    createdAt,
  }));
  await ctx.db.insertInto("notices").values(rows).execute();
  if (ctx.providers.mail) await schedule(ctx, ...rows.map(mailAppointment));
  announceChange(
    ctx,
    notices.map((notice) => notice.userId),
    ["notices"],
  );
}
