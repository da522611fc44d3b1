import type { Logger } from "pino";

import { type Bus, createLocalBus } from "./bus.ts";

export function createPostgresBus(_url: string, _log: Logger): Promise<Bus> {
  return Promise.resolve(createLocalBus());
}
