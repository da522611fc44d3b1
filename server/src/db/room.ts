import fs from "node:fs/promises";

import { sql } from "kysely";

import type { Db } from "./schema.ts";

/** The size of the largest photo, and of one file of the embedded database's log. */
const LEAST_FREE_BYTES = 16 * 1024 * 1024;
/** The class of PostgreSQL's errors that includes a full disk. */
const INSUFFICIENT_RESOURCES = /^53/;

export async function folderHasRoom(folder: string): Promise<boolean> {
  const { bavail, bsize } = await fs.statfs(folder);
  return bavail * bsize >= LEAST_FREE_BYTES;
}

/**
 * PostgreSQL has no way to report its free space, and still answers reads on a full disk. So this asks for 100 KB of
 * rows with too little memory to hold them, which makes it write a temporary file.
 */
export async function databaseHasRoom(db: Db): Promise<boolean> {
  try {
    await sql`
      set local work_mem = '64kB';
      select count(*) from unnest(array_fill(repeat('x', 1000), array[100]))`.execute(db);
    return true;
  } catch (error) {
    if (INSUFFICIENT_RESOURCES.test((error as { code?: string }).code ?? "")) return false;
    throw error;
  }
}
