import { domainToASCII } from "node:url";

import { parsePhoneNumberFromString } from "libphonenumber-js";

import { invalid } from "@peer-rental/core/api";

// The unquoted forms that RFC 5321 allows. The domain must have a dot.
const MAILBOX = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const DOMAIN = /^([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;
// A contact that is pasted from a phone or a web page often comes wrapped in marks that can't be seen.
const INVISIBLE = /[\p{Format}\p{Default_Ignorable_Code_Point}]/gu;

function parseEmail(text: string): string | undefined {
  const at = text.indexOf("@");
  const [mailbox, typedDomain] = [text.slice(0, at).replaceAll("’", "'"), text.slice(at + 1)];
  const domain = /^[\p{L}\p{M}\d.-]+$/u.test(typedDomain) ? domainToASCII(typedDomain) : "";
  return MAILBOX.test(mailbox) && DOMAIN.test(domain) ? `${mailbox}@${domain}` : undefined;
}

function parsePhone(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(text, { defaultCountry: "US", extract: false });
  return phone?.countryCallingCode === "1" && phone.isPossible() && !phone.ext ? phone.number : undefined;
}

/** The stored form of what someone typed: a lower-case email address, or a North American number in E.164. */
export function parseContact(typed: string): string | undefined {
  const text = typed
    .replace(INVISIBLE, "")
    .normalize("NFKC")
    .toLowerCase()
    .trim()
    .replace(/^(mailto|tel):/, "");
  return text.includes("@") ? parseEmail(text) : parsePhone(text);
}

export function requireContact(typed: string): string {
  const contact = parseContact(typed);
  if (contact) return contact;
  throw invalid("contact", "Enter an email address, or a US phone number with its area code.");
}
