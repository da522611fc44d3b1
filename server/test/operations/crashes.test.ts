import fs from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";

import fc from "fast-check";
import { describe, expect, onTestFinished, test } from "vitest";

import { compose } from "../../src/compose.ts";
import { createClient } from "../support/client.ts";
import { brokenInvariants } from "../support/invariants.ts";
import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { addMethod } from "../support/payments.ts";
import { startPostgres } from "../support/postgres.ts";
import { launchServer } from "../support/process.ts";
import { START, WEB_DIR, hasPostgres, makeTempFolder } from "../support/server.ts";
import { type Lane, type Rental, expectNothingLost, rentWithoutPause } from "./crash-load.ts";

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 3);
const LANES = 4;
const PATIENCE = { timeout: 180_000 + ROUNDS * 60_000 };

/** With `crashDatabase` the server lives on through each round. Without it the server is killed and started again. */
async function survive(environment: { DATABASE_URL?: string }, crashDatabase?: () => Promise<void>) {
  const dataDir = makeTempFolder();
  const launch = () => launchServer(["demo", "--empty", "--data", dataDir], { environment });
  let server = await launch();
  onTestFinished(async () => {
    await server.stop("SIGKILL");
    fs.rmSync(dataDir, { recursive: true, force: true });
  });

  const stranger = createClient(() => server.url);
  async function newUser(fields = {}) {
    const { token, id } = await server.user(fields);
    return { ...createClient(() => server.url, token), id };
  }
  let now = Date.parse(START);
  const skip = (minutes: number) => stranger.post("/sandbox/clock", { to: new Date((now += minutes * 60_000)) });
  const chances = fc.sample(fc.noBias(fc.nat(9999)), { seed: 7, numRuns: ROUNDS * 100 });
  const pick = (below: number) => (chances.pop() ?? 0) % below;

  await skip(0);
  const owner = await newUser({ owner: true });
  const photos = [await uploadPhoto(owner)];
  async function newLane(): Promise<Lane> {
    const [renter, listing] = await Promise.all([newUser(), createListing(owner, { photos })]);
    return { owner, renter, listingId: listing.id, methodId: await addMethod(renter) };
  }

  const rentals: Rental[] = [];
  const tally = { confirmed: 0, retried: 0, abandoned: 0 };
  for (let round = 0; round < ROUNDS; round++) {
    const lanes = await Promise.all(Array.from({ length: LANES }, newLane));
    const [firstOfRound, crashAfter] = [rentals.length, tally.confirmed + 2 + pick(12)];
    let [mayFail, hasCrashed, itIsTime] = [false, false, () => {}];
    const due = new Promise<void>((resolve) => (itIsTime = resolve));
    const load = {
      rentals,
      pick,
      onConfirmed: () => ++tally.confirmed >= crashAfter && itIsTime(),
      isOver: () => hasCrashed,
    };
    // Moving the clock makes the sweep pick up what earlier rounds left, so that it is caught half way too.
    const running = Promise.all(
      [skip(3), ...lanes.map((lane) => rentWithoutPause(lane, load))].map((work) =>
        work.catch((error) => (mayFail ? undefined : Promise.reject(error))),
      ),
    );

    await Promise.race([due, running]);
    await sleep(pick(40));
    mayFail = true;
    await (crashDatabase ? crashDatabase() : server.stop("SIGKILL"));
    hasCrashed = true;
    await running;
    if (crashDatabase) await expect.poll(async () => (await stranger.try.get("/health")).status).toBe(200);
    else server = await launch();

    // Some phones send the request again with its key, and some never come back.
    for (const { unanswered } of rentals.slice(firstOfRound).filter((rental) => rental.unanswered)) {
      const outcome = pick(2) ? "retried" : "abandoned";
      if (outcome === "retried") await unanswered.send();
      tally[outcome]++;
    }
  }

  expect(tally.retried + tally.abandoned, "requests that a crash cut off").toBeGreaterThan(0);
  await skip(60);
  await expectNothingLost(stranger, rentals);
  expect(await server.stop()).toBe(0);
  const { ctx, close } = await compose({ mode: "demo", dataDir, webDir: WEB_DIR }, { environment });
  expect(await brokenInvariants(ctx).finally(close)).toEqual([]);
  if (process.env.CRASH_ROUNDS) console.log({ rounds: ROUNDS, ...tally });
}

test("killing the server loses nothing on the embedded database", PATIENCE, () => survive({}));

describe.skipIf(!hasPostgres)("on PostgreSQL", () => {
  async function ownPostgres() {
    const postgres = await startPostgres();
    onTestFinished(() => postgres.stop());
    return postgres;
  }

  test("killing the server loses nothing", PATIENCE, async () => {
    await survive({ DATABASE_URL: (await ownPostgres()).url });
  });

  test("a crash of the database under a running server loses nothing", PATIENCE, async () => {
    const { url, crashAndRestart } = await ownPostgres();
    await survive({ DATABASE_URL: url }, crashAndRestart);
  });
});
