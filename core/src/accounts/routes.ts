import { z } from "zod";

import { defineRoute, doneSchema, idParams, instantSchema } from "../api/index.ts";
import { identityCheckSchema, identityDocumentsSchema } from "./identity.ts";
import { channelSchema, contactProofSchema } from "./sign-in.ts";
import { personSchema, profileSchema, userSchema } from "./user.ts";

const consentSchema = z.object({ acceptedAt: instantSchema.nullable() });

export const accountRoutes = {
  me: defineRoute({
    method: "GET",
    path: "/me",
    topic: "accounts",
    summary: "Read your account",
    response: userSchema,
  }),
  saveProfile: defineRoute({
    method: "PATCH",
    path: "/me",
    topic: "accounts",
    summary: "Change your name, avatar or home ZIP code",
    body: profileSchema.partial(),
    response: userSchema,
  }),
  addContact: defineRoute({
    method: "PUT",
    path: "/me/contacts",
    topic: "accounts",
    summary: "Add or replace your email address or phone number, with a code from POST /auth/code",
    body: contactProofSchema,
    response: userSchema,
  }),
  removeContact: defineRoute({
    method: "DELETE",
    path: "/me/contacts/:channel",
    topic: "accounts",
    summary: "Remove your email address or phone number, if you can sign in with the other",
    params: z.object({ channel: channelSchema }),
    response: userSchema,
  }),
  consent: defineRoute({
    method: "GET",
    path: "/me/consent",
    topic: "accounts",
    summary: "Read when you agreed to the terms and the privacy notice as they now stand, if you have",
    response: consentSchema,
  }),
  giveConsent: defineRoute({
    method: "PUT",
    path: "/me/consent",
    topic: "accounts",
    summary: "Agree to the terms and the privacy notice as they now stand",
    response: consentSchema,
  }),
  remove: defineRoute({
    method: "DELETE",
    path: "/me",
    topic: "accounts",
    summary: "Delete your account. It is refused while a booking or money is open",
    response: doneSchema,
  }),
  identity: defineRoute({
    method: "GET",
    path: "/me/identity",
    topic: "accounts",
    summary: "Read your latest identity check",
    response: z.object({ check: identityCheckSchema.nullable() }),
  }),
  submitIdentity: defineRoute({
    method: "POST",
    path: "/me/identity",
    topic: "accounts",
    summary: "Send identity documents to support staff",
    body: identityDocumentsSchema,
    response: identityCheckSchema,
  }),
  person: defineRoute({
    method: "GET",
    path: "/users/:id",
    topic: "accounts",
    summary: "Read what anyone may see of a user",
    params: idParams,
    response: personSchema.extend({
      city: z.string().nullable(),
      isOwner: z.boolean(),
      /** Whether you have blocked them. */
      isBlocked: z.boolean(),
      createdAt: instantSchema,
    }),
  }),
};
