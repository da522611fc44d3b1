import { type Expression, sql } from "kysely";

import { anyOf } from "../db/schema.ts";
import type { Context } from "../kernel/context.ts";

declare module "../db/schema.ts" {
  interface Tables {
    jobs: { kind: string; subject: string; runAt: Date; attempts: number };
  }
}

export interface Job {
  kind: string;
  /** Set on a chore, which repeats for ever. */
  everyMs?: number;
  /** Set on work that waits for an outside server. It is swept separately, so that it delays no deadline. */
  isSlow?: boolean;
  /**
   * Called outside any transaction, at least once: again after a failure or a crash. So it must read the subject's
   * state and do nothing if the work is done.
   */
  run(ctx: Context, subject: string): Promise<void>;
}

/** A deadline, or work to send out, for one subject (usually a record's id). */
export const defineJob = (kind: string, run: Job["run"]): Job => ({ kind, run });

export const defineChore = (kind: string, everyMs: number, run: (ctx: Context) => Promise<void>): Job => ({
  kind,
  everyMs,
  run,
});

export interface Appointment {
  job: Pick<Job, "kind">;
  subject: string;
  /** If omitted, the job is due now. */
  at?: Date;
}

/** Call this in the transaction that causes the work. A job that is already set for the subject is moved. */
export async function schedule(ctx: Context, ...appointments: Appointment[]): Promise<void> {
  if (appointments.length === 0) return;
  const now = ctx.clock.now();
  await ctx.db
    .insertInto("jobs")
    .values(appointments.map(({ job, subject, at = now }) => ({ kind: job.kind, subject, runAt: at, attempts: 0 })))
    .onConflict((conflict) =>
      conflict.columns(["kind", "subject"]).doUpdateSet({ runAt: sql`excluded.run_at`, attempts: 0 }),
    )
    .execute();
}

/** Builds the delete of a job for some subjects, for a caller that makes it part of a larger statement. */
export const unscheduling = ({ db }: Context, job: Pick<Job, "kind">, subjects: Expression<string>) =>
  db.deleteFrom("jobs").where("kind", "=", job.kind).where("subject", "=", subjects);

export async function unschedule(ctx: Context, job: Pick<Job, "kind">, ...subjects: string[]): Promise<void> {
  await unscheduling(ctx, job, anyOf(subjects, "text")).execute();
}
