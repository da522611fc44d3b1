import { z } from "zod";

import { defineRoute, doneSchema, requiredLine } from "../api/index.ts";
import { sessionSchema } from "./user.ts";

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const MAX_TRIES_PER_CODE = 5;
export const MAX_CODES_PER_HOUR = 5;
export const MAX_CODES_PER_DAY = 15;
/** For all contacts together, from one network address. */
export const MAX_CODES_PER_ADDRESS_HOUR = 100;

/** As it was typed. The server, which alone has the phone number library, puts it in its one stored form. */
const contactSchema = requiredLine("Your email or phone number", 254);

export const CHANNELS = ["email", "sms"] as const;
export const channelSchema = z.enum(CHANNELS, "Name email or sms.");
export type Channel = z.infer<typeof channelSchema>;

export const channelOf = (contact: string): Channel => (contact.includes("@") ? "email" : "sms");

export const contactProofSchema = z.object({ contact: contactSchema, code: requiredLine("The code", 40) });

const codeSentSchema = z.object({
  contact: z.string(),
  /** The demo sends nothing, as it takes any code. */
  channel: z.enum(["email", "sms", "terminal", "demo"]),
});
export type CodeSent = z.infer<typeof codeSentSchema>;

export const signInRoutes = {
  sendCode: defineRoute({
    method: "POST",
    path: "/auth/code",
    topic: "accounts",
    summary: "Send a one-time code to an email address or a US phone number",
    access: "public",
    body: z.object({ contact: contactSchema }),
    response: codeSentSchema,
  }),
  signIn: defineRoute({
    method: "POST",
    path: "/auth/session",
    topic: "accounts",
    summary: "Trade a code for a session. The first time, this makes the account",
    access: "public",
    body: contactProofSchema.extend({
      /** Records that the user was shown `/terms` and `/privacy`, and agreed to them. */
      acceptsTerms: z.boolean("Use true or false.").optional(),
    }),
    response: sessionSchema,
  }),
  signOut: defineRoute({
    method: "DELETE",
    path: "/auth/session",
    topic: "accounts",
    summary: "End this session",
    response: doneSchema,
  }),
  signOutEverywhere: defineRoute({
    method: "DELETE",
    path: "/auth/sessions",
    topic: "accounts",
    summary: "End all your sessions",
    response: doneSchema,
  }),
};

/** Writes a stored phone number as people do. An email address stays as it is. */
export const describeContact = (contact: string): string => contact.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3");
