import { Piscina } from "piscina";

import { CALENDAR_WORKER } from "../../../built.ts";
import { takingFairTurns } from "../../../kernel/turns.ts";
import type { Place } from "./read.ts";
import { tooMuchToFollow } from "./unreadable.ts";
import type { Reading } from "./worker.ts";

const TIME_LIMIT_MS = 5000;

/** One thread, which starts when it is needed and gives its memory back when it has been idle. */
const pool = new Piscina({
  filename: CALENDAR_WORKER,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10_000,
  resourceLimits: { maxOldGenerationSizeMb: 160, maxYoungGenerationSizeMb: 16 },
});
const inTurn = takingFairTurns();

/** Reads a file off the server's thread, and stops if that takes too much time or memory. Owners take turns. */
export const readInWorker = (ownerId: string, text: string, place: Place, limitMs = TIME_LIMIT_MS): Promise<Reading> =>
  inTurn(ownerId, async () => {
    // Starting the thread is not counted against the file.
    await pool.run(null, { name: "start" });
    const signal = AbortSignal.timeout(limitMs);
    try {
      return await pool.run({ text, place }, { name: "read", signal });
    } catch (error) {
      const isOutOfMemory = (error as NodeJS.ErrnoException).code === "ERR_WORKER_OUT_OF_MEMORY";
      if (signal.aborted || isOutOfMemory) return { failure: tooMuchToFollow().message };
      throw error;
    }
  });
