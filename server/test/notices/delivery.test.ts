import { afterEach, expect, test } from "vitest";

import { notify } from "../../src/modules/notices/index.ts";
import { book, bringTo } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { postOfficeForSuite } from "../support/post-office.ts";
import { serverForSuite } from "../support/server.ts";

const office = postOfficeForSuite(undefined, {
  PUBLIC_URL: "https://rent.example.com",
  MARKETPLACE_NAME: "Sample Rentals",
});
const server = serverForSuite({ environment: office.environment });
afterEach(() => server.sweep());

async function userWith(contacts: string[], fields = {}) {
  const user = await server.user(fields);
  for (const contact of contacts) await user.put("/me/contacts", { contact, code: "any" });
  return user;
}

async function tell(user, fields = {}) {
  const notice = {
    kind: "action",
    tab: "Bookings",
    title: "New request",
    body: "Answer by tomorrow.",
    link: "/bookings",
  };
  await notify(server.ctx, { ...notice, userId: user.id, ...fields });
  await server.sweep();
}

test("a notice goes once: by mail, or by text if it needs action and there is no email address", async () => {
  const [both, phoneOnly] = [await userWith(["5125550101", "one@example.com"]), await userWith(["5125550100"])];
  await tell(both);
  await tell(phoneOnly);
  await tell(phoneOnly, { kind: undefined, title: "Payout sent" });
  await server.skip({ hours: 1 });

  expect(office.mails.map(({ to }) => to)).toEqual([["one@example.com"]]);
  expect(office.mails[0].head).toContain("Subject: New request");
  expect(office.mails[0].body).toContain("Answer by tomorrow.\n\nhttps://rent.example.com/app/bookings");
  expect(office.texts).toEqual([
    {
      to: "+15125550100",
      text: "Sample Rentals: New request. Answer by tomorrow. https://rent.example.com/app/bookings",
    },
  ]);
});

test("a person's choices decide what reaches them, and the inbox gets it all", async () => {
  const user = await userWith(["chooser@example.com", "5125550102"]);
  expect(await user.patch("/me/notice-choices", { email: { action: false }, sms: { action: true } })).toEqual({
    email: { action: false, reminder: true, message: true, update: true },
    sms: { action: true, reminder: false, message: false, update: false },
  });
  await tell(user);
  await tell(user, { kind: "update" });
  expect([office.mails.length, office.texts.length, (await user.get("/notices")).items.length]).toEqual([1, 1, 2]);
});

test.each(["application/x-www-form-urlencoded", "multipart/form-data"])(
  "one click as %s unsubscribes",
  async (type) => {
    const user = await userWith([`${type.replace(/\W/g, "")}@example.com`]);
    await tell(user);
    const { head } = office.mails[0];
    expect(head).toContain("List-Unsubscribe-Post: List-Unsubscribe=One-Click");
    const [, path] = /^List-Unsubscribe:\s+<https:\/\/rent\.example\.com(\S+)>/m.exec(head);

    const form = new FormData();
    form.set("List-Unsubscribe", "One-Click");
    const click = (to) =>
      type === "multipart/form-data"
        ? server.stranger.try.post(to, form)
        : server.stranger.try.post(to, "List-Unsubscribe=One-Click", { "content-type": type });
    expect(await server.stranger.get(path)).toContain("Stop these emails?");
    expect((await click(path.replace(user.id, (await server.user()).id))).status).toBe(404);
    expect((await user.get("/me/notice-choices")).email.action).toBe(true);

    expect((await click(path)).status).toBe(200);
    await tell(user);
    expect(office.mails).toHaveLength(1);
  },
);

test("what a user typed stays text", async () => {
  await tell(await userWith(["two@example.com"]), {
    title: "Saw\r\nBcc: thief@example.com",
    body: "<b>Hi</b>\r\n.\r\nQUIT",
  });
  expect(office.mails.map(({ to }) => to)).toEqual([["two@example.com"]]);
  expect(office.mails[0].head).not.toMatch(/^Bcc:/im);
  expect(office.mails[0].head).toContain("Content-Type: text/plain");
  expect(office.mails[0].body).toContain("QUIT");
});

test("a refused mail or text is tried again", async () => {
  office.isRefusing = true;
  await tell(await userWith(["three@example.com"]));
  await tell(await userWith(["5125550103"]));
  expect(server.errors.splice(0)).toHaveLength(2);
  office.isRefusing = false;
  await server.skip({ minutes: 5 });
  expect([office.mails.length, office.texts.length]).toEqual([1, 1]);
});

test("an owner with only a phone is texted about a request, and not about its routine end", async () => {
  const owner = await userWith(["5125550104"], { owner: true });
  const booking = await book(await server.user(), { listingId: (await createListing(owner)).id });
  await bringTo("returned", owner, booking);
  await server.skip({ days: 10 });
  expect(office.texts.map(({ text }) => text)).toEqual([expect.stringContaining("New request: Utility trailer")]);
});

test("support is told of work in a queue, at most once an hour until they look", async () => {
  const admin = await userWith(["staff@example.com"], { admin: true });
  const user = await server.user();
  const report = async () => user.post("/reports", { subject: "user", id: (await server.user()).id, reason: "Spam." });
  await user.post("/me/identity", { legalName: "Sample name", photos: [await uploadPhoto(user)] });
  await report();
  await report();
  await server.skip({ hours: 1 });
  await report();
  await server.sweep();

  const links = (await admin.get("/notices")).items.map(({ link }) => link);
  expect(links).toEqual(["/explore/flag-queue", "/explore/flag-queue", "/explore/identity-queue"]);
  expect(office.mails).toHaveLength(3);
});
