import { expect, test } from "vitest";

import { DAY_MS } from "@peer-rental/core/time";

import { after } from "../../src/kernel/clock.ts";
import * as payments from "../../src/modules/payments/index.ts";
import { readNotices } from "../../src/modules/payments/jobs.ts";
import { times } from "../support/at-once.ts";
import { expectSoundBooks } from "../support/invariants.ts";
import { overhearing } from "../support/pool.ts";
import { serverForSuite } from "../support/server.ts";
import { openDeal } from "./harness.ts";

let queries = 0;
const server = serverForSuite({ pool: overhearing(() => queries++) });

/** Reads notices from a provider that differs from the local one in these calls. */
function readNoticesWith(calls = {}, parts = {}) {
  const providers = { ...server.ctx.providers, payments: { ...server.ctx.providers.payments, ...calls } };
  return readNotices.run({ ...server.ctx, providers, ...parts }, "");
}

/** Bank debits that have settled at the provider, of which no job has heard yet. */
async function settledDebits(count: number) {
  const debits = await times(count, async () => (await openDeal(server, { token: "bank_ok" })).charge(1000));
  server.ctx.clock.heldAt = after(server.ctx.clock.now(), 7 * DAY_MS);
  return debits;
}

const statusesOf = (operations) =>
  Promise.all(operations.map(async ({ id }) => (await payments.readOperation(server.ctx, id)).status));

test("notices that are repeated or bring no news cost no query each", async () => {
  const debits = await settledDebits(8);
  await readNoticesWith();
  expect(await statusesOf(debits)).toEqual(Array(8).fill("succeeded"));

  async function queriesFor(keys: string[]) {
    const [notices, before] = [keys.map((key, id) => ({ id: `${id}`, key })), queries];
    await readNoticesWith({ notices: async () => notices.splice(0) });
    return queries - before;
  }
  const keys = debits.map(({ id }) => id);
  expect(await queriesFor([...keys, ...keys, ...keys, "not ours"])).toBe(await queriesFor(keys.slice(0, 1)));
  await expectSoundBooks(server);
});

test("one that can't be settled holds up no other, and is settled by its own job", async () => {
  const debits = await settledDebits(3);
  await server.ctx.db.deleteFrom("jobs").where("subject", "=", debits[1].id).execute();
  function failForOne(_ctx, { subjectId }) {
    if (subjectId === debits[1].subjectId) throw new Error("A listener failed.");
  }
  await readNoticesWith({}, { listeners: new Map([[payments.debitEnded, [failForOne]]]) });
  expect(await statusesOf(debits)).toEqual(["succeeded", "pending", "succeeded"]);
  expect(server.errors.splice(0)).toMatchObject([{ operationId: debits[1].id }]);

  await server.sweep();
  expect(await statusesOf(debits)).toEqual(["succeeded", "succeeded", "succeeded"]);
  await expectSoundBooks(server);
});

test("a notice stays until the provider has answered for its operation", async () => {
  const debits = await settledDebits(2);
  const provider = server.ctx.providers.payments;
  await readNoticesWith({ lookUp: () => Promise.reject(new Error("The connection was reset.")) });
  expect(await statusesOf(debits)).toEqual(["pending", "pending"]);

  const silentOnFirst = async (keys) =>
    (await provider.lookUp(keys)).map((answer, n) => (keys[n] === debits[0].id ? { status: "unknown" } : answer));
  await readNoticesWith({ lookUp: silentOnFirst });
  expect(await provider.notices()).toMatchObject([{ key: debits[0].id }]);

  await readNoticesWith();
  expect(await statusesOf(debits)).toEqual(["succeeded", "succeeded"]);
  expect(await provider.notices()).toEqual([]);
});
