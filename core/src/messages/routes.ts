import { z } from "zod";

import { defineRoute, doneSchema, idParams, idSchema, pageOf, pageQuery } from "../api/index.ts";
import { conversationSchema, messageSchema } from "./message.ts";

const conversationSubjectSchema = z
  .object({
    listingId: idSchema.optional(),
    bookingId: idSchema.optional(),
    saleId: idSchema.optional(),
    quoteId: idSchema.optional(),
  })
  .refine(({ listingId, bookingId, saleId, quoteId }) => listingId ?? bookingId ?? saleId ?? quoteId, {
    path: ["listingId"],
    error: "Name a listing, a booking, a sale or a quote to talk about.",
  });
export type ConversationSubject = z.infer<typeof conversationSubjectSchema>;

const topic = "messages";

export const messageRoutes = {
  start: defineRoute({
    method: "POST",
    path: "/conversations",
    topic,
    summary: "Find or start your conversation about a listing or a booking. Messages are sent over /socket",
    body: conversationSubjectSchema,
    response: conversationSchema,
  }),
  list: defineRoute({
    method: "GET",
    path: "/conversations",
    topic,
    summary: "List your conversations, the latest to be written in first",
    query: pageQuery,
    response: pageOf(conversationSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/conversations/:id",
    topic,
    summary: "Get a conversation",
    params: idParams,
    response: conversationSchema,
  }),
  history: defineRoute({
    method: "GET",
    path: "/conversations/:id/messages",
    topic,
    summary: "List a conversation's messages, newest first",
    params: idParams,
    query: pageQuery,
    response: pageOf(messageSchema),
  }),
  read: defineRoute({
    method: "POST",
    path: "/conversations/:id/read",
    topic,
    summary: "Mark the messages up to and including one as read",
    params: idParams,
    body: z.object({ upTo: idSchema }),
    response: doneSchema,
  }),
};
