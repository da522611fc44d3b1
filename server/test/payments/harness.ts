import { randomUUID } from "node:crypto";

import { inTransaction } from "../../src/kernel/context.ts";
import * as payments from "../../src/modules/payments/index.ts";
import { refresh } from "../../src/modules/payments/perform.ts";
import { payOwner } from "../../src/modules/payouts/index.ts";
import { addMethod, providerTotals } from "../support/payments.ts";
import type { TestServer, TestUser } from "../support/server.ts";

interface Parties {
  token?: string;
  payer?: TestUser;
  owner?: TestUser;
  title?: string;
}

/** A payer, an owner and something to pay for, driven through the calls that bookings and sales use. */
export async function openDeal(server: TestServer, parties: Parties = {}) {
  const { token = "card_ok", title = "Utility trailer" } = parties;
  const payer = parties.payer ?? (await server.user());
  const owner = parties.owner ?? (await server.user({ owner: true }));
  const methodId = await addMethod(payer, token);
  const method = await payments.readMethod(server.ctx, payer.id, methodId);
  const subject = { type: "booking" as const, id: randomUUID() };
  const request = (amount: number, fields = {}) => ({
    key: randomUUID(),
    purpose: "rental" as const,
    ...{ subject, amount, title, payeeId: owner.id, ...fields },
  });
  async function perform<T>(work: (ctx) => Promise<T>) {
    let result: T;
    const record = (ctx) => payments.operationsRecordedBy(ctx, subject.id, async () => (result = await work(ctx)));
    await payments.performOperations(server.ctx, await inTransaction(server.ctx, record));
    return result;
  }
  const send = async (operations) => (await payments.performOperations(server.ctx, operations))[0];
  const read = ({ id }) => payments.readOperation(server.ctx, id);

  return {
    ...{ payer, owner, method, subject, request, perform, read },
    /** Commits the record and stops there, as a process that dies would. */
    recordOnly: <T>(work: (ctx) => Promise<T>) => inTransaction(server.ctx, work),
    hold: async (amount: number, fields = {}) =>
      send(await payments.recordHolds(server.ctx, method, [request(amount, fields)])),
    charge: async (amount: number, fields = {}) =>
      send([await payments.recordCharge(server.ctx, method, request(amount, fields))]),
    capture: async ({ id }, terms?) => send([await payments.recordCapture(server.ctx, id, terms)]),
    release: ({ id }) => payments.recordRelease(server.ctx, id).then(send),
    refund: (amount: number, fields = {}) =>
      perform((ctx) =>
        payments.recordRefund(ctx, { key: randomUUID(), subject, amount, reason: "Cancelled", ...fields }),
      ),
    async earn(amount: number, fields = {}) {
      await payOwner(server.ctx, {
        key: "done",
        subject,
        ownerId: owner.id,
        title,
        reason: "rental",
        amount,
        ...fields,
      });
      await server.sweep();
    },
    totals: () => providerTotals(server, payer),
  };
}

/** Gives the payer a refund that waits for a destination. It ages the debit at the provider, and moves no clock. */
export async function strandRefund(server: TestServer, payer: TestUser) {
  const deal = await openDeal(server, { token: "bank_ok", payer });
  const debit = await deal.charge(5000);
  const settlesAt = new Date(server.ctx.clock.now().getTime() - 100 * 86_400_000);
  await server.ctx.db.updateTable("providerOperations").set({ settlesAt }).where("key", "=", debit.id).execute();
  await refresh(server.ctx, debit);
  await deal.refund(5000);
  return (await payer.get("/refunds/waiting")).items[0];
}
