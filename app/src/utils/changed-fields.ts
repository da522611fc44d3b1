import { hashKey } from "@tanstack/react-query";

/** Compares by content. A field that was never set equals one that was cleared. */
export const isSameValue = (a: unknown, b: unknown): boolean => a === b || hashKey([a]) === hashKey([b]);

/** The fields of `values` that differ from those of `start`. */
export const changedFields = <Values extends object>(start: object, values: Values): Partial<Values> =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isSameValue(value, (start as Record<string, unknown>)[name])),
  ) as Partial<Values>;
