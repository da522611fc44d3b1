import { createTransport } from "nodemailer";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 15_000;

/** A mail server's refusal quotes the recipient, and the error would carry that into the log. */
function hideAddress({ code, responseCode }: { code?: string; responseCode?: number }): never {
  throw new Error(`The mail server failed: ${[code, responseCode].filter(Boolean).join(" ")}`);
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      // As an object, the address is never parsed as a list of recipients.
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text }).catch(hideAddress);
    },
  };
}
