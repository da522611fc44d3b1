import type { Channel } from "@peer-rental/core/accounts";
import { WEB_APP_BASE } from "@peer-rental/core/links";
import type { Notice, NoticeKind } from "@peer-rental/core/notices";
import { DAY_MS } from "@peer-rental/core/time";

import type { Job } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import type { Mail } from "../../providers/mail/index.ts";
import { readUser } from "../accounts/index.ts";
import { contactOn, readChoices } from "./choices.ts";
import { unsubscribePath } from "./unsubscribing.ts";

/** A notice that can't be sent is tried again for this long. It stays in the inbox either way. */
export const GIVE_UP_AFTER_MS = 3 * DAY_MS;
/** A gateway bills for each part of a long message, and the link leads to the rest. */
const MOST_SMS_CHARACTERS = 200;

type Send = (
  ctx: Context,
  to: string,
  notice: Pick<Notice, "title" | "body" | "link"> & Pick<Mail, "attachments"> & { userId: string },
) => Promise<void>;

const addressOf = ({ settings }: Context, path: string) =>
  new URL(path, settings.PUBLIC_URL ?? settings.listeningAt).href;

export const sendMail: Send = async (ctx, to, { userId, title, body, link, attachments }) => {
  const unsubscribeUrl = addressOf(ctx, await unsubscribePath(ctx, userId));
  const footer = `${ctx.settings.MARKETPLACE_NAME}. To stop these emails: ${unsubscribeUrl}`;
  const text = `${body}\n\n${addressOf(ctx, WEB_APP_BASE + link)}\n\n-- \n${footer}\n`;
  await ctx.providers.mail?.send({ to, subject: title, text, attachments, unsubscribeUrl });
};

const sendSms: Send = async (ctx, to, { title, body, link }) => {
  const whole = [...`${title}. ${body}`];
  const words = whole.slice(0, MOST_SMS_CHARACTERS).join("") + (whole.length > MOST_SMS_CHARACTERS ? "..." : "");
  await ctx.providers.sms?.send({
    to,
    text: `${ctx.settings.MARKETPLACE_NAME}: ${words} ${addressOf(ctx, WEB_APP_BASE + link)}`,
  });
};

/** Where a user gets notices of this kind on a channel, if they want them there. */
export async function wantedAt(ctx: Context, userId: string, channel: Channel, kind: NoticeKind) {
  const user = await readUser(ctx, userId);
  const to = contactOn(ctx, user, channel);
  return to && (await readChoices(ctx, user))[channel]?.[kind] ? to : undefined;
}

/** The user's contact and choices are read when the job runs, so a retry follows any change to them. */
const deliveryJob = (kind: string, channel: Channel, send: Send): Job => ({
  kind,
  isSlow: true,
  async run(ctx, subject) {
    const [userId = "", id = ""] = subject.split("/");
    const notice = await ctx.db
      .selectFrom("notices")
      .selectAll()
      .where("userId", "=", userId)
      .where("id", "=", id)
      .where("createdAt", ">", after(ctx.clock.now(), -GIVE_UP_AFTER_MS))
      .executeTakeFirst();
    if (!notice) return;
    const to = await wantedAt(ctx, userId, channel, notice.kind);
    if (to) await send(ctx, to, notice);
  },
});

/** One job for each channel, so that a failure of one doesn't repeat the other. */
export const DELIVERY_JOBS: Record<Channel, Job> = {
  email: deliveryJob("mail-notice", "email", sendMail),
  sms: deliveryJob("text-notice", "sms", sendSms),
};
