import type { IdentityDocuments } from "@peer-rental/core/accounts";
import type { Page, PageQuery } from "@peer-rental/core/api";
import { appLink } from "@peer-rental/core/links";
import type { WaitingIdentity } from "@peer-rental/core/moderation";

import { mapPage, pageById } from "../../db/paging.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { decideIdentity, personIn, storeIdentity, toIdentityCheck } from "../accounts/index.ts";
import { notify } from "../notices/index.ts";
import { type Ruling, recordAdminAction } from "./audit.ts";
import { tellStaff } from "./telling.ts";

const NEXT_STEPS = {
  owning: { tab: "MyListings", link: appLink("MyListings", "BecomeOwner"), body: "You can list equipment now." },
  renting: {
    tab: "Explore",
    link: appLink("Explore", "VerifyIdentity"),
    body: "You can now book with owners who ask for a checked ID.",
  },
} as const;

export const submitIdentity = (ctx: Context, userId: string, documents: IdentityDocuments) =>
  inTransaction(ctx, async (ctx) => {
    const check = await storeIdentity(ctx, userId, documents);
    await tellStaff(ctx, "identities");
    return check;
  });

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
    const { userId, purpose } = await decideIdentity(ctx, id, { status: "approved" });
    await recordAdminAction(ctx, { ...ruling, userId, action: "Verified an identity" });
    await notify(ctx, { ...NEXT_STEPS[purpose], userId, title: "Your identity is verified" });
  });

export const refuseIdentity = (ctx: Context, id: string, ruling: Ruling): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const { userId, purpose } = await decideIdentity(ctx, id, { status: "refused", reason: ruling.reason });
    await recordAdminAction(ctx, { ...ruling, userId, action: "Refused identity documents" });
    await notify(ctx, {
      ...NEXT_STEPS[purpose],
      userId,
      kind: "action",
      title: "Please send your ID again",
      body: ruling.reason,
    });
  });
