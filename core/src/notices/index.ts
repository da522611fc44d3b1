import { z } from "zod";

import { defineRoute, doneSchema, idParams, idSchema, instantSchema, pageOf, pageQuery } from "../api/index.ts";
import { TAB_PATHS, type TabName } from "../links/index.ts";

export * from "./choices.ts";

const tabSchema = z.enum(Object.keys(TAB_PATHS) as TabName[], "Name one of the five tabs.");

/** Counting stops here, so that a badge costs the same however much is waiting. */
export const MAX_BADGE_COUNT = 99;

export const noticeSchema = z.object({
  id: idSchema,
  tab: tabSchema,
  title: z.string(),
  body: z.string(),
  /** A path inside the app, made by `appLink`. */
  link: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

const tabCountsSchema = z.partialRecord(tabSchema, z.int());
export type TabCounts = z.infer<typeof tabCountsSchema>;

export const badgesSchema = z.object({
  /** Unread notices. */
  inbox: z.int(),
  tabs: tabCountsSchema,
  /** Tabs with notices that arrived since the tab was last opened. */
  unseenTabs: z.array(tabSchema),
});
export type Badges = z.infer<typeof badgesSchema>;

const topic = "notices";

export const noticeRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/notices",
    topic,
    summary: "List your notices, newest first",
    query: pageQuery,
    response: pageOf(noticeSchema),
  }),
  badges: defineRoute({
    method: "GET",
    path: "/me/badges",
    topic,
    summary: "Count what is waiting for you in the inbox and under each tab",
    response: badgesSchema,
  }),
  read: defineRoute({
    method: "POST",
    path: "/notices/:id/read",
    topic,
    summary: "Mark a notice as read",
    params: idParams,
    response: doneSchema,
  }),
  readAll: defineRoute({
    method: "POST",
    path: "/notices/read",
    topic,
    summary: "Mark every notice up to and including one as read",
    body: z.object({ upTo: idSchema }),
    response: doneSchema,
  }),
  seeTab: defineRoute({
    method: "POST",
    path: "/notices/seen",
    topic,
    summary: "Take a tab's notices off its badge, leaving them unread in the inbox",
    body: z.object({ tab: tabSchema }),
    response: doneSchema,
  }),
};
