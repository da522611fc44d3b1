import { z } from "zod";

import { personSchema } from "../accounts/index.ts";
import { defineRoute, idParams, idSchema, instantSchema, pageOf, pageQuery, typedText } from "../api/index.ts";
import { sideSchema } from "../bookings/index.ts";

export const MAX_STARS = 5;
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
    summary: "Review the other side of a finished booking, once",
    params: idParams,
    body: verdictSchema,
    response: reviewSchema,
  }),
  ofBooking: defineRoute({
    ...list,
    path: "/bookings/:id/reviews",
    summary: "List the reviews of one of your bookings",
  }),
  ofListing: defineRoute({ ...list, path: "/listings/:id/reviews", summary: "List what renters said of a listing" }),
  ofPerson: defineRoute({ ...list, path: "/users/:id/reviews", summary: "List what others said of a user" }),
};
