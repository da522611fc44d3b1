import { z } from "zod";

import { channelSchema } from "../accounts/index.ts";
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
  marketplace: defineRoute({
    method: "GET",
    path: "/marketplace",
    topic: "system",
    summary: "Read the marketplace's name, its support contact and the ways to sign in",
    access: "public",
    response: z.object({
      name: z.string(),
      supportContact: z.string().nullable(),
      signInBy: z.array(channelSchema) /** No real money moves. */,
      isTestMode: z.boolean() /** Cards and accounts are entered on the processor's own page. */,
      hasEntryPage: z.boolean(),
    }),
  }),
};
