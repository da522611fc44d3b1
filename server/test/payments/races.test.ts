import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { subjectTotals } from "../../src/modules/ledger/index.ts";
import * as payments from "../../src/modules/payments/index.ts";
import { followUp } from "../../src/modules/payments/jobs.ts";
import { times } from "../support/at-once.ts";
import { brokenInvariants, expectSoundBooks } from "../support/invariants.ts";
import { addMethod, providerTotals } from "../support/payments.ts";
import { hasPostgres, serverForSuite } from "../support/server.ts";
import { openDeal } from "./harness.ts";

/** What happens to each of the next provider calls. Once it is empty, they all work. */
let faults: string[] = [];
const faultsMet = new Set<string>();

function withFaults(provider) {
  const faulty = (name: string) => async (call) => {
    const fault = faults.shift();
    if (fault) faultsMet.add(fault);
    if (fault === "never arrives") throw new Error("connection refused");
    const answer = await provider[name](call);
    if (fault === "arrives twice") await provider[name](call);
    if (fault !== "answer lost") return answer;
    return name === "lookUp" ? call.map(() => ({ status: "unknown" })) : { status: "unknown" };
  };
  const names = ["hold", "capture", "release", "refund", "payout", "lookUp"];
  return { ...provider, ...Object.fromEntries(names.map((name) => [name, faulty(name)])) };
}

describe.skipIf(!hasPostgres)("on PostgreSQL", () => {
  const server = serverForSuite({
    database: "postgres",
    providers: ({ payments: provider }) => ({ payments: withFaults(provider) }),
  });

  test("requests and the sweep that race to finish one capture post it and tell of it once", async () => {
    const deal = await openDeal(server);
    const hold = await deal.hold(5000);
    const capture = await deal.recordOnly((ctx) => payments.recordCapture(ctx, hold.id));
    const told = [];
    const ctx = { ...server.ctx, listeners: new Map([[payments.outcomesRecorded, [(_, ops) => told.push(...ops)]]]) };
    await times(5, () => Promise.all([payments.performOperations(ctx, [capture]), followUp.run(ctx, capture.id)]));
    expect(told).toMatchObject([{ id: capture.id, status: "succeeded" }]);
    expect((await subjectTotals(server.ctx, deal.subject.id)).charged).toBe(5000);
  });

  test("a capture racing a release has one outcome, and the money matches it", async () => {
    const outcomes = await times(12, async (index) => {
      const deal = await openDeal(server);
      const hold = await deal.hold(5000);
      // Started together, the capture always wins.
      async function afterReads(count: number, move: (hold) => Promise<unknown>) {
        for (let read = 0; read < count; read++) await deal.read(hold);
        return move(hold);
      }
      const [capture, release] = await Promise.allSettled([
        afterReads(index, deal.capture),
        afterReads(4, deal.release),
      ]);
      expect(release.status).toBe("fulfilled");
      if (capture.status === "rejected") expect(capture.reason).toMatchObject({ status: 409 });
      expect(await deal.totals()).toMatchObject({ held: 0, captured: capture.status === "fulfilled" ? 5000 : 0 });
      return capture.status;
    });
    expect(new Set(outcomes)).toEqual(new Set(["fulfilled", "rejected"]));
    await expectSoundBooks(server);
  });

  test("racing refunds under one key refund once, and under many never pass the charge", async () => {
    const deal = await openDeal(server);
    await deal.charge(10000);
    await times(8, () => deal.refund(3000, { key: "cancel" }));
    await times(8, () => deal.refund(3000, { atPlatformCost: true }).catch((error) => expect(error.status).toBe(422)));
    expect((await deal.totals()).refunded).toBe(9000);
    await expectSoundBooks(server);
  });

  test("a debt paid from several taps and cards at once is charged once", async () => {
    const deal = await openDeal(server, { token: "bank_returned" });
    await deal.charge(10000);
    await server.skip({ days: 10 });
    const [{ id }] = (await deal.payer.get("/debts")).items;
    const cards = await times(6, () => addMethod(deal.payer));
    await Promise.all(
      cards.map((paymentMethodId) => deal.payer.post(`/debts/${id}/pay`, { paymentMethodId, expectedTotal: 10000 })),
    );
    expect((await deal.totals()).captured).toBe(10000);
    await expectSoundBooks(server);
  });

  test("bank details saved several times while the sweep runs send a failed payout once", async () => {
    const deal = await openDeal(server);
    await deal.owner.put("/me/payout-account", { token: "bank_closed" });
    await deal.charge(10000);
    await deal.earn(10000);
    await server.skip({ days: 2 });
    await times(6, () => Promise.all([deal.owner.put("/me/payout-account", { token: "bank_ok" }), server.sweep()]));
    await server.skip({ days: 3 });
    expect((await providerTotals(server, deal.owner)).paidOut).toBe(10000);
  });

  test("an attempt that the provider never answers shows in reconciliation after an hour", async () => {
    const deal = await openDeal(server);
    await deal.charge(10000);
    faults = Array(100).fill("never arrives");
    await deal.refund(10000);
    await server.skip({ minutes: 61 });
    const { differences } = await (await server.user({ admin: true })).get("/admin/reconciliation");
    expect(differences).toMatchObject([{ ours: "$100.00 refund, unanswered", theirs: "Nothing" }]);
    faults = [];
    await server.skip({ hours: 1 });
    expect((await deal.totals()).refunded).toBe(10000);
  });

  test("whatever races, is lost or repeats, the books are sound and agree once the faults stop", async () => {
    const STEPS = {
      capture: (deal, hold) => deal.capture(hold),
      captureAndDie: (deal, hold) => deal.recordOnly((ctx) => payments.recordCapture(ctx, hold.id)),
      release: (deal, hold) => deal.release(hold),
      extend: (deal) => deal.charge(700, { purpose: "extension" }),
      refund: (deal) => deal.refund(1500),
      supportRefund: (deal) => deal.refund(900, { atPlatformCost: true }),
      earn: (deal) => deal.earn(1000, { fees: 180 }),
      newBank: (deal) => deal.owner.put("/me/payout-account", { token: "bank_ok" }),
      async payDebt({ payer }) {
        for (const { id, outstanding } of (await payer.get("/debts")).items) {
          const body = { paymentMethodId: await addMethod(payer), expectedTotal: outstanding };
          expect((await payer.try.post(`/debts/${id}/pay`, body)).status).toBeOneOf([200, 409, 504]);
        }
      },
      sweep: () => server.sweep(),
    };
    const FAULTS = ["never arrives", "answer lost", "arrives twice"];
    const stepsDone = new Set<string>();
    const isRefusal = (error) => [409, 422].includes(error.status) || /^Can't (refund|earn)/.test(error.message);
    const round = fc.record({
      together: fc.array(fc.constantFrom(...Object.keys(STEPS)), { minLength: 2, maxLength: 4 }),
      thenDays: fc.constantFrom(0, 0, 2, 4, 9),
    });
    const story = fc.record({
      token: fc.constantFrom(
        "card_ok",
        "card_timeout",
        "card_capture_fails",
        "bank_ok",
        "bank_returned",
        "bank_returned",
      ),
      bank: fc.constantFrom("bank_ok", "bank_closed", "bank_returned"),
      calls: fc.array(fc.constantFrom("works", ...FAULTS), {
        minLength: 25,
        maxLength: 25,
      }),
      rounds: fc.array(round, { minLength: 4, maxLength: 6 }),
    });

    const property = fc.asyncProperty(story, async ({ token, bank, calls, rounds }) => {
      const deal = await openDeal(server, { token });
      await deal.owner.put("/me/payout-account", { token: bank });
      faults = [...calls];
      const hold = await deal.hold(5000);
      for (const { together, thenDays } of rounds) {
        const results = await Promise.allSettled(together.map((step) => STEPS[step](deal, hold)));
        for (const [index, result] of results.entries()) {
          if (result.status === "fulfilled") stepsDone.add(together[index]);
          else if (!isRefusal(result.reason)) throw result.reason;
        }
        await server.skip({ days: thenDays });
        expect(await brokenInvariants(server.ctx, { atRest: false })).toEqual([]);
      }
      faults = [];
      await server.skip({ hours: 3 });
      expect(await brokenInvariants(server.ctx)).toEqual([]);
    });
    faultsMet.clear();
    await fc.assert(property, { seed: 7, numRuns: Number(process.env.PAYMENT_STORIES ?? 12), endOnFailure: true });
    expect(stepsDone).toEqual(new Set(Object.keys(STEPS)));
    expect(faultsMet).toEqual(new Set(["works", ...FAULTS]));
  });
});
