import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import type { TestToken } from "@peer-rental/core/payments";

import type { PaymentsProvider } from "../../src/providers/payments/index.ts";

export interface ProviderUnderTest {
  provider: PaymentsProvider;
  /** The provider's own token for each test behaviour. */
  tokenFor(behaviour: TestToken): string;
  /** Moves the provider's test clock on. */
  passDays(days: number): Promise<unknown>;
}

/** What the product relies on from any payment provider. Call it inside a `describe`. */
export function providerContract(open: () => ProviderUnderTest) {
  async function customer(behaviour: TestToken = "card_ok") {
    const { provider, tokenFor, passDays } = open();
    const userId = randomUUID();
    const { instrument } = await provider.addMethod(userId, tokenFor(behaviour));
    const keyed = async (call: (key: string) => Promise<any>, key: string = randomUUID()) => ({
      key,
      ...(await call(key)),
    });
    const hold = (amount, key?) => keyed((key) => provider.hold({ key, instrumentId: instrument.id, amount }), key);
    const capture = (held, amount, key?) => keyed((key) => provider.capture({ key, holdKey: held.key, amount }), key);
    return {
      ...{ provider, passDays, userId, instrument, hold, capture },
      charge: async (amount) => capture(await hold(amount), amount),
      release: (held, key?) => keyed((key) => provider.release({ key, holdKey: held.key }), key),
      refund: (made, amount, key?) => keyed((key) => provider.refund({ key, captureKey: made.key, amount }), key),
      async payOut(account: TestToken, amount: number) {
        const { instrument: bank } = await provider.addPayoutAccount(userId, tokenFor(account));
        const send = (key) => provider.payout({ key, ownerId: userId, instrumentId: bank.id, amount });
        return keyed(send, (await keyed(send)).key);
      },
      statusOf: async ({ key }) => (await provider.lookUp([key]))[0]?.status,
      lines: async () => (await provider.statement({ userId })).items,
    };
  }

  test("a saved method is listed until it is removed, and a bad token is refused", async () => {
    const { provider, userId, instrument, hold } = await customer();
    expect(await provider.listMethods(userId)).toEqual([instrument]);
    expect((await provider.addMethod(userId, "not a token")).refusal).toEqual(expect.any(String));
    await provider.removeMethod(instrument.id);
    expect(await provider.listMethods(userId)).toEqual([]);
    expect((await hold(100)).status).toBe("declined");
  });

  test("a repeated call takes effect once, even when the repeats race", async () => {
    const { hold, capture, refund, lines } = await customer();
    const thrice = async (call: (key: string) => Promise<any>, key = randomUUID()) => {
      const answers = await Promise.all([call(key), call(key), call(key)]);
      expect(answers.map(({ status }) => status)).toEqual(["succeeded", "succeeded", "succeeded"]);
      return answers[0];
    };
    const held = await thrice((key) => hold(1000, key));
    const captured = await thrice((key) => capture(held, 1000, key));
    await thrice((key) => refund(captured, 600, key));
    expect(await lines()).toHaveLength(3);
    expect((await refund(captured, 400)).status).toBe("succeeded");
  });

  test("a key reused for something else is rejected, and so is zero", async () => {
    const { hold, capture } = await customer();
    const held = await hold(1000);
    await expect(hold(1001, held.key)).rejects.toThrow();
    await expect(capture(held, 1000, held.key)).rejects.toThrow();
    await expect(hold(0)).rejects.toThrow();
  });

  test("a decline has a reason", async () => {
    const { hold } = await customer("card_declined");
    expect(await hold(1000)).toMatchObject({ status: "declined", reason: expect.stringMatching(/\w/) });
  });

  test("a lost answer can be looked up by its key, and an unused key is not known", async () => {
    const { provider, hold, statusOf } = await customer("card_timeout");
    const held = await hold(1000);
    expect(held.status).toBe("unknown");
    expect(await statusOf(held)).toBe("succeeded");
    expect(await provider.lookUp([randomUUID(), held.key])).toMatchObject([null, { status: "succeeded" }]);
    expect(await provider.lookUp([])).toEqual([]);
  });

  test("the statement is in the order of the keys, and can be asked for some of them", async () => {
    const { provider, hold, lines } = await customer();
    const keys = Array.from({ length: 6 }, () => randomUUID()).sort();
    for (const key of keys.toReversed()) await hold(1000, key);
    expect((await lines()).map(({ key }) => key)).toEqual(keys);
    const { items } = await provider.statement({ keys: [keys[4], randomUUID(), keys[1]] });
    expect(items.map(({ key }) => key)).toEqual([keys[1], keys[4]]);
  });

  test("a hold ends once, and gives no more than it holds", async () => {
    const { hold, capture, release, lines } = await customer();
    const [captured, released] = [await hold(1000), await hold(1000)];
    expect((await capture(captured, 1001)).status).toBe("declined");
    expect((await capture(captured, 400)).status).toBe("succeeded");
    expect((await capture(captured, 400)).status).toBe("declined");
    expect((await release(captured)).status).toBe("declined");
    expect((await release(released)).status).toBe("succeeded");
    expect((await capture(released, 1000)).status).toBe("declined");
    expect((await lines()).filter(({ isHeld }) => isHeld)).toEqual([]);
  });

  test("a hold says when it lapses, and after that can be released but not captured", async () => {
    const { hold, capture, release, passDays } = await customer();
    const held = await hold(1000);
    expect(held.expiresAt).toBeInstanceOf(Date);
    await passDays(31);
    expect((await capture(held, 1000)).status).toBe("declined");
    expect((await release(held)).status).toBe("succeeded");
  });

  test("refunds that race never pass the capture", async () => {
    const { charge, refund } = await customer();
    const captured = await charge(1000);
    const answers = await Promise.all([refund(captured, 600), refund(captured, 600)]);
    expect(answers.map(({ status }) => status).sort()).toEqual(["declined", "succeeded"]);
  });

  test("a bank debit is pending, can't be refunded until it settles, and gives a notice until that is acknowledged", async () => {
    const { provider, charge, refund, statusOf, passDays } = await customer("bank_ok");
    const debit = await charge(1000);
    expect(debit.status).toBe("pending");
    expect((await refund(debit, 1000)).status).toBe("declined");
    await passDays(7);
    expect(await statusOf(debit)).toBe("succeeded");

    const notices = async () => (await provider.notices()).filter(({ key }) => key === debit.key);
    expect(await notices()).not.toEqual([]);
    await provider.acknowledge((await notices()).map(({ id }) => id));
    expect(await notices()).toEqual([]);
  });

  test("money that comes back turns declined, and can't be refunded", async () => {
    const { charge, refund, payOut, statusOf, passDays } = await customer("bank_returned");
    const sent = [await charge(1000), await payOut("bank_closed", 500), await payOut("bank_ok", 500)];
    await passDays(14);
    expect(await Promise.all(sent.map(statusOf))).toEqual(["declined", "declined", "succeeded"]);
    expect((await refund(sent[0], 1000)).status).toBe("declined");
  });
}
