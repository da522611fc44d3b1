import { createHash } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { checkCustody, checkInvariants } from "./checks.ts";
import { changeBank, setTaxRates } from "./errands.ts";
import { listItem } from "./orders.ts";
import { reached } from "./reach.ts";
import { closeForSeason, rest, windDown } from "./rest.ts";
import { Stepper } from "./steps.ts";
import { World } from "./world.ts";

const ITEMS_PER_OWNER = 4;
const CHECK_EVERY = 10;
const REST_EVERY = 100;
const SEASON_ENDS_AT = 300;
const LINES_SHOWN = 30;

interface Plan {
  seed: number;
  steps: number;
  /** Goes on past `steps`, to at most `mostSteps`, until it has been to all of these. */
  reaching?: string[];
  mostSteps?: number;
  database?: "postgres";
}

export async function simulate({ seed, steps, reaching = [], mostSteps = steps, database }: Plan) {
  const world = new World(seed, database);
  const stepper = new Stepper(world);
  const hasReachedAll = async () => {
    const tally = await reached(world);
    return reaching.every((what) => tally[what]);
  };
  let step = 0;
  try {
    await world.open();
    for (const owner of world.owners)
      for (let count = 0; count < ITEMS_PER_OWNER; count++) await listItem(world, owner, { forSale: count === 0 });
    await setTaxRates(world);
    await world.send(changeBank(world.owners[0], "bank_balance_short"));

    while (step < mostSteps) {
      world.log(`Step ${++step}`);
      await stepper.step();
      world.assertNoErrors();
      await checkCustody(world);
      if (step % REST_EVERY === 0) await rest(world);
      else if (step % CHECK_EVERY === 0) await checkInvariants(world, { atRest: false });
      if (step === SEASON_ENDS_AT) await closeForSeason(world);
      if (step >= steps && step % CHECK_EVERY === 0 && (await hasReachedAll())) break;
    }
    await windDown(world);

    const digest = createHash("sha256").update(world.trace.join("\n")).digest("hex").slice(0, 12);
    return {
      steps: step,
      bookings: world.deals.length,
      sales: world.sales.length,
      digest,
      tally: await reached(world),
    };
  } catch (cause) {
    throw new Error(describeFailure(world, step, cause.message), { cause });
  } finally {
    await world.close();
  }
}

function describeFailure({ seed, trace }: World, step: number, problem: string): string {
  const file = path.join(fs.mkdtempSync(path.join(os.tmpdir(), "simulation-")), `seed-${seed}.txt`);
  fs.writeFileSync(file, trace.join("\n"));
  return [
    `Seed ${seed} failed after step ${step}. ${problem}`,
    `Repeat it with npm run simulate -- --seed ${seed} --steps ${step}`,
    `Every step is in ${file}. The last were:`,
    ...trace.slice(-LINES_SHOWN),
  ].join("\n");
}
