import { sql } from "kysely";

import { ApiError } from "@peer-rental/core/api";
import { systemRoutes } from "@peer-rental/core/system";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";

export const systemModule: Module = {
  endpoints: [
    endpoint(systemRoutes.health, async ({ db, clock, settings, log }) => {
      await sql`select 1`.execute(db).catch((err: unknown) => {
        log.warn({ err }, "the database did not answer a health check");
        throw new ApiError(503, "database_down", "The service is unavailable for now. Try again in a minute.");
      });
      return { mode: settings.mode, now: clock.now().toISOString() };
    }),
  ],
};
