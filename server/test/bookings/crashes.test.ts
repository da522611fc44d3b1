import { expect, test } from "vitest";

import { orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { overhearing } from "../support/pool.ts";
import { key, sceneForSuite } from "./scene.ts";

/** A process that dies after so many statements. The database itself rolls back when a client dies. */
let statementsLeft = Infinity;
const { server, day, goTo, item, money, payouts } = sceneForSuite({
  pool: overhearing((text) => {
    if (text !== "rollback" && statementsLeft-- <= 0) throw new Error("died");
  }),
});

/** Sends one request again and again, dying a little later each time, until it gets through. */
async function postDying(user, path: string, body: unknown, stride: number, between: () => Promise<unknown>) {
  for (let life = stride; ; life += stride) {
    statementsLeft = life;
    const answer = await user.try.post(path, body, key(path));
    statementsLeft = Infinity;
    expect(server.errors.splice(0).filter(({ err }: any) => err?.message !== "died")).toEqual([]);
    if (answer.status === 200) {
      expect(life, `${path} never died`).toBeGreaterThan(stride);
      return answer.body;
    }
    expect([500, 504], JSON.stringify(answer.body)).toContain(answer.status);
    await between();
  }
}

test.each([
  ["retried at once", 3, async () => undefined],
  ["swept before each retry", 13, () => server.skip({ minutes: 2 })],
])(
  "a whole rental whose every request keeps dying, and is %s, moves each amount once",
  { timeout: 120_000 },
  async (_, stride, between) => {
    const [owner, renter, admin] = [
      await server.user({ owner: true }),
      await server.user(),
      await server.user({ admin: true }),
    ];
    const post = (user, path: string, body = {}) => postDying(user, path, body, stride, between);
    const items = [
      item(await createListing(owner, { deposit: 20_000 })),
      item(await createListing(await server.user({ owner: true }))),
    ];

    const { bookings } = await post(renter, "/checkout", await orderFor(renter, items));
    const path = `/bookings/${bookings[0].id}`;
    await post(renter, `/bookings/${bookings[1].id}/cancel`);
    await post(owner, `${path}/approve`);
    await post(owner, `${path}/handover`);
    const extension = await post(renter, `${path}/extensions`, { newEnd: day(8) });
    await post(owner, `/extensions/${extension.id}/approve`);
    await post(owner, `${path}/return`);
    const claim = await post(owner, `${path}/claims`, { description: "Bent.", amount: 50_000 });
    await post(admin, `/admin/claims/${claim.id}/approve`);
    await post(admin, `/admin${path}/refund`, { amount: 1000, reason: "Goodwill." });

    await goTo(6);
    expect((await renter.get("/bookings")).items.map(({ status }) => status)).toEqual(["cancelled", "completed"]);
    expect(await money(renter)).toMatchObject({ held: 0, captured: 14_160 + 4720 + 20_000, refunded: 1000 });
    expect((await payouts(owner)).map(({ amount }) => amount)).toEqual([16_000, 50_000]);
  },
);
