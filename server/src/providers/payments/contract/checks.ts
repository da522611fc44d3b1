import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import type { Answer, ProviderTestKit } from "../provider.ts";
import { DECLINED, SUCCEEDED, assertHas, newCustomer } from "./customer.ts";

/** What the product relies on from any payment provider. A check throws if its rule is broken. */
export const CONTRACT: Record<string, (kit: ProviderTestKit) => Promise<void>> = {
  async "a saved method is listed until it is removed, and a bad token is refused"(kit) {
    const { provider } = kit;
    const { userId, instrument, hold } = await newCustomer(kit);
    assert.deepEqual(await provider.listMethods(userId), [instrument]);
    assert.match((await provider.addMethod(userId, "not a token")).refusal ?? "", /\w/);
    await provider.removeMethod(instrument.id);
    assert.deepEqual(await provider.listMethods(userId), []);
    assertHas(await hold(100), DECLINED);
  },

  async "a repeated call takes effect once, even when the repeats race"(kit) {
    const { hold, capture, refund, lines } = await newCustomer(kit);
    async function thrice<Made extends Answer>(call: (key: string) => Promise<Made>): Promise<Made> {
      const key = randomUUID();
      const answers = await Promise.all([call(key), call(key), call(key)]);
      for (const answer of answers) assertHas(answer, SUCCEEDED);
      return answers[0];
    }
    const held = await thrice((key) => hold(1000, key));
    const captured = await thrice((key) => capture(held, 1000, key));
    await thrice((key) => refund(captured, 600, { key }));
    assert.equal((await lines()).length, 3);
    assertHas(await refund(captured, 400), SUCCEEDED);
  },

  async "a key reused for something else is rejected, and so is zero"(kit) {
    const { hold, capture } = await newCustomer(kit);
    const held = await hold(1000);
    await assert.rejects(hold(1001, held.key));
    await assert.rejects(capture(held, 1000, held.key));
    await assert.rejects(hold(0));
  },

  async "a decline has a reason"(kit) {
    const answer = await (await newCustomer(kit, "card_declined")).hold(1000);
    assert.match(answer.status === "declined" ? answer.reason : "", /\w/);
  },

  async "a lost answer can be looked up by its key, and an unused key is not known"(kit) {
    const held = await (await newCustomer(kit, "card_timeout")).hold(1000);
    assertHas(held, { status: "unknown" });
    const [unused, known] = await kit.provider.lookUp([randomUUID(), held.key]);
    assert.equal(unused, null);
    assertHas(known, SUCCEEDED);
    assert.deepEqual(await kit.provider.lookUp([]), []);
  },

  async "the statement is in the order of the keys, and can be asked for some of them"(kit) {
    const { hold, lines } = await newCustomer(kit);
    const keys = Array.from({ length: 6 }, () => randomUUID()).sort();
    for (const key of keys.toReversed()) await hold(1000, key);
    const keysOf = (lines: { key: string }[]) => lines.map(({ key }) => key);
    assert.deepEqual(keysOf(await lines()), keys);
    const some = keys.slice(2, 4);
    assert.deepEqual(
      keysOf((await kit.provider.statement({ keys: [randomUUID(), ...some.toReversed()] })).items),
      some,
    );
  },

  async "a statement's line names its account"(kit) {
    const { instrument, charge, refund, payoutAccount, lineOf } = await newCustomer(kit);
    const [captured, bank] = [await charge(1000), await payoutAccount("bank_ok")];
    assertHas(await lineOf(captured), { instrumentId: instrument.id, withheld: 0 });
    assertHas(await lineOf(await refund(captured, 100)), { instrumentId: instrument.id });
    assertHas(await lineOf(await bank.pay(500)), { instrumentId: bank.instrumentId });
  },

  async "a hold ends once, and gives no more than it holds"(kit) {
    const { hold, capture, release, lines } = await newCustomer(kit);
    const [captured, released] = [await hold(1000), await hold(1000)];
    assertHas(await capture(captured, 1001), DECLINED);
    assertHas(await capture(captured, 400), SUCCEEDED);
    assertHas(await capture(captured, 400), DECLINED);
    assertHas(await release(captured), DECLINED);
    assertHas(await release(released), SUCCEEDED);
    assertHas(await capture(released, 1000), DECLINED);
    for (const line of await lines()) assertHas(line, { isHeld: false });
  },

  async "a hold says when it lapses, and after that can be released but not captured"(kit) {
    const { hold, capture, release } = await newCustomer(kit);
    const held = await hold(1000);
    assert(held.status === "succeeded" && held.expiresAt instanceof Date, "`expiresAt` must be a Date.");
    await kit.passDays(31);
    assertHas(await capture(held, 1000), DECLINED);
    assertHas(await release(held), SUCCEEDED);
  },

  async "refunds that race never pass the capture"(kit) {
    const { charge, refund } = await newCustomer(kit);
    const captured = await charge(1000);
    const answers = await Promise.all([refund(captured, 600), refund(captured, 600)]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), ["declined", "succeeded"]);
  },

  async "a bank debit is pending, can't be refunded until it settles, and gives a notice until that is acknowledged"(
    kit,
  ) {
    const { charge, refund, lookUp, noticesOf } = await newCustomer(kit, "bank_ok");
    const debit = await charge(1000);
    assertHas(debit, { status: "pending" });
    assertHas(await refund(debit, 1000), DECLINED);
    await kit.passDays(7);
    assertHas(await lookUp(debit), SUCCEEDED);

    const notices = await noticesOf(debit);
    assert.notDeepEqual(notices, []);
    await kit.provider.acknowledge(notices.map(({ id }) => id));
    assert.deepEqual(await noticesOf(debit), []);
  },

  async "money that comes back turns declined, and can't be refunded"(kit) {
    const { charge, refund, payoutAccount, lookUp } = await newCustomer(kit, "bank_returned");
    const debit = await charge(1000);
    const bounced = await (await payoutAccount("bank_closed")).pay(500);
    const paid = await (await payoutAccount("bank_ok")).pay(500);
    await kit.passDays(14);
    assertHas(await lookUp(debit), DECLINED);
    assertHas(await lookUp(bounced), { ...DECLINED, cause: undefined });
    assertHas(await lookUp(paid), SUCCEEDED);
    assertHas(await refund(debit, 1000), DECLINED);
  },

  async "a payout that the marketplace's balance can't cover says so, and a later one goes through"(kit) {
    const { pay } = await (await newCustomer(kit)).payoutAccount("bank_balance_short");
    assertHas(await pay(500), { ...DECLINED, cause: "balance_short" });
    assert.notEqual((await pay(500)).status, "declined");
  },

  async "a disputed charge gives a notice, keeps its money back, and can't be refunded"(kit) {
    const { charge, refund, lookUp, lineOf, noticesOf } = await newCustomer(kit, "card_disputed");
    const captured = await charge(1000);
    await kit.passDays(7);
    assert.notDeepEqual(await noticesOf(captured), []);
    assertHas(await lookUp(captured), { ...SUCCEEDED, dispute: { amount: 1000, isWon: false } });
    assertHas(await lineOf(captured), { withheld: 1000 });
    assertHas(await refund(captured, 1), DECLINED);
  },

  async "a dispute that is won gives the money back"(kit) {
    const { charge, refund, lookUp, lineOf } = await newCustomer(kit, "card_dispute_won");
    const captured = await charge(1000);
    await kit.passDays(7);
    const amount = (await lineOf(captured))?.withheld;
    assertHas(await lookUp(captured), { dispute: { amount, isWon: false } });
    await kit.passDays(60);
    assertHas(await lookUp(captured), { dispute: { amount, isWon: true } });
    assertHas(await lineOf(captured), { withheld: 0 });
    assertHas(await refund(captured, 1000), SUCCEEDED);
  },

  async "a debit that is too old to refund says so, and its refund can go to another method"(kit) {
    const { charge, refund, addMethod, lineOf } = await newCustomer(kit, "bank_ok");
    const debit = await charge(1000);
    await kit.passDays(200);
    assertHas(await refund(debit, 1000), { ...DECLINED, cause: "too_old" });
    const { id: to } = await addMethod("card_ok");
    const sent = await refund(debit, 1000, { to });
    assert.notEqual(sent.status, "declined");
    assertHas(await lineOf(sent), { instrumentId: to });
  },

  async "a bank account that must be verified is waiting, and can't pay until it is"(kit) {
    const { userId, instrument, hold } = await newCustomer(kit, "bank_unverified");
    assertHas(instrument, { isWaiting: true });
    assertHas(await hold(1000), DECLINED);
    await kit.passDays(5);
    assert(!(await kit.provider.listMethods(userId)).some(({ isWaiting }) => isWaiting), "It is still waiting.");
    assertHas(await hold(1000), SUCCEEDED);
  },
};
