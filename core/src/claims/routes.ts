import { z } from "zod";

import { defineRoute, idParams, idSchema, pageOf, pageQuery, queryFlag, requiredText } from "../api/index.ts";
import { MAX_NOTE_LENGTH, evidencePhotosSchema, lineIdsSchema, shownCents } from "../bookings/index.ts";
import { reasonBody, reasonSchema } from "../moderation/index.ts";
import { centsSchema, enteredCents } from "../money/index.ts";
import { MAX_CLAIM, claimSchema } from "./claim.ts";

const claimAmountSchema = enteredCents("A claim", { min: 1, max: MAX_CLAIM });

const claimFormSchema = z.object({
  description: requiredText("The description", MAX_NOTE_LENGTH),
  photos: evidencePhotosSchema.default([]),
  amount: claimAmountSchema,
});

/** The claim's amount as the app showed it. If the owner has changed it since, the request is refused. */
const expectedAmount = shownCents("The expected amount").optional();

export const claimAnswerSchema = z.object({
  expectedAmount,
  answer: requiredText("Your answer", MAX_NOTE_LENGTH),
  photos: evidencePhotosSchema.default([]),
});

/** Without `amount`, the whole claim is approved. */
export const claimApprovalSchema = z.object({
  amount: claimAmountSchema.optional(),
  reason: reasonSchema.optional(),
});

const claimWithDepositSchema = claimSchema.extend({
  /** How much of the claim the deposit could pay now. */
  depositHeld: centsSchema,
});
export type ClaimWithDeposit = z.infer<typeof claimWithDepositSchema>;

export const claimCaseSchema = claimWithDepositSchema.extend({
  handoverPhotos: z.array(z.string()),
  returnPhotos: z.array(z.string()),
});
export type ClaimCase = z.infer<typeof claimCaseSchema>;

export const claimRoutes = {
  file: defineRoute({
    method: "POST",
    path: "/bookings/:id/claims",
    topic: "claims",
    summary: "Claim for damage to an item, until 48 hours after the last return",
    movesMoney: true,
    params: idParams,
    body: claimFormSchema.extend({ lineIds: lineIdsSchema }),
    response: claimSchema,
  }),
  reportLost: defineRoute({
    method: "POST",
    path: "/bookings/:id/lost",
    topic: "claims",
    summary: "Report items lost, which counts as their return, turns their listings off and opens a claim",
    movesMoney: true,
    params: idParams,
    body: claimFormSchema.extend({ lineIds: lineIdsSchema, amount: claimAmountSchema.optional() }),
    response: claimSchema,
  }),
  ofBooking: defineRoute({
    method: "GET",
    path: "/bookings/:id/claim",
    topic: "claims",
    summary: "Read one of a booking's claims: the one named, or else the oldest open one, or else the latest",
    params: idParams,
    query: z.object({ claimId: idSchema.optional() }),
    response: claimWithDepositSchema,
  }),
  edit: defineRoute({
    method: "PUT",
    path: "/claims/:id",
    topic: "claims",
    summary: "Change a claim that hasn't been decided. If the renter has answered it, they are asked again",
    params: idParams,
    body: claimFormSchema,
    response: claimSchema,
  }),
  answer: defineRoute({
    method: "PUT",
    path: "/claims/:id/answer",
    topic: "claims",
    summary: "Give the renter's side of a claim",
    params: idParams,
    body: claimAnswerSchema,
    response: claimSchema,
  }),
  accept: defineRoute({
    method: "POST",
    path: "/claims/:id/accept",
    topic: "claims",
    summary: "Accept a claim as the renter and pay all of it, from the deposit first",
    movesMoney: true,
    params: idParams,
    body: z.object({
      expectedAmount,
      /** Pays what the deposit doesn't cover. Left out, the method that paid for the booking. */
      paymentMethodId: idSchema.optional(),
    }),
    response: claimSchema,
  }),
};

export const adminClaimRoutes = {
  queue: defineRoute({
    method: "GET",
    path: "/admin/claims",
    topic: "claims",
    summary: "List open claims, oldest first, or decided ones, newest first",
    access: "admin",
    query: pageQuery.extend({ decided: queryFlag.default(false) }),
    response: pageOf(claimSchema),
  }),
  read: defineRoute({
    method: "GET",
    path: "/admin/claims/:id",
    topic: "claims",
    summary: "Read a claim with the handover and return photos",
    access: "admin",
    params: idParams,
    response: claimCaseSchema,
  }),
  approve: defineRoute({
    method: "POST",
    path: "/admin/claims/:id/approve",
    topic: "claims",
    summary: "Approve an amount. The deposit pays first and the protection plan pays the rest",
    access: "admin",
    movesMoney: true,
    params: idParams,
    body: claimApprovalSchema,
    response: claimSchema,
  }),
  deny: defineRoute({
    method: "POST",
    path: "/admin/claims/:id/deny",
    topic: "claims",
    summary: "Deny a claim",
    access: "admin",
    movesMoney: true,
    params: idParams,
    body: reasonBody,
    response: claimSchema,
  }),
};
