import { sql } from "kysely";

import { systemRoutes } from "@peer-rental/core/system";

import { promptly } from "../../db/errors.ts";
import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";

export const systemModule: Module = {
  endpoints: [
    endpoint(systemRoutes.health, async ({ db, clock, settings }) => {
      await promptly(sql`select 1`.execute(db));
      return { mode: settings.mode, now: clock.now().toISOString() };
    }),
  ],
};
