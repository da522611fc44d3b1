import { randomUUID } from "node:crypto";

import { beforeAll, expect, test } from "vitest";

import { closeFlag, raiseFlag } from "../../src/modules/moderation/index.ts";
import { book, newRental } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { providerTotals } from "../support/payments.ts";
import { type TestUser, serverForSuite } from "../support/server.ts";

const server = serverForSuite();
let admin: TestUser;
beforeAll(async () => void (admin = await server.user({ admin: true })));

const flagsOn = async (user, status = "open") =>
  (await admin.get(`/admin/flags?userId=${user.id}&status=${status}`)).items;
const auditOf = async (user) =>
  (await admin.get(`/admin/actions?userId=${user.id}`)).items.map(({ action, reason }) => [action, reason]);

test("identity documents are refused with a reason, sent again and approved once", async () => {
  const [user, other] = [await server.user(), await server.user()];
  const documents = { legalName: "Sample owner", photos: [await uploadPhoto(user)] };
  const first = await user.post("/me/identity", documents);
  expect((await user.try.post("/me/identity", documents)).status).toBe(409);
  expect((await admin.get("/admin/identities")).items).toMatchObject([{ ...documents, user: { id: user.id } }]);
  expect((await admin.get("/admin/queues")).identities).toBe(1);
  const opens = await Promise.all([admin, other, server.stranger].map((client) => client.try.get(documents.photos[0])));
  expect(opens.map(({ status }) => status)).toEqual([200, 404, 401]);

  expect((await admin.try.post(`/admin/identities/${first.id}/refuse`)).status).toBe(422);
  await admin.post(`/admin/identities/${first.id}/refuse`, { reason: "It is blurred." });
  expect((await user.get("/me/identity")).check).toMatchObject({ status: "refused", reason: "It is blurred." });
  expect((await user.get("/me")).idVerified).toBe(false);

  const second = await user.post("/me/identity", documents);
  const approvals = await Promise.all([1, 2].map(() => admin.try.post(`/admin/identities/${second.id}/approve`)));
  expect(approvals.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await user.get("/me")).toMatchObject({ idVerified: true, isOwner: true });
  expect((await user.get("/notices")).items.map(({ title }) => title)).toEqual([
    "Your identity is verified",
    "Please send your ID again",
  ]);
  expect(await auditOf(user)).toEqual([
    ["Verified an identity", "The documents are valid and match the name."],
    ["Refused identity documents", "It is blurred."],
  ]);
});

test("a report waits in the queue once, until an admin closes it with a reason", async () => {
  const [reporter, user] = [await server.user(), await server.user()];
  const report = { subject: "user", id: user.id, reason: "Asked to be paid in cash." };
  await reporter.post("/reports", report);
  expect((await reporter.try.post("/reports", report)).status).toBe(409);
  expect((await user.try.post("/reports", report)).status).toBe(409);
  expect((await user.try.post("/reports", { ...report, subject: "listing" })).status).toBe(404);

  const [flag, ...others] = await flagsOn(user);
  expect([flag, others]).toMatchObject([{ kind: "report", reason: report.reason, reporter: { id: reporter.id } }, []]);
  await admin.post(`/admin/flags/${flag.id}/close`, { reason: "Warned." });
  expect((await admin.try.post(`/admin/flags/${flag.id}/close`, { reason: "Again." })).status).toBe(409);
  expect(await flagsOn(user, "closed")).toMatchObject([{ id: flag.id, resolution: "Warned." }]);
  expect(await auditOf(user)).toEqual([["Closed a flag: Report", "Warned."]]);
});

test("a reported listing is flagged against its owner, and taking it down closes the flag", async () => {
  const owner = await server.user({ owner: true });
  const listing = await createListing(owner);
  await (await server.user()).post("/reports", { subject: "listing", id: listing.id, reason: "It is stolen." });
  expect(await flagsOn(owner)).toMatchObject([{ listingId: listing.id, reason: `${listing.title}: It is stolen.` }]);

  await admin.post(`/admin/listings/${listing.id}/take-down`, { reason: "Police report." });
  expect(await flagsOn(owner)).toEqual([]);
});

test("a booking's dispute can't be dismissed, only settled", async () => {
  const user = await server.user();
  const dispute = { kind: "dispute", bookingId: randomUUID() } as const;
  await Promise.all([1, 2].map(() => raiseFlag(server.ctx, { ...dispute, userId: user.id, reason: "No-show." })));
  const flags = await flagsOn(user);
  expect(flags).toHaveLength(1);
  expect((await admin.try.post(`/admin/flags/${flags[0].id}/close`, { reason: "Fine." })).status).toBe(409);

  await closeFlag(server.ctx, { ...dispute, resolution: "Refunded." });
  expect(await flagsOn(user)).toEqual([]);
});

test("a suspended account is signed out and kept out until it is reinstated", async () => {
  const signIn = () => server.stranger.try.post("/auth/session", { contact: "paused@example.com", code: "1" });
  const { token, user } = (await signIn()).body;
  await admin.post(`/admin/users/${user.id}/suspend`, { reason: "Stolen card." });
  expect((await server.clientFor(token).try.get("/me")).status).toBe(401);
  expect(await signIn()).toMatchObject({ status: 403, body: { code: "suspended" } });
  expect((await admin.try.post(`/admin/users/${admin.id}/suspend`, { reason: "Slip." })).status).toBe(409);

  await admin.post(`/admin/users/${user.id}/reinstate`, { reason: "It was theirs." });
  expect((await signIn()).status).toBe(200);
  expect((await server.clientFor(token).try.get("/me")).status).toBe(401);
  expect(await auditOf(user)).toEqual([
    ["Reinstated an account", "It was theirs."],
    ["Suspended an account", "Stolen card."],
  ]);
});

test("suspending an owner turns their listing off, ends their requests and refers their bookings", async () => {
  const { owner, listing, booking } = await newRental(server, { stage: "approved" });
  const renter = await server.user();
  const request = await book(renter, { listingId: listing.id, start: "2027-07-01", end: "2027-07-02" });
  await admin.post(`/admin/users/${owner.id}/suspend`, { reason: "Stolen goods." });
  await server.sweep();

  expect((await admin.get(`/listings/${listing.id}`)).active).toBe(false);
  expect((await renter.get(`/bookings/${request.id}`)).status).toBe("declined");
  expect((await providerTotals(server, renter)).held).toBe(0);
  expect((await admin.get("/admin/flags")).items).toContainEqual(
    expect.objectContaining({ kind: "dispute", bookingId: booking.id }),
  );
});

test("support finds a user by name, email, phone or id, as typed", async () => {
  const signIn = async (contact) => (await server.stranger.post("/auth/session", { contact, code: "1" })).user;
  const named = await server.user({ displayName: "Sample o'clock-café" });
  const [mailed, phoned] = [await signIn("deck.builder@example.org"), await signIn("5125550188")];
  const find = async (q) => (await admin.get(`/admin/users?q=${encodeURIComponent(q)}`)).items.map(({ id }) => id);

  for (const q of ["O'CLOCK", "café sam", "CAFE", "cafe\u0301", named.id]) expect(await find(q), q).toEqual([named.id]);
  for (const q of ["Deck.Builder@example.org", "deck.bu", "builder@"]) expect(await find(q), q).toEqual([mailed.id]);
  expect(await find("(512) 555-0188")).toEqual([phoned.id]);
  for (const q of ["%", "' & !", "nobody:*"]) expect(await find(q), q).toEqual([]);
});
