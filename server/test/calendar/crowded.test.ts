import { expect, test } from "vitest";

import { addMinutes } from "@peer-rental/core/calendar";

import { newBlock, saveBlocks } from "../../src/modules/calendar/blocks.ts";
import { checkAvailability } from "../../src/modules/calendar/index.ts";
import { readSchedules } from "../../src/modules/calendar/schedules.ts";
import { readListings } from "../../src/modules/listings/index.ts";
import { days } from "../support/calendar.ts";
import { createListing } from "../support/listings.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

/** Two units. The first is taken for 30 minutes of every hour in June and July, and the second only on Jul 20. */
async function crowdedListing() {
  const { ctx } = server;
  const owner = await server.user({ owner: true });
  const { id } = await createListing(owner, { quantity: 2 });
  const [first, second] = (await owner.get(`/listings/${id}/units`)).items;
  const hourly = Array.from({ length: 61 * 24 }, (_, hour) => {
    const from = addMinutes("2027-06-01T00:00", hour * 60);
    const fields = { id: ctx.newId(), listingId: id, unitId: first.id, reason: "imported", originId: id } as const;
    return newBlock(fields, { from, until: addMinutes(from, 30) });
  });
  await saveBlocks(ctx, hourly);
  await owner.post(`/listings/${id}/blocks`, { ...days("07-20"), unitId: second.id });
  return { id, listings: await readListings(ctx, [id]) };
}

test("a schedule holds only the blocks that bear on the dates asked about", async () => {
  const { id, listings } = await crowdedListing();
  const scheduleOf = await readSchedules(server.ctx, listings, [{ listingId: id, ...days("06-03") }]);
  expect(scheduleOf(id).blocks).toHaveLength(24);
});

test("a calendar with more blocks than a quick read holds still gets the right answer", async () => {
  const { id, listings } = await crowdedListing();
  const refusalOf = async (span) =>
    (await checkAvailability(server.ctx, listings, [{ listingId: id, ...span }]))[0].refusal;
  expect(await refusalOf(days("06-01", "07-19"))).toBeNull();
  expect(await refusalOf(days("06-01", "07-20"))).toMatchObject({ code: "taken" });
  expect(await refusalOf(days("07-20"))).toMatchObject({ code: "taken" });
});
