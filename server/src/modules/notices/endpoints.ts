import { noticeChoiceRoutes, noticeRoutes } from "@peer-rental/core/notices";

import { mapPage, pageById } from "../../db/paging.ts";
import { endpoint } from "../../http/endpoint.ts";
import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { readUser } from "../accounts/index.ts";
import { readBadges } from "./badges.ts";
import { readChoices, saveChoices } from "./choices.ts";

const updateUnread = (ctx: Context, userId: string) =>
  ctx.db.updateTable("notices").where("userId", "=", userId).where("read", "=", false);

async function mark(ctx: Context, userId: string, update: ReturnType<typeof updateUnread>) {
  const { numUpdatedRows } = await update.executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) announceChange(ctx, [userId], ["notices"]);
  return {};
}

export const noticeEndpoints = [
  endpoint(noticeRoutes.list, async (ctx, { user, query }) => {
    const page = await pageById(ctx.db.selectFrom("notices").selectAll().where("userId", "=", user.id), query);
    return mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }),
  endpoint(noticeChoiceRoutes.read, async (ctx, { user }) => readChoices(ctx, await readUser(ctx, user.id))),
  endpoint(noticeChoiceRoutes.change, async (ctx, { user, body }) => {
    await saveChoices(ctx, user.id, body);
    return readChoices(ctx, await readUser(ctx, user.id));
  }),
  endpoint(noticeRoutes.badges, (ctx, { user }) => readBadges(ctx, user.id)),
  endpoint(noticeRoutes.read, (ctx, { user, params }) =>
    mark(ctx, user.id, updateUnread(ctx, user.id).set({ read: true }).where("id", "=", params.id)),
  ),
  endpoint(noticeRoutes.readAll, (ctx, { user, body }) =>
    mark(ctx, user.id, updateUnread(ctx, user.id).set({ read: true }).where("id", "<=", body.upTo)),
  ),
  endpoint(noticeRoutes.seeTab, (ctx, { user, body }) =>
    mark(
      ctx,
      user.id,
      updateUnread(ctx, user.id).set({ seen: true }).where("tab", "=", body.tab).where("seen", "=", false),
    ),
  ),
];
