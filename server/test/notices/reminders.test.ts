import { expect, test } from "vitest";

import { newRental } from "../support/bookings.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

const bodiesOf = async (user, title) =>
  (await user.get("/notices")).items.filter((notice) => notice.title.startsWith(title)).map(({ body }) => body);
const hoursBefore = (instant: string, hours: number) =>
  server.setClock(new Date(Date.parse(instant) - hours * 3_600_000));

test("both sides are reminded once, a day before pickup, and the renter again before the return", async () => {
  const { owner, renter, booking, path } = await newRental(server, { stage: "approved" });
  const cancelled = await newRental(server, { stage: "approved" });
  await cancelled.renter.post(`${cancelled.path}/cancel`);
  const [{ pickupAt, dueAt }] = booking.lines;

  await hoursBefore(pickupAt, 24.1);
  expect(await bodiesOf(renter, "Pickup soon")).toEqual([]);
  await hoursBefore(pickupAt, 0);
  for (const user of [owner, renter]) {
    expect(await bodiesOf(user, "Pickup soon")).toEqual([
      expect.stringContaining("Pickup of Utility trailer is on Jun 3"),
    ]);
  }
  expect(await bodiesOf(cancelled.renter, "Pickup soon")).toEqual([]);

  await owner.post(`${path}/handover`);
  await hoursBefore(dueAt, 24);
  expect(await bodiesOf(renter, "Due back soon")).toHaveLength(1);
});

test("a booking made less than a day ahead is reminded two hours before", async () => {
  await server.setClock("2027-06-10T01:00:00Z");
  const { renter, booking } = await newRental(server, { stage: "approved", start: "2027-06-10", end: "2027-06-11" });
  await hoursBefore(booking.lines[0].pickupAt, 2.1);
  expect(await bodiesOf(renter, "Pickup soon")).toEqual([]);
  await hoursBefore(booking.lines[0].pickupAt, 2);
  expect(await bodiesOf(renter, "Pickup soon")).toHaveLength(1);
});

test("a booking that moves is reminded of its new pickup, and not of its old one", async () => {
  const { owner, renter, path } = await newRental(server, {
    stage: "approved",
    start: "2027-07-01",
    end: "2027-07-02",
  });
  async function moveTo(start, end) {
    await owner.post(`/changes/${(await renter.post(`${path}/changes`, { start, end })).id}/accept`);
    await hoursBefore((await renter.get(path)).lines[0].pickupAt, 12);
  }
  await moveTo("2027-07-08", "2027-07-09");
  await moveTo("2027-07-15", "2027-07-16");
  expect(await bodiesOf(renter, "Pickup soon")).toEqual([
    expect.stringContaining("Jul 15"),
    expect.stringContaining("Jul 8"),
  ]);
});
