import { setImmediate as nextTurn } from "node:timers/promises";

import { describe, expect, test } from "vitest";

import { defineChore, defineJob, schedule } from "../../src/jobs/job.ts";
import { Sweeper } from "../../src/jobs/sweeper.ts";
import { after } from "../../src/kernel/clock.ts";
import { hasPostgres, serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const inMinutes = (minutes) => after(server.ctx.clock.now(), minutes * 60_000);

test("a jump stops at each deadline in order, those set on the way included, and runs a chore once", async () => {
  const start = server.ctx.clock.now();
  const runs = [];
  const job = defineJob("test.note", async (ctx, subject) => {
    runs.push([subject, (ctx.clock.now() - start) / 60_000]);
    if (runs.length === 1) await schedule(ctx, { job, subject, at: inMinutes(5) });
  });
  const sweeper = new Sweeper(server.ctx, [
    job,
    defineChore("test.chore", 60_000, async () => void runs.push("chore")),
  ]);
  await sweeper.enrolChores();
  await schedule(server.ctx, { job, subject: "late", at: inMinutes(30) }, { job, subject: "early", at: inMinutes(10) });

  await sweeper.travel(server.ctx.clock, inMinutes(60));
  expect(runs).toEqual([["early", 10], ["early", 15], ["late", 30], "chore"]);
});

test("a job that fails is tried again until it works, and then no more", async () => {
  let tries = 0;
  const job = defineJob("test.flaky", async () => {
    if (++tries < 3) throw new Error("not yet");
  });
  await schedule(server.ctx, { job, subject: "one" });
  await new Sweeper(server.ctx, [job]).travel(server.ctx.clock, inMinutes(600));
  expect(tries).toBe(3);
  expect(server.errors.splice(0)).toHaveLength(2);
});

test("a job that is set again and fails in another process is not crossed off by its earlier run", async () => {
  let runs = 0;
  const job = defineJob("test.shared", async (ctx, subject) => {
    if (++runs === 2) throw new Error("the other process failed");
    if (runs > 1) return;
    await schedule(ctx, { job, subject, at: inMinutes(1) });
    await new Sweeper(ctx, [job]).travel(ctx.clock, inMinutes(1));
  });
  await schedule(server.ctx, { job, subject: "one" });
  await new Sweeper(server.ctx, [job]).travel(server.ctx.clock, inMinutes(10));
  expect(server.errors.splice(0)).toHaveLength(1);
  expect(runs).toBe(3);
});

const dueNow = (job, count: number) => Array.from({ length: count }, (_, n) => ({ job, subject: `${n}` }));

test("a backlog leaves the process free for other work between its jobs", async () => {
  let runs = 0;
  const job = defineJob("test.backlog", async () => void runs++);
  await schedule(server.ctx, ...dueNow(job, 50));
  const sweeper = new Sweeper(server.ctx, [job]);
  sweeper.start();
  while (runs === 0) await nextTurn();
  expect(runs).toBeLessThan(50);
  await sweeper.sweep();
  await sweeper.stop();
  expect(runs).toBe(50);
});

describe.skipIf(!hasPostgres)("in the background on PostgreSQL", () => {
  const server = serverForSuite({ database: "postgres" });

  test("four deadlines run at once, each only once, and a jump of the clock waits for them and goes in order", async () => {
    const [begun, ended] = [[], []];
    let finish: () => void;
    const mayFinish = new Promise<void>((resolve) => (finish = resolve));
    let mostAtOnce = 0;
    const job = defineJob("test.lanes", async (ctx, subject) => {
      mostAtOnce = Math.max(mostAtOnce, begun.push(subject) - ended.length);
      if (subject.startsWith("later")) expect(begun.length - ended.length).toBe(1);
      await mayFinish;
      await nextTurn();
      ended.push(subject);
    });
    const at = after(server.ctx.clock.now(), 60_000);
    const later = ["later 1", "later 2", "later 3"];
    await schedule(server.ctx, ...dueNow(job, 30), ...later.map((subject) => ({ job, subject, at })));
    const sweeper = new Sweeper(server.ctx, [job]);
    sweeper.start();
    await expect.poll(() => begun.length, { timeout: 10_000 }).toBe(4);

    const jump = sweeper.travel(server.ctx.clock, at);
    finish();
    await jump;
    await sweeper.stop();
    expect(mostAtOnce).toBe(4);
    expect([ended.length, new Set(ended).size]).toEqual([33, 33]);
    expect(ended.slice(30)).toEqual(later);
  });

  test("stopping waits for every lane, and leaves the rest of the backlog due", async () => {
    let [begun, ended] = [0, 0];
    let stopped: Promise<void>;
    const job = defineJob("test.stopping", async (ctx) => {
      if (++begun === 10) stopped = sweeper.stop();
      await ctx.db.selectFrom("jobs").select("kind").execute();
      ended++;
    });
    await schedule(server.ctx, ...dueNow(job, 40));
    const sweeper = new Sweeper(server.ctx, [job]);
    sweeper.start();
    await expect.poll(() => begun, { timeout: 10_000 }).toBeGreaterThanOrEqual(10);
    await stopped;
    expect(ended).toBe(begun);
    expect(ended).toBeLessThan(40);
    await new Sweeper(server.ctx, [job]).sweep();
    expect(ended).toBe(40);
  });
});
