import { z } from "zod";

import { defineRoute, doneSchema, idParams, instantSchema } from "../api/index.ts";
import { identityCheckSchema, identityDocumentsSchema } from "./identity.ts";
import { personSchema, profileSchema, userSchema } from "./user.ts";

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
    response: personSchema.extend({ city: z.string().nullable(), isOwner: z.boolean(), createdAt: instantSchema }),
  }),
};
