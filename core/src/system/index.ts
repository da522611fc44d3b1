import { z } from "zod";

import { defineRoute, instantSchema } from "../api/index.ts";

export const DEFAULT_MARKETPLACE_NAME = "Peer Peer Equipment Rental";

export const modeSchema = z.enum(["demo", "serve"]);
export type Mode = z.infer<typeof modeSchema>;

export const systemRoutes = {
  health: defineRoute({
    method: "GET",
    path: "/health",
    topic: "system",
    summary: "Check that the server and its database answer, and have room to save",
    access: "public",
    response: z.object({ mode: modeSchema, now: instantSchema }),
  }),
};
