import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import type { FastifyError, FastifyRequest } from "fastify";

import { invalid } from "@peer-rental/core/api";
import { MAX_PHOTO_MEGABYTES } from "@peer-rental/core/media";

import { tooLarge } from "./render.ts";

const LIMITS = { fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 1024 };

const overLimit = () => tooLarge(`Send one photo of at most ${MAX_PHOTO_MEGABYTES} MB.`);
const noPhoto = () => invalid("file", "Choose a photo to upload.");

function refuse(error: FastifyError & { syscall?: string }): never {
  // A full disk is ours to answer for. Anything else is a broken form or a caller who went away.
  if (error.syscall === "open" || error.syscall === "write") throw error;
  throw error.statusCode === 413 ? overLimit() : noPhoto();
}

/** Keeps the upload in a temporary file for the length of `use`, so that many at once take no memory. */
export async function withUpload<T>(request: FastifyRequest, use: (file: string) => Promise<T>): Promise<T> {
  const part = await request.file({ limits: LIMITS }).catch(refuse);
  if (!part) throw noPhoto();
  const file = path.join(os.tmpdir(), `peer-rental-upload-${randomUUID()}`);
  try {
    await pipeline(part.file, createWriteStream(file, { flags: "wx", mode: 0o600 })).catch(refuse);
    if (part.file.truncated) throw overLimit();
    return await use(file);
  } finally {
    await fs.rm(file, { force: true });
  }
}
