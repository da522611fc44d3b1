import type { Module } from "../../kernel/module.ts";
import { accountDeleted } from "../accounts/index.ts";
import { reviewEndpoints } from "./endpoints.ts";
import { publishAtDeadline } from "./publishing.ts";

export { readPublishedReview } from "./reads.ts";

export const reviewsModule: Module = {
  endpoints: reviewEndpoints,
  jobs: [publishAtDeadline],
  listeners: [
    // The stars stay, since they are part of someone else's rating.
    accountDeleted.on(async ({ db }, { userId }) => {
      await db.updateTable("reviews").set({ text: "" }).where("authorId", "=", userId).execute();
    }),
  ],
};
