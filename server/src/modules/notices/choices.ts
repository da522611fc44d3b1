import { CHANNELS, type Channel, channelOf, contactsOf } from "@peer-rental/core/accounts";
import { type ChangedChoices, NOTICE_KINDS, type NoticeChoices, type NoticeKind } from "@peer-rental/core/notices";

import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { type UserRow, workingChannels } from "../accounts/index.ts";

/** The user's contact on a channel, if they have one and the operator has set the channel up. */
export const contactOn = (ctx: Context, user: UserRow, channel: Channel): string | undefined =>
  workingChannels(ctx).includes(channel) ? contactsOf(user).find((held) => channelOf(held) === channel) : undefined;

/** By default everything goes by email. Someone who can't get email is texted about whatever needs them. */
export async function readChoices(ctx: Context, user: UserRow): Promise<NoticeChoices> {
  const chosen = await ctx.db.selectFrom("noticeChoices").selectAll().where("userId", "=", user.id).execute();
  const isOn = (channel: Channel, kind: NoticeKind) =>
    chosen.find((choice) => choice.channel === channel && choice.kind === kind)?.isOn ??
    (channel === "email" || (kind !== "update" && !contactOn(ctx, user, "email")));
  const kindsOn = (channel: Channel) =>
    contactOn(ctx, user, channel)
      ? (Object.fromEntries(NOTICE_KINDS.map((kind) => [kind, isOn(channel, kind)])) as Record<NoticeKind, boolean>)
      : null;
  return { email: kindsOn("email"), sms: kindsOn("sms") };
}

export async function saveChoices(ctx: Context, userId: string, changes: ChangedChoices): Promise<void> {
  const rows = CHANNELS.flatMap((channel) =>
    NOTICE_KINDS.flatMap((kind) => {
      const isOn = changes[channel]?.[kind];
      return isOn === undefined ? [] : [{ userId, channel, kind, isOn }];
    }),
  );
  if (rows.length === 0) return;
  await ctx.db
    .insertInto("noticeChoices")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["userId", "channel", "kind"]).doUpdateSet(({ ref }) => ({ isOn: ref("excluded.isOn") })),
    )
    .execute();
  announceChange(ctx, [userId], ["notices"]);
}
