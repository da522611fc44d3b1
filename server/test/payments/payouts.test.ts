import { describe, expect, test } from "vitest";

import { readNotices } from "../../src/modules/payments/jobs.ts";
import { expectSoundBooks } from "../support/invariants.ts";
import { providerTotals } from "../support/payments.ts";
import { serverForSuite } from "../support/server.ts";
import { openDeal } from "./harness.ts";

let repeatedNotices = [];
const server = serverForSuite({
  providers: ({ payments }) => ({
    payments: { ...payments, notices: async () => [...repeatedNotices.splice(0), ...(await payments.notices())] },
  }),
});

async function earn(amount: number, parties = {}) {
  const deal = await openDeal(server, parties);
  await deal.charge(amount + 1800);
  await deal.earn(amount);
  return deal;
}

async function ownerPaidInto(token: string) {
  const owner = await server.user({ owner: true });
  await owner.put("/me/payout-account", { token });
  return owner;
}

const payoutsOf = async (owner) => (await owner.get("/payouts")).items;
const statusesOf = async (owner) => (await payoutsOf(owner)).map(({ status }) => status);
const paidOut = async (owner) => (await providerTotals(server, owner)).paidOut;

describe("payouts", () => {
  test("one is pending for two days, then paid", async () => {
    const { owner, payer, subject } = await earn(10000);
    expect(await payoutsOf(owner)).toMatchObject([
      { ownerId: owner.id, bookingId: subject.id, amount: 10000, status: "pending", paidAt: null },
    ]);
    expect(await payoutsOf(payer)).toEqual([]);
    expect(await owner.get("/payouts/summary")).toMatchObject({ balance: 0, inTransit: 10000, paid: 0 });

    await server.skip({ days: 30 });
    expect(await payoutsOf(owner)).toMatchObject([{ status: "paid", paidAt: "2027-05-05T15:00:00.000Z" }]);
    const summary = await owner.get("/payouts/summary");
    expect(summary).toMatchObject({ balance: 0, inTransit: 0, paid: 10000, statementYears: [2027] });
    expect(summary.months.slice(-2)).toEqual([
      { month: "2027-05", earned: 10000 },
      { month: "2027-06", earned: 0 },
    ]);
  });

  test("a failure stops further transfers until the details change, and then all are sent", async () => {
    const owner = await ownerPaidInto("bank_closed");
    await earn(10000, { owner });
    await server.skip({ days: 2 });
    await earn(5000, { owner });
    await server.skip({ days: 5 });
    expect(await statusesOf(owner)).toEqual(["pending", "failed"]);
    expect(await owner.get("/payouts/summary")).toMatchObject({ balance: 15000, account: { status: "failed" } });
    expect((await owner.get("/notices")).items).toMatchObject([{ title: "Update bank details" }]);

    await owner.put("/me/payout-account", { token: "bank_ok" });
    await owner.put("/me/payout-account", { token: "bank_ok" });
    await server.skip({ days: 2 });
    expect(await statusesOf(owner)).toEqual(["paid", "paid"]);
    expect(await paidOut(owner)).toBe(15000);
    await expectSoundBooks(server);
  });

  test("a payout bounces after it was paid and the notice comes twice: the balance is restored once", async () => {
    const owner = await ownerPaidInto("bank_returned");
    await earn(10000, { owner });
    await server.skip({ days: 2 });
    expect(await statusesOf(owner)).toEqual(["paid"]);
    const [{ key }] = (await server.ctx.providers.payments.statement({ userId: owner.id })).items;

    // Only the notice can tell of it: the job that would have looked is gone.
    await server.ctx.db.deleteFrom("jobs").where("subject", "=", key).execute();
    await server.skip({ days: 3 });
    expect(await statusesOf(owner)).toEqual(["failed"]);
    repeatedNotices = ["bounced", "bounced", "arrived"].map((id) => ({ id, key })).concat({ id: "x", key: "not ours" });
    await readNotices.run(server.ctx, "");
    expect(repeatedNotices).toEqual([]);

    expect(await payoutsOf(owner)).toMatchObject([{ status: "failed", paidAt: null }]);
    expect(await owner.get("/payouts/summary")).toMatchObject({ balance: 10000, paid: 0 });
    await expectSoundBooks(server);
  });

  test("a transfer that fails after the details have changed goes to the new account by itself", async () => {
    const owner = await ownerPaidInto("bank_closed");
    await earn(10000, { owner });
    await owner.put("/me/payout-account", { token: "bank_ok" });
    await server.skip({ days: 4 });
    const { items: transfers } = await server.ctx.providers.payments.statement({ userId: owner.id });
    expect(transfers).toHaveLength(2);
    expect(await paidOut(owner)).toBe(10000);
    expect(await owner.get("/me/payout-account")).toMatchObject({ status: "ready" });
  });

  test("an owner with no bank details is asked for them, and paid once they are given", async () => {
    const owner = await server.user();
    await earn(10000, { owner });
    expect(await payoutsOf(owner)).toMatchObject([{ status: "pending", note: "Waiting for your bank details." }]);
    expect((await owner.try.put("/me/payout-account", { token: "card_ok" })).status).toBe(422);
    await owner.put("/me/payout-account", { token: " BANK_OK " });
    await server.skip({ days: 2 });
    expect(await paidOut(owner)).toBe(10000);
    await expectSoundBooks(server);
  });
});

test("a statement keeps New Year's Eve in its year, carries the balance over, and no cell of it starts a formula", async () => {
  await server.setClock("2027-12-31T21:00:00-06:00");
  const owner = await ownerPaidInto("bank_closed");
  const { subject } = await earn(120050, { owner, title: '=HYPERLINK("x"), saw' });
  await server.skip({ days: 3 });

  const reference = `booking ${subject.id.slice(-8).toUpperCase()}`;
  const lastYear = (await owner.get("/payouts/statement?year=2027")).trim().split("\r\n");
  expect(lastYear.slice(1)).toEqual([
    `"2027-12-31","Earned","Rental: =HYPERLINK(""x""), saw","${reference}","1200.50",,,"1200.50",,,,,"1200.50","0.00","0.00","0.00","0.00"`,
    `"2027-12-31","Sent to your bank","'=HYPERLINK(""x""), saw","${reference}",,"1200.50",,"0.00",,,,,,,,,`,
  ]);
  const { body, headers } = await owner.try.get("/payouts/statement?year=2028");
  expect(headers.get("content-type")).toMatch(/^text\/csv/);
  expect(body.trim().split("\r\n").slice(1)).toEqual([expect.stringMatching(/"Returned by your bank".*"1200.50",+$/)]);
  expect((await owner.try.get("/payouts/statement?year=soon")).status).toBe(422);
});
