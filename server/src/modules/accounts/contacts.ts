import { parsePhoneNumberFromString } from "libphonenumber-js";
import { z } from "zod";

import { invalid } from "@peer-rental/core/api";

const emailSchema = z.email();

export const isEmail = (contact: string): boolean => contact.includes("@");

/** The stored form of what someone typed: a lower-case email address, or a North American number in E.164. */
export function parseContact(typed: string): string | undefined {
  // A number pasted from a phone's contacts comes wrapped in invisible direction marks.
  const text = typed
    .normalize("NFKC")
    .replace(/\p{Format}/gu, "")
    .trim();
  if (isEmail(text)) return emailSchema.safeParse(text.toLowerCase()).data;
  const phone = parsePhoneNumberFromString(text, { defaultCountry: "US", extract: false });
  return phone?.countryCallingCode === "1" && phone.isPossible() && !phone.ext ? phone.number : undefined;
}

export function requireContact(typed: string): string {
  const contact = parseContact(typed);
  if (contact) return contact;
  throw invalid("contact", "Enter an email address, or a US phone number with its area code.");
}
