import { z } from "zod";

import { idSchema, instantSchema, requiredLine } from "../api/index.ts";
import { photoUrlSchema } from "../media/index.ts";
import { zipSchema } from "../places/index.ts";

export const FORMER_MEMBER = "Former member";

/** What anyone signed in may see of another user. */
export const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  idVerified: z.boolean(),
  /** The mean of their reviews, or 0 while there are none. */
  rating: z.number(),
  reviewCount: z.int(),
  /** They have deleted their account, so they can't be written to. */
  isFormer: z.boolean().optional(),
});
export type Person = z.infer<typeof personSchema>;

/** A user's own account. The place is null until Profile Setup is done. */
export const userSchema = personSchema.extend({
  contact: z.string().nullable(),
  /** A phone number beside an email address, or the other way round. Either one signs in. */
  secondContact: z.string().nullish(),
  zip: z.string().nullable(),
  city: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  isOwner: z.boolean(),
  isAdmin: z.boolean(),
  payoutAccountId: z.string().nullable(),
  paymentCustomerId: z.string().nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const contactsOf = ({ contact, secondContact }: Pick<User, "contact" | "secondContact">): string[] =>
  [contact, secondContact].flatMap((held) => held ?? []);

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const profileSchema = z.object({
  displayName: requiredLine("Your name", 60).overwrite((name) => name.replace(/\s+/g, " ")),
  avatarUrl: photoUrlSchema.nullable(),
  zip: zipSchema,
});
export type Profile = z.infer<typeof profileSchema>;
