import { z } from "zod";

import { type Order, orderNoteSchema } from "@peer-rental/core/checkout";

const valuesSchema = z.object({
  /** By the owner's id. */
  notes: z.record(z.string(), orderNoteSchema.optional()),
  /** The version of the owners' terms that the renter ticked. If they change, the tick goes. */
  acceptedTerms: z.string().nullable(),
});
export type ReviewValues = z.infer<typeof valuesSchema>;

export const reviewFormSchema = (termsVersion: string | null) =>
  valuesSchema.refine(({ acceptedTerms }) => termsVersion === null || acceptedTerms === termsVersion, {
    path: ["acceptedTerms"],
    error: "Read and accept the rental terms first.",
  });

export const toOrderFields = ({ notes, acceptedTerms }: ReviewValues): Pick<Order, "notes" | "acceptedTerms"> => ({
  acceptedTerms,
  notes: Object.entries(notes).flatMap(([ownerId, text]) => (text ? [{ ownerId, text }] : [])),
});
