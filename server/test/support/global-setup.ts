import { buildBlankDatabase, buildServer } from "../../../scripts/set-up.js";
import { startPostgres } from "./postgres.ts";

export default async function setUp() {
  // Calendars are read in a thread, which runs built code.
  await buildServer();
  await buildBlankDatabase();
  if (process.env.TEST_POSTGRES_URL) return;
  const postgres = await startPostgres({ fsync: "off" });
  if (postgres) process.env.TEST_POSTGRES_URL = postgres.url;
  else console.warn("PostgreSQL is not installed, so the suites that need it are skipped.");
  return () => postgres?.stop();
}
