import { randomUUID } from "node:crypto";

import { sql } from "kysely";
import { describe, expect, test } from "vitest";

import { credit, debit, postEntry } from "../../src/modules/ledger/index.ts";
import * as payments from "../../src/modules/payments/index.ts";
import { brokenInvariants } from "../support/invariants.ts";
import { addMethod } from "../support/payments.ts";
import { serverForSuite } from "../support/server.ts";
import { openDeal } from "./harness.ts";

/** While set, every method that is saved is this one card. */
let oneCard: string | undefined;
const server = serverForSuite({
  providers: ({ payments: provider }) => ({
    payments: {
      ...provider,
      async addMethod(userId, token) {
        const saved = await provider.addMethod(userId, token);
        return oneCard ? { instrument: { ...saved.instrument, fingerprint: oneCard } } : saved;
      },
    },
  }),
});

describe("payment methods", () => {
  const methodsOf = async (user) =>
    (await user.get("/payment-methods")).items.map(({ id, isDefault }) => [id, isDefault]);

  test("exactly one is the default, as they are added, chosen and removed", async () => {
    const user = await server.user();
    const [first, second] = [await addMethod(user), await addMethod(user, "bank_ok")];
    expect(await methodsOf(user)).toEqual([
      [first, true],
      [second, false],
    ]);
    await user.post(`/payment-methods/${second}/default`);
    expect(await methodsOf(user)).toEqual([
      [second, true],
      [first, false],
    ]);
    await user.delete(`/payment-methods/${second}`);
    expect(await methodsOf(user)).toEqual([[first, true]]);

    await server.sweep();
    expect(await server.ctx.providers.payments.listMethods(user.id)).toHaveLength(1);
    await expect(payments.assertMayPay(server.ctx, user.id, second)).rejects.toMatchObject({ status: 422 });
  });

  test("a card number is refused at its field, and nobody can use or change another's method", async () => {
    const [user, other] = [await server.user(), await server.user()];
    const refused = await user.try.post("/payment-methods", { token: "4242 4242 4242 4242" });
    expect(refused).toMatchObject({ status: 422, body: { errors: [{ path: "token" }] } });

    const id = await addMethod(user);
    expect((await other.try.delete(`/payment-methods/${id}`)).status).toBe(404);
    expect((await other.try.post(`/payment-methods/${id}/default`)).status).toBe(404);
    await expect(payments.assertMayPay(server.ctx, other.id, id)).rejects.toMatchObject({ status: 422 });
  });

  test("one that holds money can't be removed, and a removed one still takes its refund", async () => {
    const deal = await openDeal(server);
    const hold = await deal.hold(5000);
    const remove = () => deal.payer.try.delete(`/payment-methods/${deal.method.id}`);
    expect(await remove()).toMatchObject({ status: 409, body: { message: expect.stringMatching(/Utility trailer/) } });
    await deal.capture(hold);
    expect((await remove()).status).toBe(200);
    await server.sweep();
    await deal.refund(5000);
    expect((await deal.totals()).refunded).toBe(5000);
  });
});

describe("what people see", () => {
  test("the payer's history and each side's timeline", async () => {
    const deal = await openDeal(server);
    await deal.hold(66666);
    await deal.capture(await deal.hold(1186));
    await deal.release(await deal.hold(20000, { purpose: "deposit" }));
    await deal.charge(500, { purpose: "extension" });
    await deal.refund(503);
    await deal.earn(502);

    const told = (events) => events.map(({ label, amount, state }) => `${label} ${amount} ${state}`);
    const shared = [
      "Rental hold 1186 captured",
      "Rental charge 1186 done",
      "Deposit hold 20000 released",
      "Extension charge 500 done",
      "Refund 503 done",
    ];
    expect(told((await deal.payer.get("/payments")).items).reverse()).toEqual([
      "Rental hold 66666 declined",
      ...shared,
    ]);
    const ownersView = await payments.moneyTimeline(server.ctx, deal.subject.id, "owner");
    expect(told(ownersView)).toEqual([...shared, "Owner's share 502 done", "Bank transfer 502 on_its_way"]);
    expect(JSON.stringify(ownersView)).not.toContain(deal.method.label);
    expect((await deal.owner.get("/payments")).items).toEqual([]);

    const admin = await server.user({ admin: true });
    const { entries } = await admin.get(`/admin/ledger/${deal.subject.id}`);
    expect(entries.map(({ kind }) => kind)).toEqual([
      "charge",
      "charge",
      "refund",
      "refund_sent",
      "earning",
      "payout_sent",
    ]);
    expect((await admin.get(`/admin/users/${deal.owner.id}/money`)).payouts).toMatchObject([{ amount: 502 }]);
  });
});

describe("fraud rules", () => {
  const flagsOn = async ({ id }) =>
    (await server.ctx.db.selectFrom("flags").select("reason").where("userId", "=", id).orderBy("id").execute()).map(
      ({ reason }) => reason,
    );

  test("a large first order is flagged and goes through; a later one is not flagged", async () => {
    const [first, later] = [await openDeal(server), await openDeal(server)];
    expect((await first.hold(100_000)).status).toBe("succeeded");
    await later.charge(99_999);
    await later.hold(100_000);
    expect(await flagsOn(first.payer)).toEqual(["A first order came to $1,000.00."]);
    expect(await flagsOn(later.payer)).toEqual([]);
  });

  test("repeated declines are flagged, and outside the demo make the next try wait five minutes", async () => {
    const deal = await openDeal(server, { token: "card_declined" });
    const served = { ...server.ctx, settings: { ...server.ctx.settings, mode: "serve" as const } };
    const mayPay = () => payments.assertMayPay(served, deal.payer.id, deal.method.id);
    for (let tries = 0; tries < 5; tries++) {
      await mayPay();
      await deal.hold(1000);
    }
    expect(await flagsOn(deal.payer)).toEqual(["5 payments were declined in an hour."]);
    await expect(mayPay()).rejects.toMatchObject({ status: 429 });
    await server.skip({ minutes: 5 });
    await expect(mayPay()).resolves.toBeDefined();
  });

  test("a card on two accounts is flagged, and again when one of them pays the other with it", async () => {
    oneCard = randomUUID();
    const owner = await server.user({ owner: true });
    await addMethod(owner);
    const deal = await openDeal(server, { owner });
    oneCard = undefined;
    await deal.hold(1000);
    expect(await flagsOn(deal.payer)).toEqual([
      expect.stringMatching(/on 2 accounts/),
      expect.stringMatching(/both saved/),
    ]);
  });
});

describe("the ledger and reconciliation", () => {
  const post = (postings, key = randomUUID()) =>
    postEntry(server.ctx, { key, kind: "earning", subject: { type: "sale", id: randomUUID() }, memo: "", postings });
  const reconcile = async () => (await server.user({ admin: true })).get("/admin/reconciliation");

  test("the database refuses an unbalanced entry, an addition to an entry, an update and a delete", async () => {
    await (await openDeal(server)).charge(1000);
    await expect(post([debit("cash", 100), credit("fee_income", 99)])).rejects.toThrow(/sum to zero/);
    const run = (statement: string) => sql.raw(statement).execute(server.ctx.db);
    await expect(
      run("insert into ledger_postings select entry_id, line + 9, account, holder_id, amount from ledger_postings"),
    ).rejects.toThrow(/written whole/);
    for (const statement of [
      "update ledger_postings set amount = amount * 2",
      "update ledger_entries set memo = ''",
      "delete from ledger_postings",
      "delete from ledger_entries",
      "truncate ledger_entries cascade",
    ]) {
      await expect(run(statement), statement).rejects.toThrow(/append only/);
    }
  });

  test("an attempt in flight is no difference", async () => {
    const deal = await openDeal(server, { token: "card_timeout" });
    const hold = await deal.hold(1000);
    expect((await deal.capture(hold)).status).toBe("open");
    expect(await reconcile()).toMatchObject({ differences: [], inFlight: 1 });
    await server.skip({ minutes: 2 });
    expect(await reconcile()).toMatchObject({ differences: [], inFlight: 0 });
  });

  test("money that moved behind our back shows, and so does a stray entry", async () => {
    const deal = await openDeal(server);
    const hold = await deal.hold(1000);
    await server.ctx.providers.payments.capture({ key: "by-hand", holdKey: hold.id, amount: 700 });
    const { differences, ledgerCash, providerCash } = await reconcile();
    expect(providerCash - ledgerCash).toBe(700);
    expect(differences).toMatchObject([
      { key: "cash" },
      { key: hold.id, subject: deal.subject, ours: "$10.00 hold, still held", theirs: "$10.00 hold, ended" },
      { key: "by-hand", ours: "Nothing", theirs: "$7.00 capture, succeeded" },
    ]);

    await post([debit("owner_payable", 5, deal.owner.id), credit("fee_income", 5)]);
    expect((await brokenInvariants(server.ctx)).map((rule) => rule[0])).toEqual(["1", "3", "5", "6"]);
  });
});
