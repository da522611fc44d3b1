import type { PostgresPool, PostgresPoolClient } from "kysely";
import type { Logger } from "pino";

import { DatabaseUnavailable } from "./errors.ts";

const REPORT_EVERY_MS = 30_000;
/** pg gives its own errors no code. */
const LOST_CONNECTION = /^Connection terminated|is not queryable$/;

type DriverError = NodeJS.ErrnoException & { severity?: string };

/** The severity comes in the server's language, so a shutdown is known by its code too. */
const endsSession = ({ syscall, severity, code, message }: DriverError) =>
  syscall !== undefined || severity === "FATAL" || code?.startsWith("57P") || LOST_CONNECTION.test(message);

/**
 * Turns a failure to get or keep a connection into `DatabaseUnavailable`, here where it can't be mistaken for the mail
 * server's. An outage fails every request and sweep, so it is logged here, now and then, and not by each of them.
 */
export function reportingOutages(pool: PostgresPool, log: Logger): PostgresPool {
  let isQuiet = false;

  function fail({ message, code }: DriverError): never {
    // Where a name has several addresses and all refuse, Node's error has no message.
    const reason = message || code;
    if (!isQuiet) {
      log.error({ reason }, "the database is unavailable");
      isQuiet = true;
      setTimeout(() => (isQuiet = false), REPORT_EVERY_MS).unref();
    }
    throw new DatabaseUnavailable(reason);
  }

  function failIfLost(error: DriverError): never {
    if (endsSession(error)) fail(error);
    throw error;
  }

  const watched = new WeakMap<PostgresPoolClient, PostgresPoolClient>();
  function watch(client: PostgresPoolClient): PostgresPoolClient {
    const query = (text: string, parameters: unknown[]) => client.query(text, parameters).catch(failIfLost);
    const wrapper = { query, release: client.release.bind(client) } as PostgresPoolClient;
    watched.set(client, wrapper);
    return wrapper;
  }

  return {
    connect: () => pool.connect().then((client) => watched.get(client) ?? watch(client), fail),
    end: () => pool.end(),
  };
}
