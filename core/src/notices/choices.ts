import { z } from "zod";

import { defineRoute } from "../api/index.ts";

export const NOTICE_KINDS = ["action", "reminder", "message", "update"] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const kindSchema = z.enum(NOTICE_KINDS);
const kindsSchema = z.record(kindSchema, z.boolean());
const changedKindsSchema = z.partialRecord(kindSchema, z.boolean("Use true or false."));

/** Which kinds of notice are sent each way. A channel is null where the user can't be reached by it. */
const noticeChoicesSchema = z.object({ email: kindsSchema.nullable(), sms: kindsSchema.nullable() });
export type NoticeChoices = z.infer<typeof noticeChoicesSchema>;

const changedChoicesSchema = z.object({ email: changedKindsSchema.optional(), sms: changedKindsSchema.optional() });
export type ChangedChoices = z.infer<typeof changedChoicesSchema>;

const choices = { path: "/me/notice-choices", topic: "notices", response: noticeChoicesSchema } as const;
const unsubscribing = {
  path: "/unsubscribe/:id/:signature",
  topic: "notices",
  access: "public",
  params: z.object({ id: z.string(), signature: z.string() }),
  produces: "text/html; charset=utf-8",
  response: z.unknown(),
} as const;

export const noticeChoiceRoutes = {
  read: defineRoute({
    ...choices,
    method: "GET",
    summary: "Read which notices reach you by email and by text message",
  }),
  change: defineRoute({
    ...choices,
    method: "PATCH",
    summary: "Choose which notices reach you by email and by text message",
    body: changedChoicesSchema,
  }),
  unsubscribePage: defineRoute({
    ...unsubscribing,
    method: "GET",
    summary: "A page that offers to stop notices by email",
  }),
  unsubscribe: defineRoute({
    ...unsubscribing,
    method: "POST",
    summary: "Stop notices by email, with one click as RFC 8058 describes",
    consumes: "application/x-www-form-urlencoded",
  }),
};
