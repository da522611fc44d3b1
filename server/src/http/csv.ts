import { stringify } from "csv-stringify/sync";
import type { FastifyReply } from "fastify";

/** A null is an empty cell. */
export type CsvRow = (string | number | null)[];

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. A negative number stays a number. */
export const csvLines = (rows: CsvRow[]): string =>
  stringify(rows, {
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: "windows",
  });

/** The byte order mark tells Excel that the file is UTF-8. */
export function csvDownload(reply: FastifyReply, name: string, lines: string): string {
  void reply.header("content-disposition", `attachment; filename="${name}.csv"`);
  return `\uFEFF${lines}`;
}
