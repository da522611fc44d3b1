import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { json, text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { MAX_CODES_PER_HOUR, MAX_TRIES_PER_CODE } from "@peer-rental/core/accounts";

import { appointAdmin } from "../../src/commands/make-admin.ts";
import { pruneLoosePhotos } from "../../src/modules/media/erasing.ts";
import { times } from "../support/at-once.ts";
import { uploadPhoto } from "../support/media.ts";
import { START, serverForSuite } from "../support/server.ts";

const codeIn = (message: string) => /\b\d{6}\b/.exec(message)[0];
const otherThan = (code: string) => (code === "000000" ? "000001" : "000000");

describe("with nothing set up, codes go to the terminal", () => {
  let now = new Date(START);
  const skipMinutes = (minutes: number) => (now = new Date(now.getTime() + minutes * 60_000));
  const server = serverForSuite({ mode: "serve", clock: { now: () => now } });

  const ask = (contact) => server.stranger.try.post("/auth/code", { contact });
  const enter = (contact, code) => server.stranger.try.post("/auth/session", { contact, code });
  async function codeFor(contact) {
    expect((await ask(contact)).body.channel).toBe("terminal");
    return codeIn(server.terminal.at(-1));
  }
  const signIn = async (contact) => server.clientFor((await enter(contact, await codeFor(contact))).body.token);

  test("a code works once, and neither it nor the token is stored", async () => {
    const code = await codeFor("once@example.com");
    expect((await enter("once@example.com", otherThan(code))).status).toBe(401);
    expect((await enter("other@example.com", code)).status).toBe(401);

    const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
    const tries = await Promise.all([enter(" Once@Example.COM ", spaced), enter("once@example.com", code)]);
    expect(tries.map(({ status }) => status).sort()).toEqual([200, 401]);

    const { token, user } = tries.find(({ status }) => status === 200).body;
    expect(user).toMatchObject({ contact: "once@example.com", zip: null, isAdmin: false });
    const rows = ["signInCodes", "sessions"].map((table) => server.ctx.db.selectFrom(table).selectAll().execute());
    const stored = JSON.stringify(await Promise.all(rows));
    expect([stored.includes(`"${code}"`), stored.includes(token)]).toEqual([false, false]);
  });

  test("a code ends after ten minutes, or when a newer one is sent", async () => {
    const late = await codeFor("late@example.com");
    skipMinutes(10);
    expect((await enter("late@example.com", late)).status).toBe(401);

    const [first, second] = [await codeFor("late@example.com"), await codeFor("late@example.com")];
    if (first !== second) expect((await enter("late@example.com", first)).status).toBe(401);
    expect((await enter("late@example.com", second)).status).toBe(200);
  });

  test("wrong tries use a code up, even when sent at once", async () => {
    const code = await codeFor("tries@example.com");
    const tries = await times(12, () => enter("tries@example.com", otherThan(code)));
    expect(tries.filter(({ body }) => body.message.includes("isn't right"))).toHaveLength(MAX_TRIES_PER_CODE);
    expect((await enter("tries@example.com", code)).status).toBe(401);
  });

  test("the limit on codes outlasts a restart, and lifts after an hour", async () => {
    const asks = await times(8, () => ask("eager@example.com"));
    expect(asks.filter(({ status }) => status === 200)).toHaveLength(MAX_CODES_PER_HOUR);
    await server.restart();
    expect((await ask("EAGER@example.com")).status).toBe(429);
    skipMinutes(60);
    expect((await ask("eager@example.com")).status).toBe(200);
  });

  test("the operator can name an admin before their first sign-in, and take the role back", async () => {
    await appointAdmin(server.marketplace, "Staff@Example.com");
    const staff = await signIn("staff@example.com");
    expect((await staff.try.get("/admin/queues")).status).toBe(200);
    await appointAdmin(server.marketplace, "staff@example.com", false);
    expect((await staff.try.get("/admin/queues")).status).toBe(403);
  });

  test("an unused upload goes after a week, and a session after 90 days", async () => {
    const user = await signIn("slow@example.com");
    const [loose, avatarUrl] = [await uploadPhoto(user), await uploadPhoto(user)];
    await user.patch("/me", { avatarUrl });
    skipMinutes(8 * 24 * 60);
    await pruneLoosePhotos.run(server.ctx, "");
    await server.sweep();
    expect([(await user.try.get(loose)).status, (await user.try.get(avatarUrl)).status]).toEqual([404, 200]);
    const files = fs.readdirSync(path.join(server.dataDir, "media"), { recursive: true });
    expect(files.filter((file) => file.endsWith(".jpg"))).toHaveLength(2);

    skipMinutes(82 * 24 * 60);
    expect((await user.try.get("/me")).status).toBe(401);
  });
});

describe("with a mail server and an SMS gateway", () => {
  const mails = [];
  const texts = [];
  let gatewayStatus = 200;
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      mails.push({
        to: envelope.rcptTo.map(({ address }) => address),
        body: (await text(stream)).split("\r\n\r\n")[1],
      });
      done();
    },
  });
  const gateway = http.createServer(async (request, response) => {
    texts.push(await json(request));
    response.writeHead(gatewayStatus).end();
  });

  const environment: Record<string, string> = {};
  beforeAll(async () => {
    await Promise.all([smtp, gateway].map((listener) => once(listener.listen(0, "127.0.0.1"), "listening")));
    environment.SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
    environment.SMS_GATEWAY_URL = `http://127.0.0.1:${gateway.address().port}`;
  });
  afterAll(() => [smtp, gateway].forEach((listener) => listener.close()));
  const server = serverForSuite({ mode: "serve", environment });

  test("each kind of contact gets its code its own way", async () => {
    await server.stranger.post("/auth/code", { contact: "Mail@Example.com" });
    await server.stranger.post("/auth/code", { contact: "(512) 555-0123" });
    expect([mails[0].to, texts[0].to, server.terminal]).toEqual([["mail@example.com"], "+15125550123", []]);

    await server.stranger.post("/auth/session", { contact: "mail@example.com", code: codeIn(mails[0].body) });
    await server.stranger.post("/auth/session", { contact: "512.555.0123", code: codeIn(texts[0].text) });
  });

  test("a failed send is told to the user, and logged without the number or the code", async () => {
    gatewayStatus = 500;
    expect((await server.stranger.try.post("/auth/code", { contact: "5125550124" })).status).toBe(503);
    const logged = server.errors.splice(0).map(({ msg, err }) => [msg, err.message]);
    expect(logged).toEqual([
      ["a sign-in code could not be sent", "The SMS gateway failed: Request failed with status code 500"],
    ]);
  });
});
