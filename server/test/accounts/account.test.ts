import { expect, test } from "vitest";

import { newRental } from "../support/bookings.ts";
import { expectSoundBooks } from "../support/invariants.ts";
import { uploadPhoto } from "../support/media.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

async function signIn(contact: string) {
  const { token, user } = await server.stranger.post("/auth/session", { contact, code: "any" });
  return { ...server.clientFor(token), id: user.id };
}
const statusOf = async (client, path = "/me") => (await client.try.get(path)).status;

test("every usual form of a phone number is one account", async () => {
  const forms = [
    "5125550123",
    "(512) 555-0123",
    "+1 512 555 0123",
    "1-512-555-0123",
    "\u202a512\u2011555\u20110123\u202c",
    "\u200e+1\u00a0(512)\u034f 555\u20130123\ufe0f\u3164",
    "tel:+1-512-555-0123",
  ];
  const ids = await Promise.all(forms.map(async (form) => (await signIn(form)).id));
  expect(new Set(ids).size).toBe(1);
});

test.each([
  ["J&K@example.com", "j&k@example.com"],
  ["o’neil+{x}=#1/b@example.com", "o'neil+{x}=#1/b@example.com"],
  ["mailto:\u200bsam@Bücher.example", "sam@xn--bcher-kva.example"],
])("%j is the address %j", async (typed, contact) => {
  expect((await (await signIn(typed)).get("/me")).contact).toBe(contact);
});

test.each([
  "555-0123",
  "a@b",
  "a..b@example.com",
  "a@example.com/x",
  "a@example.com, b@example.com",
  "+44 20 7946 0958",
  "512 555 0123 x4",
  "hello",
  " ",
])("%j is refused as a contact", async (contact) => {
  const { status, body } = await server.stranger.try.post("/auth/code", { contact });
  expect([status, body.errors[0].path]).toEqual([422, "contact"]);
});

test("a profile gets its city from its ZIP code, and others see only its public face", async () => {
  const user = await signIn("profile@example.com");
  const avatarUrl = await uploadPhoto(user);
  const saved = await user.patch("/me", { displayName: "  Sample\nrentér 🛠 ", zip: "78704-1234", avatarUrl });
  expect(saved).toMatchObject({ displayName: "Sample rentér 🛠", zip: "78704", city: "Austin, TX", avatarUrl });
  expect(await user.patch("/me", { isAdmin: true, idVerified: true })).toEqual(saved);
  expect((await user.try.patch("/me", { zip: "00000" })).body.errors[0].path).toBe("zip");
  expect(await statusOf(server.stranger, avatarUrl)).toBe(200);

  const other = await server.user();
  expect(Object.keys(await other.get(`/users/${user.id}`)).sort()).toEqual([
    "avatarUrl",
    "city",
    "createdAt",
    "displayName",
    "id",
    "idVerified",
    "isBlocked",
    "isFormer",
    "isOwner",
    "rating",
    "reviewCount",
  ]);
  expect((await other.try.patch("/me", { avatarUrl: await uploadPhoto(user) })).status).toBe(422);
});

test("signing out ends one session, or all of them", async () => {
  const [first, second, third] = await Promise.all([1, 2, 3].map(() => signIn("devices@example.com")));
  await first.delete("/auth/session");
  expect([await statusOf(first), await statusOf(second)]).toEqual([401, 200]);
  await second.delete("/auth/sessions");
  expect([await statusOf(second), await statusOf(third)]).toEqual([401, 401]);
});

test("deleting an account erases its name, contact and documents, and frees the contact", async () => {
  const [user, admin] = [await signIn("leaving@example.com"), await server.user({ admin: true })];
  const [avatarUrl, document] = [await uploadPhoto(user), await uploadPhoto(user)];
  await user.patch("/me", { displayName: "Sample leaver", zip: "78704", avatarUrl });
  await user.post("/me/identity", { legalName: "Sample leaver", photos: [document] });

  await user.delete("/me");
  const record = await admin.get(`/admin/users/${user.id}`);
  expect(record).toMatchObject({ standing: "deleted", displayName: "Former member", contact: null, identity: null });
  expect([await statusOf(user), await statusOf(admin, avatarUrl), await statusOf(admin, document)]).toEqual([
    401, 404, 404,
  ]);
  expect((await signIn("leaving@example.com")).id).not.toBe(user.id);
});

test("deletion waits for bookings and payouts, and then leaves the books whole", async () => {
  const { owner, renter, listing, path } = await newRental(server, { stage: "returned" });
  for (const user of [owner, renter]) {
    const { status, body } = await user.try.delete("/me");
    expect([status, body.message]).toEqual([409, expect.stringContaining(listing.title)]);
  }

  await server.skip({ hours: 49 });
  await renter.delete("/me");
  expect((await owner.get(path)).renter.displayName).toBe("Former member");
  expect((await owner.try.delete("/me")).body.code).toBe("account_in_use");

  await server.skip({ days: 14 });
  await owner.delete("/me");
  await expectSoundBooks(server);
});
