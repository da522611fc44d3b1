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

const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const CONTROLS = /(?![\0\t\n])[\p{Control}\ufeff\ufffe\uffff]/gu;
// Pasted text often brings these along. Joiners are left alone, because emoji and some scripts need them.
const INVISIBLE_MARKS = /[\p{Bidi_Control}\u00ad\u200b\u2060]/gu;

const cleanText = (text: string) => text.replace(LINE_BREAKS, "\n").replace(CONTROLS, "");
const cleanLine = (text: string) =>
  cleanText(text)
    .replace(INVISIBLE_MARKS, "")
    .replace(/\s+/g, (gap) => (/[^ ]/.test(gap) ? " " : gap));

const typed = (label: string, maxLength: number, clean: (text: string) => string) =>
  z
    .string(`${label} is required.`)
    .overwrite((text) => clean(text).normalize("NFC").trim())
    .max(maxLength, `${label} can be at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE.test(text), `${label} has a character that can't be saved.`);

/** Text of any number of lines that a person types. It is trimmed, has no control characters, and may be empty. */
export const typedText = (label: string, maxLength: number) => typed(label, maxLength, cleanText);

/** The same for a name, a title or an address, which goes into headings, mail subjects and calendars as one line. */
export const typedLine = (label: string, maxLength: number) => typed(label, maxLength, cleanLine);

export const requiredLine = (label: string, maxLength: number) =>
  typedLine(label, maxLength).min(1, `${label} is required.`);

export const requiredText = (label: string, maxLength: number) =>
  typedText(label, maxLength).min(1, `${label} is required.`);

/** A yes or no in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()], "Use true or false.");
