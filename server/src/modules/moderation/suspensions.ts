import { conflict } from "@peer-rental/core/api";
import { appLink } from "@peer-rental/core/links";

import { type Context, inTransaction } from "../../kernel/context.ts";
import { reinstateAccount, suspendAccount } from "../accounts/index.ts";
import { notify } from "../notices/index.ts";
import { type Ruling, recordAdminAction } from "./audit.ts";

const ACCOUNT = { tab: "Explore", link: appLink("Explore", "Account") } as const;

/** The reason stays with support staff: it may name whoever made the report. */
export const suspend = (ctx: Context, userId: string, ruling: Ruling): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    if (userId === ruling.adminId) throw conflict("You can't suspend your own account.");
    await suspendAccount(ctx, userId);
    await recordAdminAction(ctx, { ...ruling, userId, action: "Suspended an account" });
    await notify(ctx, {
      ...ACCOUNT,
      userId,
      kind: "action",
      title: "Your account was suspended",
      body: "You can't sign in for now. Support staff will settle any booking that is under way.",
    });
  });

export const reinstate = (ctx: Context, userId: string, ruling: Ruling): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    await reinstateAccount(ctx, userId);
    await recordAdminAction(ctx, { ...ruling, userId, action: "Reinstated an account" });
    await notify(ctx, {
      ...ACCOUNT,
      userId,
      title: "Your account is open again",
      body: "You can sign in. If you have listings, turn them back on in My Listings.",
    });
  });
