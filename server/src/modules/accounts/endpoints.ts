import { accountRoutes, signInRoutes } from "@peer-rental/core/accounts";
import { systemRoutes } from "@peer-rental/core/system";

import { endpoint } from "../../http/endpoint.ts";
import { clientAddress } from "../../http/rate-limits.ts";
import { hasBlocked } from "./blocking.ts";
import { readConsent, recordConsent } from "./consent.ts";
import { deleteAccount } from "./deletion.ts";
import { latestIdentityCheck } from "./identity.ts";
import { addContact, removeContact } from "./own-contacts.ts";
import { saveProfile } from "./profile.ts";
import { endSessions } from "./sessions.ts";
import { sendCode, signIn, signInChannels } from "./sign-in.ts";
import { readUser, toUser } from "./users.ts";

const done = () => ({});

export const accountEndpoints = [
  endpoint(systemRoutes.marketplace, (ctx) => ({
    name: ctx.settings.MARKETPLACE_NAME,
    supportContact: ctx.settings.SUPPORT_CONTACT ?? null,
    signInBy: signInChannels(ctx),
    isTestMode: ctx.providers.payments.isTestMode,
    hasEntryPage: ctx.providers.payments.openEntryPage !== undefined,
  })),
  endpoint(signInRoutes.sendCode, (ctx, { body, request }) => sendCode(ctx, body.contact, clientAddress(request))),
  endpoint(signInRoutes.signIn, (ctx, { body }) => signIn(ctx, body)),
  endpoint(signInRoutes.signOut, (ctx, { user }) => endSessions(ctx, user.id, user.sessionId).then(done)),
  endpoint(signInRoutes.signOutEverywhere, (ctx, { user }) => endSessions(ctx, user.id).then(done)),

  endpoint(accountRoutes.me, (ctx, { user }) => readUser(ctx, user.id).then(toUser)),
  endpoint(accountRoutes.saveProfile, (ctx, { user, body }) => saveProfile(ctx, user.id, body).then(toUser)),
  endpoint(accountRoutes.addContact, (ctx, { user, body }) =>
    addContact(ctx, user.id, body.contact, body.code).then(toUser),
  ),
  endpoint(accountRoutes.removeContact, (ctx, { user, params }) =>
    removeContact(ctx, user.id, params.channel).then(toUser),
  ),
  endpoint(accountRoutes.consent, (ctx, { user }) => readConsent(ctx, user.id)),
  endpoint(accountRoutes.giveConsent, (ctx, { user }) =>
    recordConsent(ctx, user.id).then(() => readConsent(ctx, user.id)),
  ),
  endpoint(accountRoutes.remove, (ctx, { user }) => deleteAccount(ctx, user.id).then(done)),
  endpoint(accountRoutes.identity, async (ctx, { user }) => ({ check: await latestIdentityCheck(ctx, user.id) })),
  endpoint(accountRoutes.person, async (ctx, { user, params }) => ({
    ...toUser(await readUser(ctx, params.id)),
    isBlocked: await hasBlocked(ctx, user.id, params.id),
  })),
];
