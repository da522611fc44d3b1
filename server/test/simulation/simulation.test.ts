import { describe, expect, test } from "vitest";

import { hasPostgres } from "../support/server.ts";
import { LONG_RUN_MUST_REACH, MUST_REACH } from "./reach.ts";
import { simulate } from "./simulate.ts";

const { SIMULATION_STEPS, SIMULATION_SEED = "1", SIMULATION_WORLDS = "1" } = process.env;
const [firstSeed, steps, worlds] = [SIMULATION_SEED, SIMULATION_STEPS, SIMULATION_WORLDS].map(Number);
/** From this many steps in all, a run must also have reached the rare states. */
const LONG_RUN = 25_000;

function shortRun() {
  // Any change to the server's statements moves the deaths and so makes another run, which may need more steps.
  test("keeps the money right through every kind of move and fault", { timeout: 600_000 }, async () => {
    const run = await simulate({ seed: firstSeed, steps: 300, mostSteps: 2000, reaching: MUST_REACH });
    console.log(`${run.steps} steps, ${run.bookings} bookings, ${run.sales} sales`);
    expect(MUST_REACH.filter((what) => !run.tally[what])).toEqual([]);
  });

  test("is the same each time for one seed", async () => {
    const plan = { seed: firstSeed + 1, steps: 40, database: hasPostgres ? ("postgres" as const) : undefined };
    expect(await simulate(plan)).toEqual(await simulate(plan));
  });
}

function longRun() {
  const totals: Record<string, number> = {};

  test.for(Array.from({ length: worlds }, (_, index) => firstSeed + index))("seed %i", async (seed) => {
    const { tally, digest, ...counts } = await simulate({ seed, steps });
    console.log(`Seed ${seed}: ${JSON.stringify(counts)}, digest ${digest}`);
    for (const [what, times] of Object.entries({ ...counts, ...tally })) totals[what] = (totals[what] ?? 0) + times;
  });

  test.runIf(steps * worlds >= LONG_RUN)("reached every kind of state", () => {
    console.log(Object.fromEntries(Object.entries(totals).sort()));
    expect(LONG_RUN_MUST_REACH.filter((what) => !totals[what])).toEqual([]);
  });
}

if (steps) describe("a long run", { timeout: 0 }, longRun);
else describe("a short run", shortRun);
