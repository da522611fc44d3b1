import { z } from "zod";

import { identityCheckSchema, personSchema, userSchema } from "../accounts/index.ts";
import { defineRoute, doneSchema, idParams, idSchema, pageOf, pageQuery, typedLine } from "../api/index.ts";
import { adminActionSchema, flagSchema, reasonSchema } from "./flags.ts";

/** Reports by one user that support staff have not yet closed. */
export const MAX_OPEN_REPORTS = 20;

export const reasonBody = z.object({ reason: reasonSchema });

export const REPORT_SUBJECTS = ["listing", "user", "message", "review"] as const;

export const reportSchema = reasonBody.extend({
  subject: z.enum(REPORT_SUBJECTS, "Only a listing, a user, a message or a review can be reported."),
  id: idSchema,
});
export type UserReport = z.infer<typeof reportSchema>;

const accountRecordSchema = userSchema.extend({ standing: z.enum(["active", "suspended", "deleted"]) });
export type AccountRecord = z.infer<typeof accountRecordSchema>;

const waitingIdentitySchema = identityCheckSchema.extend({ user: personSchema });
export type WaitingIdentity = z.infer<typeof waitingIdentitySchema>;

const forStaff = { topic: "moderation", access: "admin" } as const;
const decision = { ...forStaff, method: "POST", params: idParams, body: reasonBody, response: doneSchema } as const;

export const MAX_ACCOUNT_SEARCH_LENGTH = 254;

export const moderationRoutes = {
  report: defineRoute({
    method: "POST",
    path: "/reports",
    topic: "moderation",
    summary: "Report a listing, a user, a message or a review to support staff",
    body: reportSchema,
    response: doneSchema,
  }),
  queues: defineRoute({
    ...forStaff,
    method: "GET",
    path: "/admin/queues",
    summary: "Count what waits in each queue",
    response: z.object({ identities: z.int(), flags: z.int(), claims: z.int() }),
  }),
  identities: defineRoute({
    ...forStaff,
    method: "GET",
    path: "/admin/identities",
    summary: "List the identity checks that wait, oldest first",
    query: pageQuery,
    response: pageOf(waitingIdentitySchema),
  }),
  approveIdentity: defineRoute({
    ...decision,
    path: "/admin/identities/:id/approve",
    summary: "Verify a user's identity, which lets them list",
    body: z.object({ reason: reasonSchema.default("The documents are valid and match the name.") }),
  }),
  refuseIdentity: defineRoute({
    ...decision,
    path: "/admin/identities/:id/refuse",
    summary: "Refuse identity documents. The user is told the reason",
  }),
  flags: defineRoute({
    ...forStaff,
    method: "GET",
    path: "/admin/flags",
    summary: "List open flags oldest first, or closed ones newest first",
    query: pageQuery.extend({ status: flagSchema.shape.status.default("open"), userId: idSchema.optional() }),
    response: pageOf(flagSchema),
  }),
  flag: defineRoute({
    ...forStaff,
    method: "GET",
    path: "/admin/flags/:id",
    summary: "Read a flag",
    params: idParams,
    response: flagSchema,
  }),
  closeFlag: defineRoute({
    ...decision,
    path: "/admin/flags/:id/close",
    summary: "Close a flag. A booking's dispute closes only when it is settled",
  }),
  accounts: defineRoute({
    ...forStaff,
    method: "GET",
    path: "/admin/users",
    summary: "Find users by name, email address, phone number or id",
    query: pageQuery.extend({ q: typedLine("The search", MAX_ACCOUNT_SEARCH_LENGTH).default("") }),
    response: pageOf(accountRecordSchema),
  }),
  account: defineRoute({
    ...forStaff,
    method: "GET",
    path: "/admin/users/:id",
    summary: "Read a user's account, with their latest identity check",
    params: idParams,
    response: accountRecordSchema.extend({ identity: identityCheckSchema.nullable() }),
  }),
  suspend: defineRoute({
    ...decision,
    path: "/admin/users/:id/suspend",
    summary: "Suspend an account, which signs it out and turns off its listings",
  }),
  reinstate: defineRoute({ ...decision, path: "/admin/users/:id/reinstate", summary: "Lift a suspension" }),
  auditLog: defineRoute({
    ...forStaff,
    method: "GET",
    path: "/admin/actions",
    summary: "List what admins did and why, newest first",
    query: pageQuery.extend({ userId: idSchema.optional() }),
    response: pageOf(adminActionSchema),
  }),
};
