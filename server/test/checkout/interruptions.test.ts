import { sql } from "kysely";
import { expect, test } from "vitest";

import { inTransaction } from "../../src/kernel/context.ts";
import { lockMoney } from "../../src/modules/ledger/index.ts";
import { key, sceneForSuite } from "../bookings/scene.ts";
import { orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { hasPostgres } from "../support/server.ts";

/** Each gets one of the provider's next answers to a hold, and gives what the server hears instead. */
const interruptions: ((answer: unknown, holdId: string) => Promise<unknown>)[] = [];

const { server, item, money } = sceneForSuite({
  database: hasPostgres ? "postgres" : "embedded",
  providers: ({ payments }) => ({
    payments: {
      ...payments,
      async hold(request) {
        const interrupt = interruptions.shift();
        const answer = await payments.hold(request);
        return interrupt ? interrupt(answer, request.key) : answer;
      },
    },
  }),
});

/** A cart with a one-day item at each rate, all from different owners. */
async function cart(...rates: number[]) {
  const renter = await server.user();
  const items = [];
  for (const rateDay of rates) {
    items.push(item(await createListing(await server.user({ owner: true }), { rateDay }), 5, 5));
  }
  const outcome = async () => ({
    bookings: (await renter.get("/bookings")).items.length,
    held: (await money(renter)).held,
  });
  return { renter, order: await orderFor(renter, items), outcome };
}

test("a project that is deleted while the bank answers books nothing, and its hold is released", async () => {
  const { renter, order, outcome } = await cart(4000);
  interruptions.push(async (answer) => (await renter.delete(`/projects/${order.projectId}`), answer));
  expect((await renter.try.post("/checkout", order)).status).toBe(404);
  expect(await outcome()).toEqual({ bookings: 0, held: 4720 });
  await server.skip({ minutes: 15 });
  expect(await outcome()).toEqual({ bookings: 0, held: 0 });
});

test("a hold whose answer is lost is released at once if another of the order is declined", async () => {
  const { renter, order, outcome } = await cart(4000, 56_496);
  let lost;
  interruptions.push(async (answer) => ((lost = answer), { status: "unknown" }));
  expect((await renter.try.post("/checkout", order)).status).toBe(402);
  expect(lost).toMatchObject({ status: "succeeded" });
  expect(await outcome()).toEqual({ bookings: 0, held: 0 });
});

test("an answer that comes after the sweep has released its hold books nothing", async () => {
  const { renter, order, outcome } = await cart(4000);
  interruptions.push(async (answer) => (await server.skip({ minutes: 15 }), answer));
  expect((await renter.try.post("/checkout", order)).status).toBe(409);
  expect(await outcome()).toEqual({ bookings: 0, held: 0 });
});

test.skipIf(!hasPostgres)("a connection that is lost as the answers are written leaves them to the retry", async () => {
  const { renter, order, outcome } = await cart(4000, 2500);
  const answered = new Promise((resolve) => {
    interruptions.push((answer, holdId) => new Promise((hear) => resolve({ holdId, goOn: () => hear(answer) })));
  });
  const first = renter.try.post("/checkout", order, key("k"));
  const { holdId, goOn } = await answered;

  await inTransaction(server.ctx, async (ctx) => {
    const hold = ctx.db.selectFrom("paymentOperations").select("subjectId").where("id", "=", holdId);
    await lockMoney(ctx, [(await hold.executeTakeFirst()).subjectId]);
    await hold.execute();
    goOn();
    const endWaiters = sql`select pg_terminate_backend(pid) from pg_locks
      where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await expect.poll(async () => (await endWaiters.execute(ctx.db)).rows).toHaveLength(1);
    expect((await first).status).toBe(503);
  });
  expect(server.errors.splice(0)).toHaveLength(1);
  expect(await outcome()).toEqual({ bookings: 0, held: order.expectedTotal });

  await renter.post("/checkout", order, key("k"));
  await server.skip({ minutes: 15 });
  expect(await outcome()).toEqual({ bookings: 2, held: order.expectedTotal });
});
