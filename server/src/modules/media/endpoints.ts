import type { FastifyError, FastifyRequest } from "fastify";

import { invalid } from "@peer-rental/core/api";
import { MAX_PHOTO_MEGABYTES, mediaRoutes } from "@peer-rental/core/media";

import { endpoint } from "../../http/endpoint.ts";
import { readFile } from "./files.ts";
import { admitViewer, storePhoto } from "./photos.ts";
import { tooLarge } from "./render.ts";

const LIMITS = { fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 1024 };

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  const bytes = await request
    .file({ limits: LIMITS })
    .then((part) => part?.toBuffer())
    .catch((error: FastifyError) => {
      if (error.statusCode === 413) throw tooLarge(`Send one photo of at most ${MAX_PHOTO_MEGABYTES} MB.`);
    });
  if (!bytes) throw invalid("file", "Choose a photo to upload.");
  return bytes;
}

export const mediaEndpoints = [
  endpoint(mediaRoutes.upload, async (ctx, { user, request }) => ({
    url: await storePhoto(ctx, user.id, await receiveFile(request)),
  })),
  endpoint(mediaRoutes.open, async (ctx, { params, query, identify, reply }) => {
    const { isPublic } = await admitViewer(ctx, params.id, identify);
    const bytes = await readFile(ctx, params.id, query.size);
    void reply.header("cache-control", isPublic ? "public, max-age=604800, immutable" : "private, no-store");
    return bytes;
  }),
];
