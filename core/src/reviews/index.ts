import { z } from "zod";

import { personSchema } from "../accounts/index.ts";
import {
  defineRoute,
  doneSchema,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuery,
  typedText,
} from "../api/index.ts";
import { sideSchema } from "../bookings/index.ts";
import { reasonBody } from "../moderation/index.ts";

export const MAX_STARS = 5;
/** How long the other side has to write once there is a first review. Both are hidden until then. */
export const REVIEW_DAYS = 14;
const MAX_REVIEW_LENGTH = 1000;

const CHOOSE_STARS = `Choose from 1 to ${MAX_STARS} stars.`;

export const verdictSchema = z.object({
  stars: z.int(CHOOSE_STARS).min(1, CHOOSE_STARS).max(MAX_STARS, CHOOSE_STARS),
  text: typedText("A review", MAX_REVIEW_LENGTH).default(""),
});
export type Verdict = z.output<typeof verdictSchema>;

export const reviewSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  authorId: idSchema,
  author: personSchema,
  /** The author's side of the booking. */
  side: sideSchema,
  stars: z.int(),
  text: z.string(),
  /** Set while only its author can read it: it shows when the other side writes theirs, or at this time. */
  hiddenUntil: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

const topic = "reviews";
const list = { method: "GET", topic, params: idParams, query: pageQuery, response: pageOf(reviewSchema) } as const;

export const reviewRoutes = {
  write: defineRoute({
    method: "POST",
    path: "/bookings/:id/reviews",
    topic,
    summary: "Review the other side of a finished booking, once. It is hidden until they have written too",
    params: idParams,
    body: verdictSchema,
    response: reviewSchema,
  }),
  ofBooking: defineRoute({
    ...list,
    path: "/bookings/:id/reviews",
    summary: "List the reviews of one of your bookings",
  }),
  ofListing: defineRoute({
    ...list,
    path: "/listings/:id/reviews",
    summary: "List what renters said of a listing",
    access: "public",
  }),
  ofPerson: defineRoute({ ...list, path: "/users/:id/reviews", summary: "List what others said of a user" }),
  remove: defineRoute({
    method: "POST",
    path: "/admin/reviews/:id/remove",
    topic,
    summary: "Take a review out of every list and rating. Its author is told the reason",
    access: "admin",
    params: idParams,
    body: reasonBody,
    response: doneSchema,
  }),
};
