import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { DAY_MS } from "@peer-rental/core/time";

import { CONTRACT } from "../../src/providers/payments/contract/checks.ts";
import { createLocalProvider } from "../../src/providers/payments/index.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

function openProvider(start = "2027-05-03T15:00:00Z") {
  let now = new Date(start);
  return {
    provider: createLocalProvider({ db: server.ctx.db, clock: { now: () => now }, newId: randomUUID }),
    tokenFor: (behaviour: string) => behaviour,
    passDays: async (days: number) => (now = new Date(now.getTime() + days * DAY_MS)),
  };
}

describe("the local provider keeps the contract", () => {
  test.each(Object.entries(CONTRACT))("%s", (_rule, check) => check(openProvider()));
});

describe("the local provider's own rules", () => {
  async function hold(provider, token: string, amount: number) {
    const { instrument } = await provider.addMethod(randomUUID(), token);
    const key = randomUUID();
    return { key, ...(await provider.hold({ key, instrumentId: instrument.id, amount })) };
  }

  test.each(["card_ok", "bank_ok"])("%s is declined $666.66 and no other amount", async (token) => {
    const { provider } = openProvider();
    const answers = await Promise.all([66665, 66666, 66667].map((amount) => hold(provider, token, amount)));
    expect(answers.map(({ status }) => status)).toEqual(["succeeded", "declined", "succeeded"]);
  });

  test("a hold lasts seven days", async () => {
    expect((await hold(openProvider().provider, "card_ok", 100)).expiresAt).toEqual(new Date("2027-05-10T15:00:00Z"));
  });

  test.each([
    ["Monday", "2027-05-03", "2027-05-07"],
    ["Tuesday", "2027-05-04", "2027-05-10"],
    ["Saturday", "2027-05-08", "2027-05-13"],
  ])("a debit that starts on a %s takes four business days", async (_, starts, settles) => {
    const { provider } = openProvider(`${starts}T15:00:00Z`);
    const { key: holdKey } = await hold(provider, "bank_ok", 100);
    const debit = await provider.capture({ key: randomUUID(), holdKey, amount: 100 });
    expect(debit).toEqual({ status: "pending", checkAt: new Date(`${settles}T15:00:00Z`) });
  });
});
