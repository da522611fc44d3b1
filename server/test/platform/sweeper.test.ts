import { expect, test } from "vitest";

import { defineChore, defineJob, schedule } from "../../src/jobs/job.ts";
import { Sweeper } from "../../src/jobs/sweeper.ts";
import { after } from "../../src/kernel/clock.ts";
import { serverForSuite } from "../support/server.ts";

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
