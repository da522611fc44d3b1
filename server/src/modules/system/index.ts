import { ApiError } from "@peer-rental/core/api";
import { systemRoutes } from "@peer-rental/core/system";

import { promptly } from "../../db/errors.ts";
import { databaseHasRoom, folderHasRoom } from "../../db/room.ts";
import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";

export const systemModule: Module = {
  endpoints: [
    endpoint(systemRoutes.health, async ({ db, clock, settings }) => {
      const hasRoom = (await folderHasRoom(settings.dataDir)) && (await promptly(databaseHasRoom(db)));
      if (!hasRoom) throw new ApiError(503, "disk_full", "The service is out of storage for now. Try again later.");
      return { mode: settings.mode, now: clock.now().toISOString() };
    }),
  ],
};
