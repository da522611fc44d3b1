import { sql } from "kysely";

import type { Context } from "../kernel/context.ts";

/** How many seconds the most overdue job has waited, and how many jobs are being retried. */
export const readBacklog = ({ db, clock }: Context) =>
  db
    .selectFrom("jobs")
    .select([
      sql<number>`greatest(0, extract(epoch from ${clock.now()}::timestamptz - min(run_at)))`.as("lag"),
      sql<number>`count(*) filter (where attempts > 1)`.as("retrying"),
    ])
    .executeTakeFirstOrThrow();
