import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";

import { sql } from "kysely";

import { logUnlessOutage } from "../db/errors.ts";
import type { Tables } from "../db/schema.ts";
import { type HoldableClock, after } from "../kernel/clock.ts";
import type { Context } from "../kernel/context.ts";
import { takingTurns } from "../kernel/turns.ts";
import { type Job, schedule } from "./job.ts";

const SWEEP_EVERY_MS = 1000;
/** Deadlines that one process runs at once on PostgreSQL. Each takes a connection, and requests need the rest. */
const LANES = 4;
const CHORE_SUBJECT = "";

/** Runs the jobs that are due by the injected clock. Any number of processes may sweep one database. */
export class Sweeper {
  private readonly jobs: Map<string, Job>;
  private readonly chores: Job[];
  private readonly deadlines: Job[];
  private readonly stopping = new AbortController();
  private loops: Promise<unknown> = Promise.resolve();
  private readonly inTurn = takingTurns();

  constructor(
    private readonly ctx: Context,
    jobs: Job[],
  ) {
    this.jobs = new Map(jobs.map((job) => [job.kind, job]));
    this.chores = jobs.filter((job) => job.everyMs);
    this.deadlines = jobs.filter((job) => !job.everyMs);
  }

  /** Gives each chore a row if it has none. */
  async enrolChores(): Promise<void> {
    const now = this.ctx.clock.now();
    const rows = this.chores.map(({ kind, everyMs = 0 }) => ({
      kind,
      subject: CHORE_SUBJECT,
      runAt: after(now, everyMs),
      attempts: 0,
    }));
    await this.ctx.db
      .insertInto("jobs")
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  /** Chores and slow jobs get loops of their own, so that they never delay a deadline. */
  start(): void {
    const prompt = this.deadlines.filter((job) => !job.isSlow);
    const slow = this.deadlines.filter((job) => job.isSlow);
    this.loops = Promise.all([
      this.repeat(() => this.inTurn(() => this.runInLanes(prompt, this.ctx.settings.DATABASE_URL ? LANES : 1))),
      this.repeat(() => this.runInLanes(slow, 1)),
      this.repeat(() => this.runInLanes(this.chores, 1)),
    ]);
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.loops;
  }

  /** Runs every deadline that is due now. */
  sweep(): Promise<void> {
    return this.inTurn(() => this.runDue(this.deadlines));
  }

  /** Moves the demo's clock to `to`, stopping at each deadline on the way. Chores run once, at the end. */
  travel(clock: HoldableClock, to: Date): Promise<void> {
    return this.inTurn(async () => {
      const goingBack = to < clock.now();
      if (goingBack) clock.heldAt = to;

      for (
        let next = await this.nextDeadline(to);
        next && !this.stopping.signal.aborted;
        next = await this.nextDeadline(to)
      ) {
        if (next > clock.now()) clock.heldAt = next;
        await this.runDue(this.deadlines);
      }
      clock.heldAt = to;

      if (goingBack) await schedule(this.ctx, ...this.chores.map((job) => ({ job, subject: CHORE_SUBJECT })));
      await this.runDue(this.chores);
    });
  }

  private async repeat(work: () => Promise<void>): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      await work();
      await sleep(SWEEP_EVERY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  private dueBy(jobs: Job[], instant: Date) {
    return this.ctx.db
      .selectFrom("jobs")
      .where("runAt", "<=", instant)
      .where(sql<boolean>`kind = any(${jobs.map((job) => job.kind)}::text[])`)
      .orderBy("runAt")
      .orderBy("kind")
      .orderBy("subject")
      .limit(1);
  }

  private async nextDeadline(until: Date): Promise<Date | undefined> {
    return (await this.dueBy(this.deadlines, until).select("runAt").executeTakeFirst())?.runAt;
  }

  /** Runs up to `most` loops at once, adding one whenever a job is found. Each claims its own jobs, as a process does. */
  private async runInLanes(jobs: Job[], most: number): Promise<void> {
    const lanes = new Set<Promise<unknown>>();
    const onFound = () => {
      if (lanes.size < most) openLane();
      // The embedded database never yields to the event loop, so without this a backlog would block every request.
      return nextTurn();
    };
    const openLane = () => {
      const lane: Promise<unknown> = this.runDue(jobs, onFound)
        .catch((err: unknown) => logUnlessOutage(this.ctx.log, err, "a sweep failed"))
        .finally(() => lanes.delete(lane));
      lanes.add(lane);
    };
    openLane();
    // A Set's iterator also reaches the lanes that are added during the loop.
    for (const lane of lanes) await lane;
  }

  private async runDue(jobs: Job[], onFound?: () => Promise<void>): Promise<void> {
    while (!this.stopping.signal.aborted) {
      const claimed = await this.claim(jobs);
      if (!claimed) return;
      await onFound?.();
      await this.run(claimed);
    }
  }

  /**
   * Claiming a job moves it into the future, by 2 minutes at first and by up to a day after repeated failures. That is
   * both the lease that outlasts a crash and the wait before a retry.
   */
  private claim(jobs: Job[]) {
    const now = this.ctx.clock.now();
    const due = this.dueBy(jobs, now).select(["kind", "subject"]).forUpdate().skipLocked();
    return this.ctx.db
      .updateTable("jobs")
      .set({
        runAt: sql`${now}::timestamptz + least(2 << least(attempts, 10), 1440) * interval '1 minute'`,
        attempts: sql`attempts + 1`,
      })
      .where(sql<boolean>`(kind, subject) = ${due}`)
      .returningAll()
      .executeTakeFirst();
  }

  private async run({ kind, subject, attempts, runAt }: Tables["jobs"]): Promise<void> {
    const { ctx } = this;
    const job = this.jobs.get(kind);
    try {
      await job?.run(ctx, subject);
    } catch (err) {
      ctx.log.error({ err, kind, subject, attempts }, "a job failed and will be tried again");
      return;
    }
    if (job?.everyMs) return schedule(ctx, { job, subject, at: after(ctx.clock.now(), job.everyMs) });
    // A job that was rescheduled while it ran must stay. Its time is compared too, because another process may have
    // claimed it since, which brings `attempts` back to the same number.
    await ctx.db
      .deleteFrom("jobs")
      .where("kind", "=", kind)
      .where("subject", "=", subject)
      .where("attempts", "=", attempts)
      .where("runAt", "=", runAt)
      .execute();
  }
}
