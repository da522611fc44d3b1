import { blockingRoutes } from "@peer-rental/core/accounts";
import { moderationRoutes } from "@peer-rental/core/moderation";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { listBlocked, setBlocked } from "../accounts/index.ts";
import { blockPerson } from "./blocking.ts";
import { closeFlagAsStaff } from "./flag-closing.ts";
import { fileReport } from "./reports.ts";

const done = () => ({});

/** Blocking and reporting, which reach into most other modules. */
export const safetyModule: Module = {
  endpoints: [
    endpoint(blockingRoutes.block, (ctx, { user, params }) => blockPerson(ctx, user.id, params.id).then(done)),
    endpoint(blockingRoutes.unblock, (ctx, { user, params }) => setBlocked(ctx, user.id, params.id, false).then(done)),
    endpoint(blockingRoutes.list, (ctx, { user, query }) => listBlocked(ctx, user.id, query)),
    endpoint(moderationRoutes.report, (ctx, { user, body }) => fileReport(ctx, user.id, body).then(done)),
    endpoint(moderationRoutes.closeFlag, (ctx, { user, params, body }) =>
      closeFlagAsStaff(ctx, params.id, { adminId: user.id, ...body }).then(done),
    ),
  ],
};
