import { z } from "zod";

import { defineRoute, idParams, idSchema } from "../api/index.ts";
import { MAX_AMOUNT } from "../money/index.ts";
import { timedSpanFields } from "../time/index.ts";
import { changeEffectSchema, changeSchema } from "./changes.ts";
import { lineIdsSchema } from "./routes.ts";

/** Whatever is left out stays as it is. A `pickupTime` or `returnTime` of null is the day's usual one. */
const changeWishSchema = z.object({
  /** Needed where the booking has several items. `lineIds` moves several of them to the same dates. */
  lineId: idSchema.optional(),
  lineIds: lineIdsSchema,
  ...z.object(timedSpanFields).partial().shape,
  /** From the owner: another of their items to take this one's place. */
  listingId: idSchema.optional(),
});
export type ChangeWish = z.output<typeof changeWishSchema>;

const paying = {
  /** The `amount` that was shown. The server refuses if it has changed. */
  expectedAmount: z
    .int("The expected amount must be a whole number of cents.")
    .min(-MAX_AMOUNT * 1000)
    .optional(),
  /** From the renter. Left out, the method that paid for the booking. */
  paymentMethodId: idSchema.optional(),
};

const onChange = {
  method: "POST",
  topic: "bookings",
  movesMoney: true,
  params: idParams,
  response: changeSchema,
} as const;

export const changeRoutes = {
  preview: defineRoute({
    method: "POST",
    path: "/bookings/:id/changes/preview",
    topic: "bookings",
    summary: "What a change would cost or refund, and its effect on free cancellation. It changes nothing",
    params: idParams,
    body: changeWishSchema,
    response: changeEffectSchema.extend({
      /** For the owner: how many requests and changes of other renters it would end. */
      displaces: z.int(),
    }),
  }),
  propose: defineRoute({
    ...onChange,
    path: "/bookings/:id/changes",
    summary: "Propose other dates or times or, as the owner, another item. Dates that are taken give a 422",
    body: changeWishSchema.extend(paying),
  }),
  accept: defineRoute({
    ...onChange,
    path: "/changes/:id/accept",
    summary: "Accept the other side's change, which charges or refunds the difference",
    body: z.object(paying),
  }),
  decline: defineRoute({ ...onChange, path: "/changes/:id/decline", summary: "Decline the other side's change" }),
  withdraw: defineRoute({ ...onChange, path: "/changes/:id/withdraw", summary: "Withdraw your own change" }),
};
