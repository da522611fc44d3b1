import fs from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";

import { z } from "zod";

import { modeSchema } from "@peer-rental/core/system";

import { flushFolder } from "../kernel/disk.ts";
import { StartupError } from "../startup-error.ts";

export const FORMAT = "peer-rental-backup/1";

const headerSchema = z.object({
  format: z.literal(FORMAT),
  release: z.string(),
  mode: modeSchema,
  migrations: z.array(z.string()),
});
/** Each value is in PostgreSQL's text form, which both databases write and read without loss. */
const rowsSchema = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  rows: z.array(z.array(z.string().nullable())),
});
const fileSchema = z.object({ file: z.string().regex(/^\w+\/\w[\w.-]*$/), base64: z.string() });
const endSchema = z.object({ end: z.literal(true) });
const partSchema = z.union([rowsSchema, fileSchema, endSchema]);

export type Header = z.infer<typeof headerSchema>;
export type Rows = z.infer<typeof rowsSchema>;
export type MediaFile = z.infer<typeof fileSchema>;
export type Part = Rows | MediaFile;

export interface Tally {
  rows: number;
  files: number;
}

export function count(tally: Tally, part: Part): void {
  if ("table" in part) tally.rows += part.rows.length;
  else tally.files++;
}

/** Gzipped JSON lines: the header, the parts and an end mark. The file is renamed into place once it is flushed. */
export async function writeArchive(file: string, header: Header, parts: AsyncIterable<Part>): Promise<Tally> {
  const tally = { rows: 0, files: 0 };
  async function* lines() {
    yield `${JSON.stringify(header)}\n`;
    for await (const part of parts) {
      count(tally, part);
      yield `${JSON.stringify(part)}\n`;
    }
    yield `${JSON.stringify({ end: true })}\n`;
  }

  const draft = `${file}.partial`;
  try {
    await pipeline(lines, createGzip(), fs.createWriteStream(draft, { mode: 0o600, flush: true }));
    fs.renameSync(draft, file);
  } finally {
    fs.rmSync(draft, { force: true });
  }
  flushFolder(path.dirname(file));
  return tally;
}

/** Node's readline would buffer a thousand lines, and a line can be a photo. */
async function* readLines(file: string): AsyncGenerator<unknown> {
  const text = createGunzip().setEncoding("utf8");
  // A failure of either stream ends the loop below with the same error.
  pipeline(fs.createReadStream(file), text).catch(() => undefined);
  let unfinished = "";
  for await (const chunk of text as AsyncIterable<string>) {
    const [first = "", ...rest] = chunk.split("\n");
    unfinished += first;
    for (const next of rest) {
      yield JSON.parse(unfinished);
      unfinished = next;
    }
  }
}

const damaged = (file: string) =>
  new StartupError(`${file} is cut short, damaged or not a backup. Nothing was restored.`);

export async function readHeader(file: string): Promise<Header> {
  if (!fs.existsSync(file)) throw new StartupError(`There is no file at ${file}.`);
  try {
    for await (const line of readLines(file)) return headerSchema.parse(line);
  } catch {
    throw damaged(file);
  }
  throw damaged(file);
}

/** Throws if the end mark is missing or gzip's checksum is wrong. */
export async function* readParts(file: string): AsyncGenerator<Part> {
  let [position, hasEnded] = [0, false];
  try {
    for await (const line of readLines(file)) {
      if (position++ === 0) continue;
      const part = partSchema.parse(line);
      hasEnded = "end" in part;
      if (!("end" in part)) yield part;
    }
  } catch {
    throw damaged(file);
  }
  if (!hasEnded) throw damaged(file);
}
