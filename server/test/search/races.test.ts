import { describe, expect, test } from "vitest";

import { createListing } from "../support/listings.ts";
import { overhearing } from "../support/pool.ts";
import { AUSTIN, hasPostgres, serverForSuite } from "../support/server.ts";

describe.skipIf(!hasPostgres)("a listing that is turned off during a search", () => {
  let beforeCards;
  const server = serverForSuite({
    database: "postgres",
    pool: overhearing((text) => text.includes("select hit.place") && beforeCards()),
  });

  test("does not end the results early", async () => {
    const owner = await server.user({ owner: true });
    const ids = [];
    for (let n = 0; n < 6; n++) ids.push((await createListing(owner, { title: "Rake", rateDay: 1000 + n })).id);
    beforeCards = () => owner.patch(`/listings/${ids[0]}`, { active: false });

    const page = await owner.get(`/listings?lat=${AUSTIN.lat}&lng=${AUSTIN.lng}&q=rake&limit=2`);
    expect(page.items.map(({ id }) => id)).toEqual([ids[1], ids[2]]);
    expect(page.nextCursor).not.toBeNull();
  });
});
