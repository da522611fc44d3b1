import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import type { TestToken } from "@peer-rental/core/payments";

import type { Answer, ProviderTestKit, Saved } from "../provider.ts";

type Made = Answer & { key: string };

function saved({ instrument, refusal }: Saved) {
  assert(instrument, refusal);
  return instrument;
}

const keyed = async (call: (key: string) => Promise<Answer>, key: string = randomUUID()): Promise<Made> => ({
  ...(await call(key)),
  key,
});

/** A new customer with one saved method, and short ways to make each call for them. */
export async function newCustomer({ provider, tokenFor }: ProviderTestKit, behaviour: TestToken = "card_ok") {
  const userId = randomUUID();
  const addMethod = async (behaviour: TestToken) => saved(await provider.addMethod(userId, tokenFor(behaviour)));
  const instrument = await addMethod(behaviour);

  const hold = (amount: number, key?: string) =>
    keyed((key) => provider.hold({ key, instrumentId: instrument.id, amount }), key);
  const capture = (held: Made, amount: number, key?: string) =>
    keyed((key) => provider.capture({ key, holdKey: held.key, amount }), key);
  const lookUp = async ({ key }: Made) => (await provider.lookUp([key]))[0];
  const lines = async () => (await provider.statement({ userId })).items;
  return {
    ...{ userId, instrument, addMethod, hold, capture, lookUp, lines },
    charge: async (amount: number) => capture(await hold(amount), amount),
    release: (held: Made) => keyed((key) => provider.release({ key, holdKey: held.key })),
    refund: (charge: Made, amount: number, { key, to }: { key?: string; to?: string } = {}) =>
      keyed((key) => provider.refund({ key, captureKey: charge.key, amount, toInstrumentId: to }), key),
    /** Sends each payout twice under its key, as a retry would. */
    async payoutAccount(behaviour: TestToken) {
      const { id: instrumentId } = saved(await provider.addPayoutAccount(userId, tokenFor(behaviour)));
      const send = (amount: number) => (key: string) => provider.payout({ key, ownerId: userId, instrumentId, amount });
      return { instrumentId, pay: async (amount: number) => keyed(send(amount), (await keyed(send(amount))).key) };
    },
    lineOf: async ({ key }: Made) => (await lines()).find((line) => line.key === key),
    noticesOf: async ({ key }: Made) => (await provider.notices()).filter((notice) => notice.key === key),
  };
}

/** Asserts that a value has these fields, whatever else it has. */
export function assertHas(actual: object | null | undefined, expected: object): void {
  const fields = Object.keys(expected).map((name) => [name, actual && Reflect.get(actual, name)]);
  assert.deepEqual(Object.fromEntries(fields), expected);
}

export const SUCCEEDED = { status: "succeeded" };
export const DECLINED = { status: "declined" };
