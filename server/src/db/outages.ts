import type { PostgresPool, PostgresPoolClient } from "kysely";
import type { Logger } from "pino";

import { DatabaseUnavailable } from "./errors.ts";

const REPORT_EVERY_MS = 30_000;
/** pg gives its own errors no code. */
const LOST_CONNECTION = /^Connection terminated|is not queryable$|^Query read timeout$/;
/** A shutdown, a crash, or a statement that was cancelled, as one is when it runs out of time. */
const OPERATOR_INTERVENTION = "57";

type DriverError = NodeJS.ErrnoException & { severity?: string };

/** The severity comes in the server's language, so the code is checked too. */
const isOutage = ({ syscall, severity, code, message }: DriverError) =>
  syscall !== undefined ||
  severity === "FATAL" ||
  code?.startsWith(OPERATOR_INTERVENTION) ||
  LOST_CONNECTION.test(message);

/**
 * Turns a lost connection or a timeout into `DatabaseUnavailable`. Further up, it would look the same as any other
 * network error. An outage fails every request and sweep, so it is logged here, at most twice a minute.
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

  const watched = new WeakMap<PostgresPoolClient, PostgresPoolClient>();
  function watch(client: PostgresPoolClient): PostgresPoolClient {
    let isLost = false;
    const query = (text: string, parameters: unknown[]) =>
      client.query(text, parameters).catch((error: DriverError) => {
        if (!isOutage(error)) throw error;
        isLost = true;
        fail(error);
      });
    // The pool may not have heard of the loss yet, and would lend the connection to the next caller.
    const release = (isBroken?: boolean) => client.release(isBroken || isLost);
    const wrapper = { query, release } as PostgresPoolClient;
    watched.set(client, wrapper);
    return wrapper;
  }

  return {
    connect: () => pool.connect().then((client) => watched.get(client) ?? watch(client), fail),
    end: () => pool.end(),
  };
}
