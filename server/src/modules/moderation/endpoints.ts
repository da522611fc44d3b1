import { accountRoutes } from "@peer-rental/core/accounts";
import { moderationRoutes as routes } from "@peer-rental/core/moderation";

import { mapPage } from "../../db/paging.ts";
import { endpoint } from "../../http/endpoint.ts";
import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { latestIdentityCheck, readUser, searchUsers } from "../accounts/index.ts";
import { type Ruling, listAdminActions } from "./audit.ts";
import { listFlags, readFlag } from "./flag-queue.ts";
import { approveIdentity, listWaitingIdentities, refuseIdentity, submitIdentity } from "./identity-queue.ts";
import { toAccountRecord } from "./overview.ts";
import { reinstate, suspend } from "./suspensions.ts";

const ruleWith =
  (act: (ctx: Context, id: string, ruling: Ruling) => Promise<void>) =>
  async (ctx: Context, { user, params, body }: { user: Actor; params: { id: string }; body: { reason: string } }) => {
    await act(ctx, params.id, { adminId: user.id, reason: body.reason });
    return {};
  };

export const moderationEndpoints = [
  endpoint(routes.auditLog, (ctx, { query }) => listAdminActions(ctx, query)),

  endpoint(accountRoutes.submitIdentity, (ctx, { user, body }) => submitIdentity(ctx, user.id, body)),
  endpoint(routes.identities, (ctx, { query }) => listWaitingIdentities(ctx, query)),
  endpoint(routes.approveIdentity, ruleWith(approveIdentity)),
  endpoint(routes.refuseIdentity, ruleWith(refuseIdentity)),

  endpoint(routes.flags, (ctx, { query }) => listFlags(ctx, query)),
  endpoint(routes.flag, (ctx, { params }) => readFlag(ctx, params.id)),

  endpoint(routes.accounts, async (ctx, { query }) => mapPage(await searchUsers(ctx, query.q, query), toAccountRecord)),
  endpoint(routes.account, async (ctx, { params }) => ({
    ...toAccountRecord(await readUser(ctx, params.id)),
    identity: await latestIdentityCheck(ctx, params.id),
  })),
  endpoint(routes.suspend, ruleWith(suspend)),
  endpoint(routes.reinstate, ruleWith(reinstate)),
];
