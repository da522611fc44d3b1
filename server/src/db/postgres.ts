import pg from "pg";
import type { Logger } from "pino";

import { StartupError } from "../startup-error.ts";
import { type Database, TYPE_PARSERS, queryBuilderOver } from "./database.ts";

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(TYPE_PARSERS)) types.setTypeParser(Number(oid), parse);

  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types,
    // Compiling a query takes longer than any of ours runs, yet an overestimate sets it off.
    options: "-c jit=off",
  });
  // A dropped connection emits "error", which ends the process unless something listens. The pool listens only to idle ones.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", (err) => log.warn({ err }, "lost a database connection")));

  await pool.query("select 1").catch(async (error: Error) => {
    await pool.end();
    throw new StartupError(`Can't connect to the database in DATABASE_URL: ${error.message}`);
  });

  const db = queryBuilderOver(pool);
  return { db, close: () => db.destroy() };
}
