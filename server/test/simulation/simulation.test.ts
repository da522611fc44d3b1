import { expect, test } from "vitest";

import { hasPostgres } from "../support/server.ts";
import { MUST_REACH } from "./reach.ts";
import { simulate } from "./simulate.ts";

// Any change to the server's statements moves the deaths and so makes another run, which may need more steps.
test("keeps the money and the items right through every kind of move and fault", { timeout: 900_000 }, async () => {
  const run = await simulate({ seed: 1, steps: 400, mostSteps: 3000, reaching: MUST_REACH });
  console.log(`${run.steps} steps, ${run.bookings} bookings, ${run.sales} sales`);
  expect(MUST_REACH.filter((what) => !run.tally[what])).toEqual([]);
});

test("is the same each time for one seed", async () => {
  const plan = { seed: 2, steps: 40, database: hasPostgres ? ("postgres" as const) : undefined };
  expect(await simulate(plan)).toEqual(await simulate(plan));
});
