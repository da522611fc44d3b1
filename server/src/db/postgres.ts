import pg from "pg";
import type { Logger } from "pino";

import { StartupError } from "../startup-error.ts";
import { type Database, TYPE_PARSERS, queryBuilderOver } from "./database.ts";
import { reportingOutages } from "./outages.ts";
import { withPreparedStatements } from "./prepared.ts";

export const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;
const OLDEST_VERSION = 15;

/**
 * What the code relies on, whatever defaults the server or the address gives. They are set by statements, because
 * PgBouncer refuses start-up options, and `?options=` in the address would replace them.
 */
const sessionSettings = (timeoutMs: number) => [
  // Compiling a query takes longer than any of ours runs, yet an overestimate sets it off.
  "set jit = off",
  // The driver reads dates in no other style.
  "set datestyle = ISO",
  // A statement that waited for a lock must then see what the holder wrote.
  "set default_transaction_isolation = 'read committed'",
  // A process that freezes must not keep its locks.
  "set idle_in_transaction_session_timeout = '60s'",
  // PostgreSQL would otherwise go on with a statement after we have stopped waiting for it.
  `set statement_timeout = ${timeoutMs}`,
];

async function checkServer(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ version: number; encoding: string }>(
    "select current_setting('server_version_num')::int / 10000 as version, getdatabaseencoding() as encoding",
  );
  for (const { version, encoding } of rows) {
    if (version < OLDEST_VERSION)
      throw new Error(`it is PostgreSQL ${version}, and ${OLDEST_VERSION} or later is needed`);
    if (encoding !== "UTF8") throw new Error(`its encoding is ${encoding}, and UTF8 is needed`);
  }
}

/** Waits `timeoutMs` for a connection and for each answer. With 0, a statement may take as long as it needs. */
export async function openPostgres(url: string, log: Logger, timeoutMs = 0): Promise<Database> {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(TYPE_PARSERS)) types.setTypeParser(Number(oid), parse);

  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: timeoutMs || CONNECT_TIMEOUT_MS,
    query_timeout: timeoutMs,
    // In this mode pg also closes a connection whose answer is late, so that nothing queues behind it.
    pipeline: true,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    async onConnect(client) {
      // A dropped connection emits "error", which ends the process unless something listens.
      client.on("error", ({ message }) => log.debug({ reason: message }, "lost a database connection"));
      await client.query(sessionSettings(timeoutMs).join(";"));
    },
  });
  // The pool repeats the errors of its idle connections.
  pool.on("error", () => undefined);

  await checkServer(pool).catch(async (error: NodeJS.ErrnoException) => {
    await pool.end();
    const advice = error.code === "ERR_INVALID_URL" ? ". Percent-encode the password, as in %23 for #." : "";
    throw new StartupError(`Can't use the database in DATABASE_URL: ${error.message || error.code}${advice}`);
  });

  const prepared = reportingOutages(withPreparedStatements(pool), log);
  const db = queryBuilderOver(prepared);
  return { db, pool: prepared, close: () => db.destroy() };
}
