import { z } from "zod";

import { defineRoute, idParams, pageOf, pageQuery, queryFlag, requiredText } from "../api/index.ts";
import { MAX_NOTE_LENGTH, evidencePhotosSchema, lineIdsSchema } from "../bookings/index.ts";
import { reasonBody, reasonSchema } from "../moderation/index.ts";
import { centsSchema, enteredCents } from "../money/index.ts";
import { MAX_CLAIM, claimSchema } from "./claim.ts";

const claimAmountSchema = enteredCents("A claim", { min: 1, max: MAX_CLAIM });

const claimFormSchema = z.object({
  description: requiredText("The description", MAX_NOTE_LENGTH),
  photos: evidencePhotosSchema.default([]),
  amount: claimAmountSchema,
});

export const claimAnswerSchema = z.object({
  answer: requiredText("Your answer", MAX_NOTE_LENGTH),
  photos: evidencePhotosSchema.default([]),
});

/** Without `amount`, the whole claim is approved. */
export const claimApprovalSchema = z.object({
  amount: claimAmountSchema.optional(),
  reason: reasonSchema.optional(),
});

export const claimCaseSchema = claimSchema.extend({
  handoverPhotos: z.array(z.string()),
  returnPhotos: z.array(z.string()),
  /** How much of an approved amount the deposit could pay now. */
  depositHeld: centsSchema,
});
export type ClaimCase = z.infer<typeof claimCaseSchema>;

export const claimRoutes = {
  file: defineRoute({
    method: "POST",
    path: "/bookings/:id/claims",
    topic: "claims",
    summary: "Claim for damage, within 48 hours of the return",
    movesMoney: true,
    params: idParams,
    body: claimFormSchema,
    response: claimSchema,
  }),
  reportLost: defineRoute({
    method: "POST",
    path: "/bookings/:id/lost",
    topic: "claims",
    summary: "Report items lost, which counts as their return, turns their listings off and opens a claim",
    movesMoney: true,
    params: idParams,
    body: claimFormSchema.extend({ lineIds: lineIdsSchema }),
    response: claimSchema,
  }),
  ofBooking: defineRoute({
    method: "GET",
    path: "/bookings/:id/claim",
    topic: "claims",
    summary: "Read a booking's claim",
    params: idParams,
    response: claimSchema,
  }),
  edit: defineRoute({
    method: "PUT",
    path: "/claims/:id",
    topic: "claims",
    summary: "Change a claim that hasn't been decided",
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
