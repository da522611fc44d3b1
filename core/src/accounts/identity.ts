import { z } from "zod";

import { idSchema, instantSchema, requiredLine } from "../api/index.ts";
import { photoUrlSchema } from "../media/index.ts";

export const MAX_IDENTITY_PHOTOS = 3;

export const identityDocumentsSchema = z.object({
  legalName: requiredLine("Your legal name", 120),
  photos: z
    .array(photoUrlSchema)
    .min(1, "Add a photo of your ID.")
    .max(MAX_IDENTITY_PHOTOS, `Add at most ${MAX_IDENTITY_PHOTOS} photos.`),
  /** Either way the user is then verified. Only `owning` shows them as an owner before their first listing. */
  purpose: z.enum(["owning", "renting"], "Name owning or renting.").default("owning"),
});
export type IdentityDocuments = z.infer<typeof identityDocumentsSchema>;

export const identityCheckSchema = z.object({
  id: idSchema,
  legalName: z.string(),
  photos: z.array(z.string()),
  status: z.enum(["pending", "approved", "refused"]),
  /** Why it was refused. */
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type IdentityCheck = z.infer<typeof identityCheckSchema>;
