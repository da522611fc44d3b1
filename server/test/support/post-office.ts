import { once } from "node:events";
import http from "node:http";
import { json, text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, beforeEach } from "vitest";

const fromQuotedPrintable = (body: string) =>
  body.replace(/=\r\n/g, "").replace(/(=[\dA-F]{2})+/g, (bytes) => decodeURIComponent(bytes.replaceAll("=", "%")));

/** A mail server and an SMS gateway on loopback. Call it before `serverForSuite`, and pass that its `environment`. */
export function postOfficeForSuite(channels = ["email", "sms"], environment: Record<string, string> = {}) {
  const office = {
    environment,
    mails: [] as { to: string[]; head: string; body: string }[],
    texts: [] as { to: string; text: string }[],
    isRefusing: false,
  };
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const [head, ...body] = (await text(stream)).split("\r\n\r\n");
      if (office.isRefusing) return done(Object.assign(new Error("Try later"), { responseCode: 451 }));
      const to = envelope.rcptTo.map(({ address }) => address);
      office.mails.push({ to, head, body: fromQuotedPrintable(body.join("\n\n")) });
      done();
    },
  });
  const gateway = http.createServer(async (request, response) => {
    const sms = await json(request);
    if (!office.isRefusing) office.texts.push(sms);
    response.writeHead(office.isRefusing ? 500 : 200).end();
  });

  beforeAll(async () => {
    await Promise.all([smtp, gateway].map((listener) => once(listener.listen(0, "127.0.0.1"), "listening")));
    if (channels.includes("email")) environment.SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
    if (channels.includes("sms")) environment.SMS_GATEWAY_URL = `http://127.0.0.1:${gateway.address().port}`;
  });
  beforeEach(() => void Object.assign(office, { mails: [], texts: [], isRefusing: false }));
  afterAll(() => [smtp, gateway].forEach((listener) => listener.close()));
  return office;
}
