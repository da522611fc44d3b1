import fs from "node:fs";
import path from "node:path";

import { describe, expect, test } from "vitest";

import { MAX_CODES_PER_HOUR, MAX_TRIES_PER_CODE } from "@peer-rental/core/accounts";

import { appointAdmin } from "../../src/commands/make-admin.ts";
import { pruneLoosePhotos } from "../../src/modules/media/erasing.ts";
import { times } from "../support/at-once.ts";
import { uploadPhoto } from "../support/media.ts";
import { postOfficeForSuite } from "../support/post-office.ts";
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
  const office = postOfficeForSuite();
  const server = serverForSuite({ mode: "serve", environment: office.environment });

  async function codeFor(contact) {
    await server.stranger.post("/auth/code", { contact });
    return codeIn(contact.includes("@") ? office.mails.at(-1).body : office.texts.at(-1).text);
  }
  async function signIn(contact) {
    const { token, user } = await server.stranger.post("/auth/session", { contact, code: await codeFor(contact) });
    return { ...server.clientFor(token), id: user.id };
  }

  test("each kind of contact gets its code its own way", async () => {
    await signIn("J&K@Example.com");
    await signIn("(512) 555-0123");
    expect([office.mails[0].to, office.texts[0].to, server.terminal]).toEqual([
      ["j&k@example.com"],
      "+15125550123",
      [],
    ]);
  });

  test("a failed send is told, is logged without the number or the code, and costs the user nothing", async () => {
    const contact = "5125550124";
    const good = await codeFor(contact);
    office.isRefusing = true;
    for (let tries = 0; tries < MAX_CODES_PER_HOUR; tries++) {
      expect((await server.stranger.try.post("/auth/code", { contact })).status).toBe(503);
    }
    const [{ msg, err }] = server.errors.splice(0);
    expect([msg, err.message]).toEqual([
      "a sign-in code could not be sent",
      "The SMS gateway failed: Request failed with status code 500",
    ]);

    await server.stranger.post("/auth/session", { contact, code: good });
    office.isRefusing = false;
    await signIn(contact);
  });

  test("a second contact is added by its code, signs in to the same account, and can be removed", async () => {
    const user = await signIn("5125550130");
    const contact = "second@example.com";
    const code = await codeFor(contact);
    expect((await user.try.put("/me/contacts", { contact, code: otherThan(code) })).status).toBe(422);
    for (let repeat = 0; repeat < 2; repeat++) {
      expect(await user.put("/me/contacts", { contact, code })).toMatchObject({
        contact: "+15125550130",
        secondContact: contact,
      });
    }
    expect((await signIn(contact)).id).toBe(user.id);

    const rival = await signIn("5125550131");
    const taken = await rival.try.put("/me/contacts", { contact, code: await codeFor(contact) });
    expect([taken.status, taken.body.message]).toEqual([422, expect.stringContaining("another account")]);

    expect(await user.delete("/me/contacts/sms")).toMatchObject({ contact, secondContact: null });
    expect((await user.try.delete("/me/contacts/email")).status).toBe(409);
    expect((await signIn("5125550130")).id).not.toBe(user.id);
  });
});

describe.each([
  ["email", "5125550123"],
  ["sms", "someone@example.com"],
])("with only %s set up", (channel, otherContact) => {
  const server = serverForSuite({ mode: "serve", environment: postOfficeForSuite([channel]).environment });

  test("the other way is not offered, and no code is printed", async () => {
    expect((await server.stranger.get("/marketplace")).signInBy).toEqual([channel]);
    const { status, body } = await server.stranger.try.post("/auth/code", { contact: otherContact });
    expect([status, body.errors[0].path, server.terminal]).toEqual([422, "contact", []]);
  });
});
