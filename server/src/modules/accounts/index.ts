import { accountRoutes } from "@peer-rental/core/accounts";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { readUser, toUser } from "./users.ts";

export { accountDeleted, accountSuspended, deletionBlockers } from "./hooks.ts";
export { authenticate, openSession } from "./sessions.ts";
export type { UserRow } from "./tables.ts";
export { createUser, personIn, readUser, updateUser } from "./users.ts";

export const accountsModule: Module = {
  endpoints: [endpoint(accountRoutes.me, async (ctx, { user }) => toUser(await readUser(ctx, user.id)))],
};
