import { text as readText } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { schedule } from "../../src/jobs/job.ts";
import { inTransaction } from "../../src/kernel/context.ts";
import { updateUser } from "../../src/modules/accounts/index.ts";
import { notify } from "../../src/modules/notices/index.ts";
import { openSocket } from "../support/realtime.ts";
import { serverForSuite } from "../support/server.ts";

const mails: { recipients: string[]; head: string; body: string }[] = [];
let isRefusing = false;
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  async onData(stream, { envelope }, done) {
    const [head, ...body] = (await readText(stream)).split("\r\n\r\n");
    if (isRefusing) return done(Object.assign(new Error("Try later"), { responseCode: 451 }));
    mails.push({ recipients: envelope.rcptTo.map(({ address }) => address), head, body: body.join("\n\n") });
    done();
  },
});
const environment = { PUBLIC_URL: "https://rent.example.com", SMTP_URL: "" };
beforeAll(async () => {
  await new Promise((resolve) => smtp.listen(0, "127.0.0.1", resolve));
  environment.SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
});
afterAll(() => smtp.close());

const server = serverForSuite({ environment });

const notice = (user, fields = {}) => ({
  userId: user.id,
  tab: "Bookings",
  title: "New request",
  body: "Answer by tomorrow.",
  link: "/bookings",
  ...fields,
});

test("a notice is pushed to its user, and is not kept if its cause is rolled back", async () => {
  const [user, other] = [await server.user(), await server.user()];
  const line = await openSocket(server, user);
  const failing = inTransaction(server.ctx, async (ctx) => {
    await notify(ctx, notice(user, { title: "Never happened" }));
    throw new Error("rolled back");
  });
  await expect(failing).rejects.toThrow("rolled back");
  await notify(server.ctx, notice(user));

  expect(await line.received("changed")).toEqual([{ type: "changed", topics: ["notices"] }]);
  expect((await user.get("/notices")).items).toMatchObject([{ title: "New request", link: "/bookings", read: false }]);
  expect((await other.get("/notices")).items).toEqual([]);
});

test("badges fall as tabs are opened and notices are read", async () => {
  const [user, other] = [await server.user(), await server.user()];
  await notify(server.ctx, notice(user), notice(user), notice(user, { tab: "MyListings" }), notice(user));
  const [, third, second] = (await user.get("/notices")).items;
  await other.post(`/notices/${second.id}/read`);
  expect(await user.get("/me/badges")).toMatchObject({ inbox: 4, tabs: { Bookings: 3, MyListings: 1 } });

  await user.post("/notices/seen", { tab: "MyListings" });
  await user.post(`/notices/${second.id}/read`);
  expect(await user.get("/me/badges")).toEqual({ inbox: 3, tabs: { Bookings: 2 }, unseenTabs: ["Bookings"] });

  await user.post("/notices/read", { upTo: third.id });
  expect((await user.get("/me/badges")).inbox).toBe(1);
});

describe("mail", () => {
  beforeEach(async () => {
    await server.sweep();
    mails.length = 0;
  });

  async function userWith(contact) {
    const user = await server.user();
    await updateUser(server.ctx, user.id, { contact });
    return user;
  }

  test("goes once, and only to those with an email address", async () => {
    await notify(server.ctx, notice(await userWith("one@example.com")), notice(await userWith("+15125550100")));
    await server.skip({ hours: 1 });
    expect(mails.map(({ recipients }) => recipients)).toEqual([["one@example.com"]]);
    expect(mails[0].head).toContain("Subject: New request");
    expect(mails[0].body).toContain("Answer by tomorrow.\n\nhttps://rent.example.com/app/bookings");
  });

  test("what a user typed stays text", async () => {
    const typed = { title: "Saw\r\nBcc: thief@example.com", body: "<b>Hi</b>\r\n.\r\nQUIT" };
    await notify(server.ctx, notice(await userWith("two@example.com"), typed));
    await server.sweep();
    expect(mails.map(({ recipients }) => recipients)).toEqual([["two@example.com"]]);
    expect(mails[0].head).not.toMatch(/^Bcc:/im);
    expect(mails[0].head).toContain("Content-Type: text/plain");
    expect(mails[0].body).toContain("QUIT");
  });

  test("is tried again after the mail server refuses it", async () => {
    isRefusing = true;
    await notify(server.ctx, notice(await userWith("three@example.com")));
    await server.sweep();
    expect(server.errors.splice(0)).toHaveLength(1);
    isRefusing = false;
    await server.skip({ minutes: 5 });
    expect(mails).toHaveLength(1);
  });
});

describe("with a mail server that hangs", () => {
  const stuck: (() => void)[] = [];
  const mail = { send: () => new Promise<void>((resolve) => stuck.push(resolve)) };
  const sweeping = serverForSuite({ sweeping: true, providers: () => ({ mail }) });

  test("deadlines still run", async () => {
    const user = await sweeping.user();
    await updateUser(sweeping.ctx, user.id, { contact: "four@example.com" });
    await notify(sweeping.ctx, notice(user));
    await expect.poll(() => stuck.length, { timeout: 30_000 }).toBe(1);

    await schedule(sweeping.ctx, { job: { kind: "expire-quote" }, subject: user.id });
    const waiting = () => sweeping.ctx.db.selectFrom("jobs").selectAll().where("kind", "=", "expire-quote").execute();
    await expect.poll(waiting, { timeout: 30_000 }).toEqual([]).finally(stuck[0]);
  });
});
