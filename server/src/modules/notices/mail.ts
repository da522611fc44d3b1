import { WEB_APP_BASE } from "@peer-rental/core/links";
import { DAY_MS } from "@peer-rental/core/time";

import type { Appointment, Job } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";

/** Mail that can't be sent is tried again for this long. The notice stays in the inbox either way. */
const GIVE_UP_AFTER_MS = 3 * DAY_MS;

async function sendMail(ctx: Context, subject: string): Promise<void> {
  const [userId = "", id = ""] = subject.split("/");
  const notice = await ctx.db
    .selectFrom("notices")
    .innerJoin("users", "users.id", "notices.userId")
    .select(["title", "body", "link", "contact"])
    .where("userId", "=", userId)
    .where("notices.id", "=", id)
    .where("notices.createdAt", ">", after(ctx.clock.now(), -GIVE_UP_AFTER_MS))
    .executeTakeFirst();
  if (!notice?.contact?.includes("@")) return;

  const { PUBLIC_URL } = ctx.settings;
  const wayIn = PUBLIC_URL ? new URL(WEB_APP_BASE + notice.link, PUBLIC_URL).href : "Open the app to see more.";
  await ctx.providers.mail?.send({ to: notice.contact, subject: notice.title, text: `${notice.body}\n\n${wayIn}\n` });
}

export const mailNotice: Job = { kind: "mail-notice", isSlow: true, run: sendMail };

export const mailAppointment = ({ userId, id }: { userId: string; id: string }): Appointment => ({
  job: mailNotice,
  subject: `${userId}/${id}`,
});
