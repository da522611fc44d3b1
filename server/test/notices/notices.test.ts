import { describe, expect, test } from "vitest";

import { schedule } from "../../src/jobs/job.ts";
import { inTransaction } from "../../src/kernel/context.ts";
import { updateUser } from "../../src/modules/accounts/index.ts";
import { notify } from "../../src/modules/notices/index.ts";
import { openSocket } from "../support/realtime.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

const notice = (user, fields = {}) => ({
  userId: user.id,
  tab: "Bookings",
  title: "New request",
  body: "Answer by tomorrow.",
  link: "/bookings",
  ...fields,
});

test("a notice is pushed to its user, and is not kept if its cause is rolled back", async () => {
  const [user, other] = [await server.user(), await server.user()];
  const line = await openSocket(server, user);
  const failing = inTransaction(server.ctx, async (ctx) => {
    await notify(ctx, notice(user, { title: "Never happened" }));
    throw new Error("rolled back");
  });
  await expect(failing).rejects.toThrow("rolled back");
  await notify(server.ctx, notice(user));

  expect(await line.received("changed")).toEqual([{ type: "changed", topics: ["notices"] }]);
  expect((await user.get("/notices")).items).toMatchObject([{ title: "New request", link: "/bookings", read: false }]);
  expect((await other.get("/notices")).items).toEqual([]);
});

test("badges fall as tabs are opened and notices are read", async () => {
  const [user, other] = [await server.user(), await server.user()];
  await notify(server.ctx, notice(user), notice(user), notice(user, { tab: "MyListings" }), notice(user));
  const [, third, second] = (await user.get("/notices")).items;
  await other.post(`/notices/${second.id}/read`);
  expect(await user.get("/me/badges")).toMatchObject({ inbox: 4, tabs: { Bookings: 3, MyListings: 1 } });

  await user.post("/notices/seen", { tab: "MyListings" });
  await user.post(`/notices/${second.id}/read`);
  expect(await user.get("/me/badges")).toEqual({ inbox: 3, tabs: { Bookings: 2 }, unseenTabs: ["Bookings"] });

  await user.post("/notices/read", { upTo: third.id });
  expect((await user.get("/me/badges")).inbox).toBe(1);
});

describe("with a mail server that hangs", () => {
  const stuck: (() => void)[] = [];
  const mail = { send: () => new Promise<void>((resolve) => stuck.push(resolve)) };
  const sweeping = serverForSuite({ sweeping: true, providers: () => ({ mail }) });

  test("deadlines still run", async () => {
    const user = await sweeping.user();
    await updateUser(sweeping.ctx, user.id, { contact: "four@example.com" });
    await notify(sweeping.ctx, notice(user));
    await expect.poll(() => stuck.length, { timeout: 30_000 }).toBe(1);

    await schedule(sweeping.ctx, { job: { kind: "expire-quote" }, subject: user.id });
    const waiting = () => sweeping.ctx.db.selectFrom("jobs").selectAll().where("kind", "=", "expire-quote").execute();
    await expect.poll(waiting, { timeout: 30_000 }).toEqual([]).finally(stuck[0]);
  });
});
