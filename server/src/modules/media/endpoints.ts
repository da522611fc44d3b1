import { notFound } from "@peer-rental/core/api";
import { mediaRoutes } from "@peer-rental/core/media";

import { endpoint, slowEndpoint } from "../../http/endpoint.ts";
import { readFile } from "./files.ts";
import { admitViewer, storePhoto } from "./photos.ts";
import { withUpload } from "./upload.ts";

export const mediaEndpoints = [
  slowEndpoint(mediaRoutes.upload, async (ctx, { user, request }) => ({
    url: await withUpload(request, (file) => storePhoto(ctx, user.id, file)),
  })),
  endpoint(mediaRoutes.open, async (ctx, { params, query, identify, reply }) => {
    const { isPublic } = await admitViewer(ctx, params.id, identify);
    const bytes = await readFile(ctx, params.id, query.size);
    if (!bytes) throw notFound("photo");
    void reply.header("cache-control", isPublic ? "public, max-age=604800, immutable" : "private, no-store");
    return bytes;
  }),
];
