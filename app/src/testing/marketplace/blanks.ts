import type { z } from "zod";

const BLANKS = {
  nullable: null,
  optional: undefined,
  default: undefined,
  boolean: false,
  number: 0,
  array: [],
  record: {},
};
const BLANK_TEXTS = { guid: "00000000-0000-7000-8000-000000000000", datetime: "2027-01-01T00:00:00Z" };

/** Fills the fields that the fake marketplace doesn't model with the emptiest value that their contract allows. */
export function withBlanks(schema: z.ZodType, value?: any): any {
  const { type, shape, element, innerType, entries, format, in: piped } = schema.def as any;
  if (value === null || (value === undefined && type in BLANKS)) return value === null ? null : BLANKS[type];
  if (innerType ?? piped) return withBlanks(innerType ?? piped, value);
  if (type === "array") return value.map((item) => withBlanks(element, item));
  if (type === "object") {
    return Object.fromEntries(Object.keys(shape).map((name) => [name, withBlanks(shape[name], value?.[name])]));
  }
  return value ?? (type === "enum" ? Object.values(entries)[0] : (BLANK_TEXTS[format] ?? ""));
}
