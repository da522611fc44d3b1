import type { Module } from "../../kernel/module.ts";
import { accountDeleted } from "../accounts/index.ts";
import { reviewEndpoints } from "./endpoints.ts";

export const reviewsModule: Module = {
  endpoints: reviewEndpoints,
  listeners: [
    // The stars stay, since they are part of someone else's rating.
    accountDeleted.on(async ({ db }, { userId }) => {
      await db
        .updateTable("reviews")
        .set({ text: "" })
        .where((where) => where("authorId", "=", userId).or("subjectId", "=", userId))
        .execute();
    }),
  ],
};
