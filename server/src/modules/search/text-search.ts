import type { Need } from "./language/readings.ts";

/** Each lexeme carries its cell's number, so that looking one up reads the matches in that cell and no others. */
export const prefixOf = (cell: number): string => `${cell}/`;

// Lexemes hold no quote or backslash, so they need no escaping.
export const toTsvector = (prefix: string, lexemes: string[]): string =>
  lexemes.map((lexeme) => `'${prefix}${lexeme}'`).join(" ");

const operand = (prefix: string, lexeme: string) =>
  lexeme.endsWith("*") ? `'${prefix}${lexeme.slice(0, -1)}':*` : `'${prefix}${lexeme}'`;

/** Matches what meets every one of the needs. */
export const toTsquery = (prefix: string, needs: Pick<Need, "lexemes">[]): string =>
  needs.map(({ lexemes }) => `(${lexemes.map((lexeme) => operand(prefix, lexeme)).join(" | ")})`).join(" & ");
