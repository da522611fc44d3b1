import { z } from "zod";

import { personSchema } from "../accounts/index.ts";
import { idSchema, instantSchema, requiredText, typedText } from "../api/index.ts";
import { photoUrlSchema } from "../media/index.ts";
import { countOf } from "../text/index.ts";

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MESSAGE_PHOTOS = 6;

export const messageContentSchema = z
  .object({
    text: typedText("A message", MAX_MESSAGE_LENGTH).default(""),
    photoUrls: z
      .array(photoUrlSchema)
      .max(MAX_MESSAGE_PHOTOS, `A message holds at most ${MAX_MESSAGE_PHOTOS} photos.`)
      .overwrite((urls) => [...new Set(urls)])
      .default([]),
  })
  .refine(({ text, photoUrls }) => text !== "" || photoUrls.length > 0, {
    path: ["text"],
    error: "Write a message or add a photo.",
  });
export type MessageContent = z.output<typeof messageContentSchema>;

/** The fields of a `msg` frame to the server. However often one `clientId` is sent, it is stored once. */
export const outgoingMessageSchema = messageContentSchema.safeExtend({
  conversationId: idSchema,
  clientId: requiredText("clientId", 100).optional(),
});
export type OutgoingMessage = z.output<typeof outgoingMessageSchema>;

/** With neither text nor photos, it was erased along with its sender's account. */
export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  senderId: idSchema,
  clientId: z.string(),
  text: z.string(),
  photoUrls: z.array(z.string()),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

declare module "../realtime/index.ts" {
  interface ServerFrames {
    /** Goes to both sides. For the sender it is also the acknowledgement. */
    msg: Message;
  }
}

export const conversationSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  bookingId: idSchema.nullable(),
  /** The listing's. */
  title: z.string(),
  photo: z.string().nullable(),
  /** The one who isn't the viewer. */
  other: personSchema,
  lastMessage: messageSchema.nullable(),
  unread: z.int(),
  /** Why nothing more can be sent in it, if that is so. */
  closedBecause: z.string().nullish(),
  /** The newest message that the other person has read. */
  readByOtherUpTo: idSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** One line that stands for a message. */
export const summariseMessage = ({ text, photoUrls }: MessageContent): string =>
  text || (photoUrls.length > 0 ? countOf(photoUrls.length, "photo") : "Message removed");
