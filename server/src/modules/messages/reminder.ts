import { appLink } from "@peer-rental/core/links";
import { countOf } from "@peer-rental/core/text";
import { MINUTE_MS } from "@peer-rental/core/time";

import { defineJob, schedule, unschedule } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { notify } from "../notices/index.ts";
import { showConversation } from "./views.ts";

const REMIND_AFTER_MS = 15 * MINUTE_MS;

/** One notice, and so one email or text, for a run of messages that nobody has looked at. It repeats none of their text. */
export const remindOfUnread = defineJob("remind-of-unread", (ctx, subject) =>
  inTransaction(ctx, async (ctx) => {
    const [userId = "", id = ""] = subject.split("/");
    const { unread, other, title } = await showConversation(ctx, userId, id);
    if (unread === 0) return;
    await notify(ctx, {
      userId,
      kind: "message",
      namedId: other.id,
      tab: "Messages",
      title: `${other.displayName} wrote to you`,
      body: `You have ${countOf(unread, "unread message")} about ${title}.`,
      link: appLink("Messages", "Conversation", { id }),
    });
    // Nothing else records that the notice went, so the job must end in the same transaction.
    await unschedule(ctx, remindOfUnread, subject);
  }),
);

export const scheduleReminder = (ctx: Context, userId: string, conversationId: string) =>
  schedule(ctx, {
    job: remindOfUnread,
    subject: `${userId}/${conversationId}`,
    at: after(ctx.clock.now(), REMIND_AFTER_MS),
  });
