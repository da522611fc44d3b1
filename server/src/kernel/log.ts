import type { Logger } from "pino";

const SAFE_FIELDS = ["code", "statusCode", "constraint", "table", "column", "routine"];
const MAX_CAUSES = 3;

/**
 * Only listed fields are logged, because errors can hold personal data: PostgreSQL attaches the failing row, and an
 * HTTP client the whole request.
 */
function describeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const fields = Object.entries(error).filter(([name]) => SAFE_FIELDS.includes(name));
  // PostgreSQL's class 22 errors are about invalid data, and their messages quote the value.
  const quotesValue = "code" in error && /^22...$/.test(String(error.code));
  return {
    type: error.constructor.name,
    message: quotesValue ? "the database refused a value" : error.message,
    ...Object.fromEntries(fields),
    stack: error.stack?.match(/^ {4}at .*/gm)?.join("\n"),
    cause: error.cause && depth < MAX_CAUSES ? describeError(error.cause, depth + 1) : undefined,
  };
}

export const withoutPersonalData = (log: Logger): Logger =>
  log.child({}, { serializers: { err: (error: unknown) => describeError(error) } });
