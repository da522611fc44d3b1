import type { Module } from "../../kernel/module.ts";
import { forgetOldCodes } from "./codes.ts";
import { eraseAccount } from "./deletion.ts";
import { accountEndpoints } from "./endpoints.ts";
import { avatarOnShow } from "./profile.ts";
import { forgetExpiredSessions } from "./sessions.ts";

export { homeZoneOf } from "./home-zone.ts";
export { ACCOUNT_CLOSED, assertMayDeal, findBlocks, listBlocked, setBlocked } from "./blocking.ts";
export { accountDeleted, accountSuspended, deletionBlockers } from "./hooks.ts";
export { decideIdentity, latestIdentityCheck, storeIdentity, toIdentityCheck } from "./identity.ts";
export { assertOwner } from "./ownership.ts";
export { searchUsers } from "./search.ts";
export { createAuthenticator, openSession } from "./sessions.ts";
export { workingChannels } from "./sign-in.ts";
export { reinstateAccount, setAdmin, suspendAccount } from "./standing.ts";
export type { UserRow } from "./tables.ts";
export { announceToStaff, createUser, personIn, readUser, toUser, updateUser } from "./users.ts";

export const accountsModule: Module = {
  endpoints: accountEndpoints,
  jobs: [forgetOldCodes, forgetExpiredSessions, eraseAccount],
  listeners: [avatarOnShow],
};
