import type { Logger } from "pino";

/**
 * No connection was available, or it was lost or timed out, perhaps just after a commit. This is not an `ApiError`,
 * because code that catches those treats them as a definite refusal.
 */
export class DatabaseUnavailable extends Error {
  constructor(reason?: string) {
    super(`The database is unavailable: ${reason}`);
  }
}

/** An outage is logged once, by the pool. */
export function logUnlessOutage(log: Pick<Logger, "error">, err: unknown, message: string): void {
  if (!(err instanceof DatabaseUnavailable)) log.error({ err }, message);
}

/** Under the 10 seconds after which Prometheus gives up on a scrape. */
const PROBE_WITHIN_MS = 5000;

/** For health and metrics, which must answer while the database is frozen or every connection is taken. */
export function promptly<Answer>(query: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const deadline = setTimeout(() => reject(new DatabaseUnavailable("no answer in time")), PROBE_WITHIN_MS);
    query.finally(() => clearTimeout(deadline)).then(resolve, reject);
  });
}
