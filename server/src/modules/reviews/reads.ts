import type { Selectable } from "kysely";

import { type Page, type PageQuery, notFound } from "@peer-rental/core/api";
import type { Review } from "@peer-rental/core/reviews";

import { mapPage, pageById } from "../../db/paging.ts";
import type { Tables } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { personIn } from "../accounts/index.ts";
import { readParties } from "../bookings/index.ts";

const selectReviews = (ctx: Context) =>
  ctx.db
    .selectFrom("reviews")
    .selectAll("reviews")
    .select(personIn("reviews.authorId").as("author"))
    .where("isRemoved", "=", false);

const selectPublished = (ctx: Context) => selectReviews(ctx).where("hiddenUntil", "is", null);

const toReview = (row: Selectable<Tables["reviews"]> & Pick<Review, "author">): Review => ({
  ...row,
  hiddenUntil: row.hiddenUntil?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});

export const showReview = async (ctx: Context, id: string): Promise<Review> =>
  toReview(await selectReviews(ctx).where("id", "=", id).executeTakeFirstOrThrow());

export async function reviewsOfBooking(
  ctx: Context,
  userId: string,
  id: string,
  query: PageQuery,
): Promise<Page<Review>> {
  const { renterId, ownerId } = await readParties(ctx, id);
  if (userId !== renterId && userId !== ownerId) throw notFound("booking");
  const readable = selectReviews(ctx)
    .where("bookingId", "=", id)
    .where((where) => where("hiddenUntil", "is", null).or("authorId", "=", userId));
  return mapPage(await pageById(readable, query), toReview);
}

export const reviewsOfPerson = async (ctx: Context, id: string, query: PageQuery): Promise<Page<Review>> =>
  mapPage(await pageById(selectPublished(ctx).where("subjectId", "=", id), query), toReview);

export async function reviewsOfListing(ctx: Context, id: string, query: PageQuery): Promise<Page<Review>> {
  const reviews = selectPublished(ctx)
    .innerJoin("listingReviews", "reviewId", "reviews.id")
    .where("listingId", "=", id);
  return mapPage(await pageById(reviews, query, { column: "reviewId" }), toReview);
}

export const readPublishedReview = (ctx: Context, id: string): Promise<Review> =>
  selectPublished(ctx)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("review"))
    .then(toReview);
