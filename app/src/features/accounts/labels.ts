import { type Channel, type CodeSent, describeContact } from "@peer-rental/core/accounts";

export const CONTACT_FIELDS = {
  email: { label: "Email address", autoComplete: "email", inputMode: "email" },
  sms: { label: "Phone number", autoComplete: "tel", inputMode: "tel" },
} as const satisfies Record<Channel, object>;

export function describeCodeSent(sent: CodeSent): string {
  const contact = describeContact(sent.contact);
  return {
    email: `We emailed a code to ${contact}.`,
    sms: `We texted a code to ${contact}.`,
    terminal: `This server isn't set up to reach ${contact}. Whoever runs it can read your code in its terminal.`,
    demo: `This is the demo, so nothing was sent to ${contact}. Any code works.`,
  }[sent.channel];
}
