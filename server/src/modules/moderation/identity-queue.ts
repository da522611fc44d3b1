import type { Page, PageQuery } from "@peer-rental/core/api";
import { appLink } from "@peer-rental/core/links";
import type { WaitingIdentity } from "@peer-rental/core/moderation";

import { mapPage, pageById } from "../../db/paging.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { decideIdentity, personIn, toIdentityCheck } from "../accounts/index.ts";
import { notify } from "../notices/index.ts";
import { type Ruling, recordAdminAction } from "./audit.ts";

const OWNER_STEPS = { tab: "MyListings", link: appLink("MyListings", "BecomeOwner") } as const;

export async function listWaitingIdentities(ctx: Context, page: PageQuery): Promise<Page<WaitingIdentity>> {
  const waiting = ctx.db
    .selectFrom("identityChecks")
    .selectAll()
    .select(personIn("identityChecks.userId").as("user"))
    .where("status", "=", "pending");
  const rows = await pageById(waiting, page, { oldestFirst: true });
  return mapPage(rows, (row) => ({ ...toIdentityCheck(row), user: row.user }));
}

export const approveIdentity = (ctx: Context, id: string, ruling: Ruling): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const { userId } = await decideIdentity(ctx, id, { status: "approved" });
    await recordAdminAction(ctx, { ...ruling, userId, action: "Verified an identity" });
    await notify(ctx, {
      ...OWNER_STEPS,
      userId,
      title: "Your identity is verified",
      body: "You can list equipment now.",
    });
  });

export const refuseIdentity = (ctx: Context, id: string, ruling: Ruling): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const { userId } = await decideIdentity(ctx, id, { status: "refused", reason: ruling.reason });
    await recordAdminAction(ctx, { ...ruling, userId, action: "Refused identity documents" });
    await notify(ctx, { ...OWNER_STEPS, userId, title: "Please send your ID again", body: ruling.reason });
  });
