import type { Marketplace } from "../compose.ts";
import { readState, writeState } from "../db/app-state.ts";
import { StartupError } from "../startup-error.ts";
import { scriptBusiness } from "./business.ts";
import { gatherCast } from "./cast.ts";
import { scriptDealings } from "./dealings.ts";
import { scriptRentals } from "./rentals.ts";
import { stockShelves } from "./shelves.ts";
import { Stage } from "./stage.ts";

const STATE_KEY = "sample-data";
const STORY_DAYS = 100;

/** Fills a demo that has no users yet, by playing the last few months through the real API. */
export async function loadSampleData(marketplace: Marketplace): Promise<void> {
  const { ctx, travelTo } = marketplace;
  if ((await readState(ctx.db, STATE_KEY)) === "loading") {
    throw new StartupError(
      `An earlier start was stopped while it made the sample data. Delete ${ctx.settings.dataDir} and start again.`,
    );
  }
  if (!travelTo || (await ctx.db.selectFrom("users").select("id").limit(1).executeTakeFirst())) return;

  await writeState(ctx.db, STATE_KEY, "loading");
  const stage = new Stage(marketplace, travelTo);
  await stage.rewindTo(-STORY_DAYS);

  ctx.providers.terminal("Making sample listings…");
  const cast = await gatherCast(stage);
  const item = await stockShelves(cast);

  ctx.providers.terminal("Making sample bookings…");
  for (const script of [scriptRentals, scriptDealings, scriptBusiness]) script(stage, cast, item);
  await stage.play();

  await travelTo(null);
  await writeState(ctx.db, STATE_KEY, "loaded");
}
