import { accountRoutes, signInRoutes } from "@peer-rental/core/accounts";

import { endpoint } from "../../http/endpoint.ts";
import { clientAddress } from "../../http/rate-limits.ts";
import { deleteAccount } from "./deletion.ts";
import { latestIdentityCheck, submitIdentity } from "./identity.ts";
import { saveProfile } from "./profile.ts";
import { endSessions } from "./sessions.ts";
import { sendCode, signIn } from "./sign-in.ts";
import { readUser, toUser } from "./users.ts";

const done = () => ({});

export const accountEndpoints = [
  endpoint(signInRoutes.sendCode, (ctx, { body, request }) => sendCode(ctx, body.contact, clientAddress(request))),
  endpoint(signInRoutes.signIn, (ctx, { body }) => signIn(ctx, body.contact, body.code)),
  endpoint(signInRoutes.signOut, (ctx, { user }) => endSessions(ctx, user.id, user.sessionId).then(done)),
  endpoint(signInRoutes.signOutEverywhere, (ctx, { user }) => endSessions(ctx, user.id).then(done)),

  endpoint(accountRoutes.me, (ctx, { user }) => readUser(ctx, user.id).then(toUser)),
  endpoint(accountRoutes.saveProfile, (ctx, { user, body }) => saveProfile(ctx, user.id, body).then(toUser)),
  endpoint(accountRoutes.remove, (ctx, { user }) => deleteAccount(ctx, user.id).then(done)),
  endpoint(accountRoutes.identity, async (ctx, { user }) => ({ check: await latestIdentityCheck(ctx, user.id) })),
  endpoint(accountRoutes.submitIdentity, (ctx, { user, body }) => submitIdentity(ctx, user.id, body)),
  endpoint(accountRoutes.person, (ctx, { params }) => readUser(ctx, params.id).then(toUser)),
];
