// The fixture is a backup that release 0.1.0 wrote, with what its API then showed of each booking and sale.
import fs from "node:fs";

import { expect, onTestFinished, test } from "vitest";

import { openSession, readUser } from "../../src/modules/accounts/index.ts";
import { brokenInvariants } from "../support/invariants.ts";
import { TestServer } from "../support/server.ts";
import { FIXTURES } from "./backups.ts";

const FIXTURE = `${FIXTURES}every-state/0.1.0`;
const { ownerId, adminId, bookings, sales } = JSON.parse(fs.readFileSync(`${FIXTURE}.json`, "utf8"));
const OVER = ["completed", "cancelled", "declined", "expired"];

async function restored() {
  const server = await new TestServer({ backup: async () => `${FIXTURE}.backup.gz` }).start();
  onTestFinished(() => server.stop());
  const signIn = async (id) => server.clientFor((await openSession(server.ctx, await readUser(server.ctx, id))).token);
  return { server, signIn };
}

test("bookings that 0.1.0 left in every state read as they did, and all run to an end", async () => {
  const { server, signIn } = await restored();
  const [owner, admin] = [await signIn(ownerId), await signIn(adminId)];
  for (const [name, { id, renterId, shown, events }] of Object.entries<any>(bookings)) {
    const renter = await signIn(renterId);
    const booking = await renter.get(`/bookings/${id}`);
    expect.soft(booking, name).toMatchObject(shown);
    expect.soft(booking.timeline, name).toHaveLength(events);
    for (const [user, path] of [
      [renter, `/bookings/${id}/receipt`],
      [owner, `/bookings/${id}/receipt`],
      [admin, `/admin/bookings/${id}`],
    ])
      expect.soft((await user.try.get(path)).status, `${name}: ${path}`).toBe(200);
  }
  for (const { id, buyerId, shown } of Object.values<any>(sales)) {
    expect(await (await signIn(buyerId)).get(`/sales/${id}`)).toMatchObject(shown);
  }
  expect(await brokenInvariants(server.ctx)).toEqual([]);

  /** Takes each booking one step on, as its owner or support would, and gives the names of those that aren't over. */
  async function carryOn() {
    const open = [];
    for (const [name, { id }] of Object.entries<any>(bookings)) {
      const path = `/bookings/${id}`;
      const { status, actions, disputed, claims, extensions } = await owner.get(path);
      if (OVER.includes(status)) continue;
      open.push(name);
      const claim = claims.find(({ status }) => ["filed", "reviewing"].includes(status));
      const action = ["approve", "handover", "return"].find((action) => actions.includes(action));
      if (actions.includes("approveExtension")) await owner.post(`/extensions/${extensions.at(-1).id}/approve`);
      else if (claim) await admin.post(`/admin/claims/${claim.id}/approve`);
      else if (action) await owner.post(`${path}/${action}`);
      else if (disputed) {
        const outcome = status === "approved" ? "lateCancellation" : "nothing";
        await admin.post(`/admin${path}/settle`, { outcome, reason: "Looked into." });
      }
    }
    return open;
  }
  await owner.post(`/sales/${sales.paid.id}/handover`);
  for (const days of [0, 0, 0, 3, 3, 14]) {
    await carryOn();
    await server.skip({ days, minutes: 5 });
  }
  expect(await carryOn()).toEqual([]);
  expect([await brokenInvariants(server.ctx), server.errors]).toEqual([[], []]);
});
