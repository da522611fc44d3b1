import { createTransport } from "nodemailer";

import type { Settings } from "../../settings.ts";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
  /** An address that stops mail of this kind when it is sent a POST. */
  unsubscribeUrl?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 15_000;
const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

/** A mail server's refusal quotes the recipient, and the error would carry that into the log. */
function hideAddress({ code, responseCode }: { code?: string; responseCode?: number }): never {
  throw new Error(`The mail server failed: ${[code, responseCode].filter(Boolean).join(" ")}`);
}

/** Mail carries sign-in codes, so it never leaves this machine unencrypted. Options in the address can't undo that. */
export const createSmtpTransport = (url: string) =>
  createTransport({
    url,
    ...(!LOOPBACK_HOST.test(new URL(url).hostname) && { requireTLS: true }),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

/** One-click unsubscribing, as RFC 8058 has it. */
const unsubscribeHeaders = (url: string) => ({
  "List-Unsubscribe": { prepared: true, value: `<${url}>` },
  "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
});

export function createSmtpMailer(url: string, sender: Pick<Settings, "MAIL_FROM" | "MARKETPLACE_NAME">): Mailer {
  const transport = createSmtpTransport(url);
  const from = sender.MAIL_FROM ?? { name: sender.MARKETPLACE_NAME, address: "no-reply@localhost" };
  return {
    async send({ to, unsubscribeUrl, ...content }) {
      const headers = unsubscribeUrl ? unsubscribeHeaders(unsubscribeUrl) : undefined;
      // As an object, the address is never parsed as a list of recipients.
      await transport.sendMail({ ...content, from, to: { name: "", address: to }, headers }).catch(hideAddress);
    },
  };
}
