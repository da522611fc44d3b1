import { describe, expect, test } from "vitest";

import { inTransaction } from "../../src/kernel/context.ts";
import { subjectTotals } from "../../src/modules/ledger/index.ts";
import * as payments from "../../src/modules/payments/index.ts";
import { expectSoundBooks } from "../support/invariants.ts";
import { addMethod, providerTotals } from "../support/payments.ts";
import { serverForSuite } from "../support/server.ts";
import { openDeal } from "./harness.ts";

const server = serverForSuite();
const NOTHING = { held: 0, captured: 0, refunded: 0, paidOut: 0 };

describe("holds", () => {
  test("a rental is held, captured, earned and paid out", async () => {
    const deal = await openDeal(server);
    const hold = await deal.hold(14160);
    expect(await deal.totals()).toEqual({ ...NOTHING, held: 14160 });
    await deal.capture(hold);
    await deal.capture(hold);
    expect(await deal.totals()).toEqual({ ...NOTHING, captured: 14160 });

    await deal.earn(12000);
    await deal.earn(12000);
    expect(await subjectTotals(server.ctx, deal.subject.id)).toEqual({
      ...{ charged: 14160, ownerShare: 12000, fees: 2160 },
      ...{ platformAdded: 0, refunded: 0, tax: 0, unearned: 0 },
    });
    await server.skip({ days: 2 });
    expect((await providerTotals(server, deal.owner)).paidOut).toBe(12000);
    await expectSoundBooks(server);
  });

  test("a timeout is unknown, and ten retries make one hold", async () => {
    const deal = await openDeal(server, { token: "card_timeout" });
    const first = await deal.hold(5000, { key: "retried" });
    expect(() => payments.assertSucceeded(first)).toThrow(expect.objectContaining({ status: 504 }));
    for (let tries = 0; tries < 10; tries++) {
      expect(await deal.hold(5000, { key: "retried" })).toMatchObject({ id: first.id, status: "succeeded" });
    }
    expect((await deal.totals()).held).toBe(5000);
  });

  test("a hold that nothing claims is released within 15 minutes, even if it was never answered or sent", async () => {
    const deal = await openDeal(server, { token: "card_timeout" });
    const unanswered = await deal.hold(5000, { provisional: true });
    await deal.recordOnly((ctx) => payments.recordHolds(ctx, deal.method, [deal.request(700, { provisional: true })]));
    await server.skip({ minutes: 15 });
    expect(await deal.totals()).toEqual(NOTHING);
    expect(await payments.claimHolds(server.ctx, [unanswered.id])).toBe(false);
    await expectSoundBooks(server);
  });

  test("holds are claimed all together or not at all", async () => {
    const deal = await openDeal(server);
    const [kept, lost, declined] = [
      await deal.hold(1000, { provisional: true }),
      await deal.hold(2000, { provisional: true }),
      await deal.hold(66666, { provisional: true }),
    ];
    expect(() => payments.assertSucceeded(declined)).toThrow(expect.objectContaining({ status: 402 }));
    expect(await payments.claimHolds(server.ctx, [lost.id, declined.id])).toBe(false);
    expect(await payments.claimHolds(server.ctx, [kept.id])).toBe(true);
    await server.skip({ minutes: 15 });
    expect((await deal.totals()).held).toBe(1000);
  });

  test("what is recorded inside another module's transaction is sent when that commits, and not if it fails", async () => {
    const deal = await openDeal(server);
    const { id } = await deal.hold(5000);
    const release = async (ctx) => payments.performAfterCommit(ctx, await payments.recordRelease(ctx, id));
    const failing = inTransaction(server.ctx, (ctx) => release(ctx).then(() => Promise.reject(new Error("refused"))));
    await expect(failing).rejects.toThrow("refused");
    expect((await deal.totals()).held).toBe(5000);
    await inTransaction(server.ctx, release);
    expect((await deal.totals()).held).toBe(0);
  });

  test("a hold whose outcome is unknown can be released", async () => {
    const deal = await openDeal(server, { token: "card_timeout" });
    await deal.release(await deal.hold(5000));
    expect(await deal.totals()).toEqual(NOTHING);
    await expectSoundBooks(server);
  });

  test.each([
    ["card_ok", { ...NOTHING, captured: 5000 }],
    ["card_capture_fails", NOTHING],
  ])("a release behind an unanswered capture follows its outcome: %s", async (token, totals) => {
    const deal = await openDeal(server, { token });
    const hold = await deal.hold(5000);
    await deal.recordOnly((ctx) => payments.recordCapture(ctx, hold.id));
    await deal.release(hold);
    expect(await deal.totals()).toEqual(totals);
    await expectSoundBooks(server);
  });

  test("a released hold is not captured, and a lapsed one is declined", async () => {
    const deal = await openDeal(server);
    const [released, lapsed] = [await deal.hold(1000), await deal.hold(2000)];
    await deal.release(released);
    await expect(deal.capture(released)).rejects.toMatchObject({ status: 409 });
    await server.skip({ days: 7 });
    expect(payments.isLiveHold(await deal.read(lapsed), server.ctx.clock.now())).toBe(false);
    expect(await deal.capture(lapsed)).toMatchObject({ status: "declined", reason: expect.stringMatching(/lapsed/) });
    await deal.release(lapsed);
    await expectSoundBooks(server);
  });

  test("$500 approved against a $200 deposit captures $200 and takes $300 from the plan", async () => {
    const deal = await openDeal(server);
    await deal.capture(await deal.hold(20000, { purpose: "deposit" }), { purpose: "claim" });
    await deal.earn(50000, { fromPlan: 30000, fees: 0 });
    const totals = await subjectTotals(server.ctx, deal.subject.id);
    expect(totals).toMatchObject({ charged: 20000, platformAdded: 30000, ownerShare: 50000, unearned: 0 });
    await expectSoundBooks(server);
  });

  test("capturing part of a hold frees the rest", async () => {
    const deal = await openDeal(server);
    await deal.capture(await deal.hold(20000), { amount: 7500 });
    expect(await deal.totals()).toEqual({ ...NOTHING, captured: 7500 });
  });
});

describe("charges", () => {
  test.each(["card_declined", "card_capture_fails"])("a refused one leaves nothing behind: %s", async (token) => {
    const deal = await openDeal(server, { token });
    expect(await deal.charge(3540)).toMatchObject({ kind: "capture", status: "declined" });
    expect(await deal.totals()).toEqual(NOTHING);
    await expectSoundBooks(server);
  });

  test("the sweep finishes one that was recorded and never sent", async () => {
    const deal = await openDeal(server, { token: "card_timeout" });
    await deal.recordOnly((ctx) => payments.recordCharge(ctx, deal.method, deal.request(3540)));
    await server.skip({ minutes: 5 });
    expect(await deal.totals()).toEqual({ ...NOTHING, captured: 3540 });
    await expectSoundBooks(server);
  });
});

describe("refunds", () => {
  test("one spans the rental and its extension, once", async () => {
    const deal = await openDeal(server);
    await deal.charge(14160);
    await deal.charge(3540, { purpose: "extension" });
    expect(await deal.refund(17700, { key: "cancel" })).toBe(17700);
    expect(await deal.refund(17700, { key: "cancel" })).toBe(17700);
    expect(await deal.refund(0)).toBe(0);
    expect(await deal.totals()).toEqual({ ...NOTHING, captured: 17700, refunded: 17700 });
    await expectSoundBooks(server);
  });

  test("support's refund is the platform's cost, and leaves the owner's share whole", async () => {
    const deal = await openDeal(server);
    await deal.charge(11800);
    await deal.refund(4000, { atPlatformCost: true });
    await expect(deal.refund(7801, { atPlatformCost: true })).rejects.toMatchObject({ status: 422 });
    await deal.earn(10000);
    const totals = await subjectTotals(server.ctx, deal.subject.id);
    expect(totals).toMatchObject({ refunded: 4000, platformAdded: 4000, ownerShare: 10000, fees: 1800 });
  });

  test("a cancellation after support's refund gives back the rest, and no more", async () => {
    const deal = await openDeal(server);
    await deal.charge(11800);
    await deal.refund(4000, { atPlatformCost: true });
    expect(await deal.refund(11800)).toBe(7800);
    const totals = await subjectTotals(server.ctx, deal.subject.id);
    expect(totals).toMatchObject({ refunded: 11800, platformAdded: 0, unearned: 0 });
    await expectSoundBooks(server);
  });
});

describe("bank debits", () => {
  const debtsOf = async (deal) => (await deal.payer.get("/debts")).items;
  const payDebt = async (deal, token: string, fields = {}) => {
    const [{ id, outstanding }] = await debtsOf(deal);
    const body = { paymentMethodId: await addMethod(deal.payer, token), expectedTotal: outstanding, ...fields };
    return deal.payer.try.post(`/debts/${id}/pay`, body);
  };

  test("a refund and a payout are recorded at once and sent when the debit has cleared", async () => {
    await server.setClock("2027-08-05T15:00:00Z");
    const deal = await openDeal(server, { token: "bank_ok" });
    const hold = await deal.hold(1186);
    expect((await deal.totals()).held).toBe(0);
    expect(payments.outcomeOf(await deal.capture(hold))).toBe("succeeded");
    await deal.refund(503);
    await deal.earn(502, { reason: "cancellation" });

    await server.setClock("2027-08-11T14:59:00Z");
    expect((await deal.totals()).refunded).toBe(0);
    const [waiting] = (await deal.owner.get("/payouts")).items;
    expect(waiting).toMatchObject({ status: "pending", note: expect.stringMatching(/to clear/) });

    await server.setClock("2027-08-20T00:00:00Z");
    expect((await deal.totals()).refunded).toBe(503);
    const [paid] = (await deal.owner.get("/payouts")).items;
    expect(paid).toMatchObject({ status: "paid", paidAt: "2027-08-13T15:00:00.000Z" });
    await expectSoundBooks(server);
  });

  test("one that comes back is a debt that stops new orders until it is paid, and the owner is still paid", async () => {
    const deal = await openDeal(server, { token: "bank_returned" });
    await deal.charge(11800);
    await deal.earn(10000);
    await server.skip({ days: 10 });
    const mayPay = () => payments.assertMayPay(server.ctx, deal.payer.id, deal.method.id);
    const flags = () => server.ctx.db.selectFrom("flags").selectAll().where("userId", "=", deal.payer.id).execute();
    expect(await debtsOf(deal)).toMatchObject([{ outstanding: 11800 }]);
    expect(await flags()).toMatchObject([{ kind: "debt", status: "open", bookingId: deal.subject.id }]);
    await expect(mayPay()).rejects.toMatchObject({ status: 402, code: "debt" });
    expect((await providerTotals(server, deal.owner)).paidOut).toBe(10000);

    const [{ id }] = await debtsOf(deal);
    const strangersTry = { paymentMethodId: await addMethod(deal.owner), expectedTotal: 11800 };
    expect((await deal.owner.try.post(`/debts/${id}/pay`, strangersTry)).status).toBe(404);
    expect((await payDebt(deal, "bank_ok")).status).toBe(422);
    expect((await payDebt(deal, "card_ok", { expectedTotal: 1 })).status).toBe(409);
    expect((await payDebt(deal, "card_declined")).status).toBe(402);
    expect((await payDebt(deal, "card_timeout")).status).toBe(504);
    expect((await payDebt(deal, "card_ok")).status).toBe(504);
    expect((await payDebt(deal, "card_ok")).status).toBe(200);

    expect(await deal.totals()).toEqual({ ...NOTHING, captured: 11800 });
    expect(await flags()).toMatchObject([{ status: "closed" }]);
    await expect(mayPay()).resolves.toMatchObject({ id: deal.method.id });
    await expectSoundBooks(server);
  });

  test("a refund of a charge that came back comes off the debt, or goes to the card that paid it", async () => {
    const deal = await openDeal(server, { token: "bank_returned" });
    await deal.charge(11800);
    await server.skip({ days: 10 });
    await deal.refund(1800);
    expect(await debtsOf(deal)).toMatchObject([{ outstanding: 10000 }]);
    await payDebt(deal, "card_ok");
    await deal.refund(10000);
    expect(await deal.totals()).toEqual({ ...NOTHING, captured: 10000, refunded: 10000 });
    await expectSoundBooks(server);
  });

  test("a refund waits for an unanswered payment of the debt, and follows its outcome", async () => {
    const deal = await openDeal(server, { token: "bank_returned" });
    await deal.charge(11800);
    await server.skip({ days: 10 });
    expect((await payDebt(deal, "card_timeout")).status).toBe(504);
    await deal.refund(11800);
    await server.skip({ minutes: 10 });
    expect(await deal.totals()).toEqual({ ...NOTHING, captured: 11800, refunded: 11800 });
    await expectSoundBooks(server);
  });
});
