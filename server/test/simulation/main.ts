// `npm run simulate`. Each seed is a world of its own, so any number of processes can share the seeds out.
import cluster from "node:cluster";
import { once } from "node:events";

import { Command } from "commander";

const { seed, worlds, steps, processes, keepGoing } = new Command("npm run simulate --")
  .option("--seed <number>", "the first world's seed", Number, 1)
  .option("--worlds <number>", "how many worlds to play, with one seed after another", Number, 1)
  .option("--steps <number>", "how many steps each world takes", Number, 1000)
  .option("--processes <number>", "how many worlds to play at once", Number, 1)
  .option("--keep-going", "play the other worlds after one has failed")
  .parse()
  .opts();

/** From this many steps in all, a run must also have reached the rare states. */
const LONG_RUN = 25_000;

async function playWorlds() {
  const { simulate } = await import("./simulate.ts");
  process.on("message", async (seed: number) => {
    process.send(await simulate({ seed, steps }).catch((error) => ({ failure: error.message })));
  });
  process.send("ready");
}

async function shareOutWorlds() {
  const { default: setUp } = await import("../support/global-setup.ts");
  const tearDown = await setUp();
  const seeds = Array.from({ length: worlds }, (_, index) => seed + index);
  const totals: Record<string, number> = { steps: 0, bookings: 0, sales: 0 };

  async function keepBusy() {
    const worker = cluster.fork();
    const died = once(worker, "exit").then(([code]) => [{ failure: `A process ended with code ${code}.` }]);
    const answer = async () => (await Promise.race([once(worker, "message"), died]))[0];
    await answer();
    while (seeds.length > 0) {
      const [next, startedAt] = [seeds.shift(), Date.now()];
      if (worker.isConnected()) worker.send(next);
      const { failure, tally, digest, ...counts } = await answer();
      const seconds = Math.round((Date.now() - startedAt) / 1000);
      console.log(failure ?? `Seed ${next} passed in ${seconds} s: ${JSON.stringify(counts)}, digest ${digest}`);
      for (const [what, times] of Object.entries<number>({ ...counts, ...tally }))
        totals[what] = (totals[what] ?? 0) + times;
      if (failure) process.exitCode = 1;
      if (failure && !keepGoing) seeds.length = 0;
    }
    worker.kill();
  }
  await Promise.all(Array.from({ length: Math.min(processes, worlds) }, keepBusy));
  await tearDown?.();

  for (const [what, times] of Object.entries(totals).sort()) console.log(String(times).padStart(8), what);
  const { LONG_RUN_MUST_REACH } = await import("./reach.ts");
  const missed = totals.steps >= LONG_RUN ? LONG_RUN_MUST_REACH.filter((what) => !totals[what]) : [];
  if (missed.length > 0) {
    console.log(`The run never reached: ${missed.join("; ")}.`);
    process.exitCode = 1;
  }
  console.log(`${totals.steps} steps passed.`);
}

await (cluster.isPrimary ? shareOutWorlds() : playWorlds());
