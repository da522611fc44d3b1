import { reviewRoutes } from "@peer-rental/core/reviews";

import { endpoint } from "../../http/endpoint.ts";
import { reviewsOfBooking, reviewsOfListing, reviewsOfPerson, showReview } from "./reads.ts";
import { removeReview } from "./removal.ts";
import { writeReview } from "./writing.ts";

export const reviewEndpoints = [
  endpoint(reviewRoutes.write, async (ctx, { user, params, body }) =>
    showReview(ctx, await writeReview(ctx, user.id, params.id, body)),
  ),
  endpoint(reviewRoutes.ofBooking, (ctx, { user, params, query }) => reviewsOfBooking(ctx, user.id, params.id, query)),
  endpoint(reviewRoutes.ofListing, (ctx, { params, query }) => reviewsOfListing(ctx, params.id, query)),
  endpoint(reviewRoutes.ofPerson, (ctx, { params, query }) => reviewsOfPerson(ctx, params.id, query)),
  endpoint(reviewRoutes.remove, (ctx, { user, params, body }) =>
    removeReview(ctx, params.id, { adminId: user.id, ...body }).then(() => ({})),
  ),
];
