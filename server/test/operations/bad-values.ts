type Schema = Record<string, any>;
export type Trail = (string | number)[];

const ANY_TYPE = [undefined, null, true, 7, "seven", [], {}, [[null]]];
const TEXT = [
  "",
  " ",
  "a\0b",
  "a\ud800b",
  "x".repeat(5000),
  "'); drop table users; --",
  "%_\\ & | ! :* <b>",
  "__proto__",
];
const IDS = ["", "\0", "not-an-id", "00000000-0000-0000-0000-000000000000"];
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e308, "NaN", "Infinity"];
const DAYS = ["2027-02-30", "2027-13-01", "0000-01-01", "0001-01-01", "1969-12-31", "9999-12-31", "+275760-09-13"];
// The second is skipped by a change of clocks.
const TIMES = [
  "2027-06-03T24:00",
  "2028-03-12T02:30",
  "0000-01-01T00:00",
  "9999-12-31T23:59",
  "2027-06-03T09:00+99:00",
];
const INSTANTS = [...DAYS.map((day) => `${day}T23:59:59Z`), "2027-06-03T23:59:60Z", "2027-06-03T09:00:00+23:59"];
const CURSORS = ["1", "NaN_x", ...["_", ".", ":"].map((joint) => `99999999999${joint}${IDS[3]}`), btoa('{"id":[]}')];
export const ODD_VALUES = [TEXT, IDS, NUMBERS, DAYS, TIMES, INSTANTS, CURSORS].flat();

/** The forms that a schema allows, with `null` left out. */
export const formsOf = (schema: Schema): Schema[] =>
  (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.flatMap(formsOf) ?? (schema.type === "null" ? [] : [schema]);

function oddValues({ type, format }: Schema, name: unknown, valid: any): unknown[] {
  const types = [type].flat();
  if (types.includes("number") || types.includes("integer")) return NUMBERS;
  if (types.includes("array")) return [Array(2).fill(valid?.[0]), Array(1001).fill(valid?.[0]), Array(50_000).fill(0)];
  if (format === "uuid") return IDS;
  // The API document gives no format for an instant that also has a pattern.
  if (/T[\d:.]+Z$/.test(valid)) return [...INSTANTS, ...TIMES, "a\0b"];
  if (/^\d{4}-\d\d-\d\d/.test(valid)) return [...DAYS, ...TIMES, "a\0b"];
  if (/^\d\d:\d\d$/.test(valid)) return ["24:00", "9:5", "00:00", "23:59", "a\0b"];
  if (name === "cursor") return [...CURSORS, "a\0b"];
  return types.includes("string") ? TEXT : [];
}

/** For each place in a request's part, the values to put there in turn. */
export function* badValues(schema: Schema, valid: any, trail: Trail = []): Generator<[Trail, unknown]> {
  const forms = formsOf(schema);
  const values = new Set([...ANY_TYPE, ...forms.flatMap((form) => oddValues(form, trail.at(-1), valid))]);
  for (const value of values) yield [trail, value];

  const [{ properties = {}, items } = {}] = forms;
  for (const [name, field] of Object.entries(properties)) yield* badValues(field, valid?.[name], [...trail, name]);
  if (items) yield* badValues(items, valid?.[0], [...trail, 0]);
}

export function replaceAt(whole: any, [step, ...rest]: Trail, value: unknown): unknown {
  if (step === undefined) return value;
  const copy = typeof step === "number" ? [...(whole ?? [])] : { ...whole };
  return Object.assign(copy, { [step]: replaceAt(copy[step], rest, value) });
}

export const BROKEN_BODIES: [type: string, body: string | Buffer][] = [
  ["application/json", '{"a":'],
  ["application/json", '{"__proto__":{"isAdmin":true}}'],
  ["application/json", `${"[".repeat(50_000)}${"]".repeat(50_000)}`],
  ["application/json", Buffer.from([0xff, 0xfe, 0x00])],
  ["text/plain", "seven"],
  ["text/calendar", "BEGIN:VCALENDAR\0"],
  ["multipart/form-data", "no boundary"],
  ["multipart/form-data; boundary=x", '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut'],
  ["nonsense", "seven"],
];
