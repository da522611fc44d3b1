import type { TimedSpan } from "@peer-rental/core/time";

/** A span as a screen's params. They travel in the address, where a null would become the word "null". */
export const spanParams = (span: TimedSpan | null): Record<string, string> =>
  Object.fromEntries(Object.entries(span ?? {}).filter(([, value]) => value));
