import { expect, test } from "vitest";

import { book, bringTo, newRental, orderFor } from "../support/bookings.ts";
import { brokenInvariants, expectSoundBooks } from "../support/invariants.ts";
import { createListing } from "../support/listings.ts";
import { addMethod, providerTotals } from "../support/payments.ts";
import { serverForSuite } from "../support/server.ts";
import { openDeal } from "./harness.ts";

const server = serverForSuite();

const debtsOf = async (user) => (await user.get("/debts")).items;
const noticesOf = async (user) => (await user.get("/notices")).items.map(({ title }) => title);
const openFlags = async () =>
  await server.ctx.db.selectFrom("flags").selectAll().where("status", "=", "open").execute();
const paidBy = async (user) => {
  const { captured, refunded } = await providerTotals(server, user);
  return captured - refunded;
};
async function payDebt(user, token?: string) {
  const [{ id, outstanding }] = await debtsOf(user);
  await user.post(`/debts/${id}/pay`, { paymentMethodId: await addMethod(user, token), expectedTotal: outstanding });
}

test("a dispute of a whole rental is a debt, and the owner is paid regardless", async () => {
  const { owner, renter, path } = await newRental(server, { stage: "returned", token: "card_disputed" });
  await server.skip({ days: 5 });
  expect(await debtsOf(renter)).toMatchObject([{ outstanding: 14_160 }]);
  expect((await renter.get("/payments")).items).toContainEqual(expect.objectContaining({ state: "disputed" }));
  expect((await owner.get(path)).status).toBe("completed");
  expect((await providerTotals(server, owner)).paidOut).toBe(12_000);
  await expectSoundBooks(server);
});

test.each([
  ["left unpaid", 0, false, 0],
  ["paid", 0, true, 0],
  ["left unpaid, with a refund that the charge can still cover", 4000, false, 0],
  ["left unpaid, with a refund that it can't", 9000, false, 0],
  ["paid, and then a refund", 9000, true, 1000],
  ["paid, and a refund after the win", 0, true, 10_000],
])("a dispute of half that is won, %s, ends at the bill", async (_name, refundBefore, isPaid, refundAfter) => {
  const deal = await openDeal(server, { token: "card_dispute_won" });
  await deal.charge(10_000);
  await server.skip({ days: 4 });
  expect(await debtsOf(deal.payer)).toMatchObject([{ outstanding: 5000 }]);
  if (isPaid) await payDebt(deal.payer);
  if (refundBefore) await deal.refund(refundBefore);
  await expectSoundBooks(server);

  await server.skip({ days: 30 });
  if (refundAfter) await deal.refund(refundAfter);
  await expectSoundBooks(server);
  expect([await debtsOf(deal.payer), await paidBy(deal.payer)]).toEqual([[], 10_000 - refundBefore - refundAfter]);
});

test("a dispute that is won pays back from the charge what a refund has taken from a disputed repayment", async () => {
  const deal = await openDeal(server, { token: "card_dispute_won" });
  await deal.charge(10_000);
  await server.skip({ days: 4 });
  await payDebt(deal.payer, "card_disputed");
  await server.skip({ days: 4 });
  await payDebt(deal.payer);
  await deal.refund(5000);
  await deal.refund(5000);
  await server.skip({ days: 30 });
  await expectSoundBooks(server);
  expect([await debtsOf(deal.payer), await paidBy(deal.payer)]).toEqual([[], 0]);
});

test("a dispute whose notice is lost is found that night, and raises no alarm about the books", async () => {
  const deal = await openDeal(server, { token: "card_disputed" });
  const { id } = await deal.charge(1000);
  await server.ctx.providers.payments.acknowledge([`${id}/disputedAt`]);
  await server.skip({ days: 4 });
  expect(await debtsOf(deal.payer)).toMatchObject([{ outstanding: 1000 }]);
  expect(JSON.stringify(await openFlags())).not.toMatch(/nightly check/);
});

test("a payout refused for the marketplace's balance is flagged and sent again, and the owner is not blamed", async () => {
  const deal = await openDeal(server);
  await deal.owner.put("/me/payout-account", { token: "bank_balance_short" });
  await deal.charge(5000);
  await deal.earn(5000);
  expect(JSON.stringify(await openFlags())).toMatch(/balance is short/);
  expect((await deal.owner.get("/payouts")).items).toMatchObject([{ status: "pending" }]);
  await expectSoundBooks(server);

  await server.skip({ days: 3 });
  expect((await deal.owner.get("/payouts")).items).toMatchObject([{ status: "paid", amount: 5000 }]);
  expect(await noticesOf(deal.owner)).not.toContain("Update bank details");
});

test("the payer of a debit that is too old is asked once where its refund should go", async () => {
  const deal = await openDeal(server, { token: "bank_ok" });
  const { payer } = deal;
  await deal.charge(5000);
  await server.skip({ days: 100 });
  await deal.refund(2000);
  await server.skip({ days: 5 });
  await expectSoundBooks(server);
  expect((await noticesOf(payer)).filter((title) => title === "Where should we send your $20.00?")).toHaveLength(1);

  const waiting = async () => (await payer.get("/refunds/waiting")).items;
  const direct = async (by, id, token) =>
    (await by.try.post(`/refunds/${id}/destination`, { paymentMethodId: await addMethod(by, token) })).status;
  const [first] = await waiting();
  expect(await direct(await server.user(), first.id, "card_ok")).toBe(404);
  expect(await direct(payer, first.id, "bank_closed")).toBe(402);
  const [second] = await waiting();
  expect(await direct(payer, second.id, "card_ok")).toBe(200);
  expect(await direct(payer, second.id, "card_ok")).toBe(409);
  expect([await waiting(), await paidBy(payer)]).toEqual([[], 3000]);
  await expectSoundBooks(server);
});

test("a new bank account shows as waiting, and pays only once it is verified", async () => {
  const [owner, renter] = [await server.user({ owner: true }), await server.user()];
  const day = new Date(server.ctx.clock.now().getTime() + 20 * 86_400_000).toISOString().slice(0, 10);
  const item = { listingId: (await createListing(owner, { deposit: 0 })).id, start: day, end: day };
  const methodId = await addMethod(renter, "bank_unverified");
  expect((await renter.get("/payment-methods")).items).toMatchObject([{ isWaiting: true }]);
  const { status, body } = await renter.try.post("/checkout", await orderFor(renter, [item], methodId));
  expect([status, body.errors]).toEqual([
    422,
    [{ path: "paymentMethodId", message: expect.stringMatching(/verified/) }],
  ]);

  await server.skip({ days: 2, hours: 1 });
  expect((await noticesOf(renter))[0]).toMatch(/is verified$/);
  expect((await bringTo("approved", owner, await book(renter, item, methodId))).status).toBe("approved");
});

test("money that went to another account is listed, and the nightly check flags it", async () => {
  const deal = await openDeal(server);
  await deal.charge(5000);
  await deal.earn(5000);
  await server.ctx.db
    .updateTable("providerOperations")
    .set({ instrumentId: "another_account" })
    .where((where) => where.and({ customerId: deal.owner.id, kind: "payout" }))
    .execute();
  expect(await brokenInvariants(server.ctx)).toEqual([
    expect.stringMatching(/payout, pending, account another_account/),
  ]);

  await server.skip({ days: 1 });
  await server.skip({ days: 1 });
  expect((await openFlags()).filter(({ reason }) => /nightly check found 1 difference/.test(reason))).toHaveLength(1);
});
