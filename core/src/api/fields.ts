import { z } from "zod";

import { plainMessage } from "./messages.ts";

// Here, because every contract uses this file, and a bundler would drop one that only had an effect.
z.config({ customError: plainMessage });

export const idSchema = z.guid("That isn't a valid id.").toLowerCase();
export const idParams = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime("Write the time like 2027-06-03T14:00:00Z.");
export const doneSchema = z.object({});

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Text that a person types. It is trimmed and normalised, and may be empty. */
export const typedText = (label: string, maxLength: number) =>
  z
    .string(`${label} is required.`)
    .overwrite((text) => text.replace(/\r\n?/g, "\n").normalize("NFC").trim())
    .max(maxLength, `${label} can be at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE.test(text), `${label} has a character that can't be saved.`);

export const requiredText = (label: string, maxLength: number) =>
  typedText(label, maxLength).min(1, `${label} is required.`);

/** A yes or no in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()], "Use true or false.");
