import type { PostgresPool, PostgresPoolClient } from "kysely";
import type pg from "pg";

import { type RawResult, toResult } from "./naming.ts";

/** A statement's text varies with the length of its lists, so a connection that has prepared this many is replaced. */
export const MAX_STATEMENTS = 500;
/** A statement with more parameters is a bulk write or a long list, which is unlikely to come again at that length. */
const MAX_PREPARED_PARAMETERS = 100;
/** PostgreSQL's answer once a migration, run by a newer process, has changed the columns that a statement gives. */
const STALE_STATEMENT = "0A000";

function namingStatements(client: pg.PoolClient) {
  const names = new Map<string, string>();
  let isStale = false;

  function nameOf(text: string, values: unknown[]): string | undefined {
    // A text with no parameters may hold several statements, and those can't be prepared.
    if (values.length === 0 || values.length > MAX_PREPARED_PARAMETERS) return undefined;
    if (!names.has(text)) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  return {
    async query(text: string, values: unknown[]) {
      try {
        const answer = await client.query({ text, values, name: nameOf(text, values), rowMode: "array" });
        return toResult([answer].flat().at(-1) as RawResult);
      } catch (error) {
        isStale ||= (error as pg.DatabaseError).code === STALE_STATEMENT;
        throw error;
      }
    },
    release: (isBroken?: boolean) => client.release(isBroken || isStale || names.size >= MAX_STATEMENTS),
  } as unknown as PostgresPoolClient;
}

/** pg prepares a statement only if it has a name, and Kysely gives none. PostgreSQL then plans it once a connection. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const naming = clients.get(client) ?? namingStatements(client);
      clients.set(client, naming);
      return naming;
    },
    end: () => pool.end(),
  };
}
