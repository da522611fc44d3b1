import { sql } from "kysely";

import { MINUTE_MS } from "@peer-rental/core/time";

import { defineChore } from "../jobs/job.ts";

/** The embedded database has no background workers, so left alone it never reclaims space or trims its log. */
export const embeddedUpkeep = defineChore("database.upkeep", 10 * MINUTE_MS, async ({ db, settings }) => {
  if (settings.DATABASE_URL) return;
  await sql`vacuum analyze`.execute(db);
  await sql`checkpoint`.execute(db);
});
