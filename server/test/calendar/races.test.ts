import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { addDays } from "@peer-rental/core/time";

import { book, bringTo } from "../support/bookings.ts";
import { days, readCalendar } from "../support/calendar.ts";
import { expectSoundBooks } from "../support/invariants.ts";
import { createListing } from "../support/listings.ts";
import { providerTotals } from "../support/payments.ts";
import { hasPostgres, serverForSuite } from "../support/server.ts";

const range = (count) => Array.from({ length: count }, (_, index) => index);
const day = (number) => addDays("2027-06-01", number);

describe.skipIf(!hasPostgres)("on PostgreSQL", () => {
  const server = serverForSuite({ database: "postgres" });

  async function request(listingId, span) {
    const renter = await server.user();
    return { renter, booking: await book(renter, { listingId, ...span }) };
  }

  test("of Jun 3–5 and Jun 4–6 approved at the same moment, one wins", async () => {
    const owner = await server.user({ owner: true });
    for (let round = 0; round < 5; round++) {
      const { id } = await createListing(owner);
      const rivals = [await request(id, days("06-03", "06-05")), await request(id, days("06-04", "06-06"))];
      const answers = await Promise.all(rivals.map(({ booking }) => owner.try.post(`/bookings/${booking.id}/approve`)));
      const totals = await Promise.all(rivals.map(({ renter }) => providerTotals(server, renter)));
      expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
      expect(totals.map(({ captured }) => captured)).toEqual(
        answers.map(({ status }) => (status === 200 ? 14_160 : 0)),
      );
    }
  });

  test("200 racing approvals for 6 units give 6 winners on 6 units", async () => {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner, { quantity: 6 });
    const rivals = await Promise.all(range(200).map(() => request(id, days("06-03", "06-05"))));
    const answers = await Promise.all(rivals.map(({ booking }) => owner.try.post(`/bookings/${booking.id}/approve`)));
    await expectSoundBooks(server);

    expect(answers.filter(({ status }) => ![200, 409, 422].includes(status))).toEqual([]);
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(6);
    const { blocks, requests } = await readCalendar(owner, id);
    expect([blocks.length, new Set(blocks.map(({ unitId }) => unitId)).size, requests.length]).toEqual([6, 6, 0]);
    const totals = await Promise.all(rivals.map(({ renter }) => providerTotals(server, renter)));
    expect(totals.map(({ captured, held }) => captured + held)).toEqual(
      answers.map(({ status }) => (status === 200 ? 14_160 : 0)),
    );
  });

  test("200 racing approvals, extensions and blocks leave no overlap, no failure and no loser charged", async () => {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner);

    // Forty stretches of six days. Each starts with a rental, and five calls then fight over the days after it.
    const stretches = await Promise.all(
      range(40).map(async (number) => {
        const at = (from, to) => ({ start: day(number * 6 + from), end: day(number * 6 + to) });
        const sitting = await request(id, at(0, 0));
        await bringTo("approved", owner, sitting.booking);
        const extension = await sitting.renter.post(`/bookings/${sitting.booking.id}/extensions`, {
          newEnd: at(0, 2).end,
        });
        // An extension takes longer to reach the lock and may lose every race, so in some stretches nothing wants its days.
        const first = number % 10 === 0 ? 3 : 1;
        const rivals = [
          await request(id, at(first, first + 1)),
          await request(id, at(first + 1, 4)),
          await request(id, at(4, 5)),
        ];
        const blocked = Math.max(first, 2 + (number % 3));
        return { sitting, extension, rivals, blocked: at(blocked, blocked) };
      }),
    );
    const calls = stretches.flatMap(({ sitting, extension, rivals, blocked }) => [
      { kind: "extension", ...sitting, path: `/extensions/${extension.id}/approve`, amount: extension.amount },
      ...rivals.map((rival) => ({ kind: "approval", ...rival, path: `/bookings/${rival.booking.id}/approve` })),
      { kind: "block", path: `/listings/${id}/blocks`, body: blocked },
    ]);
    const [shuffled] = fc.sample(fc.shuffledSubarray(calls, { minLength: 200 }), { seed: 4, numRuns: 1 });

    const outcomes = await Promise.all(
      shuffled.map(async (call) => ({ ...call, status: (await owner.try.post(call.path, call.body)).status })),
    );
    await expectSoundBooks(server);

    expect(outcomes.filter(({ status }) => ![200, 409, 422].includes(status))).toEqual([]);
    // Which kind loses depends on how fast each reaches the lock.
    const winners = outcomes.filter(({ status }) => status === 200);
    expect(new Set(winners.map(({ kind }) => kind))).toEqual(new Set(["extension", "approval", "block"]));
    expect(winners.length).toBeLessThan(150);

    const { blocks } = await readCalendar(owner, id, day(0), day(240));
    expect(blocks.filter((block, index) => index > 0 && block.start <= blocks[index - 1].end)).toEqual([]);
    expect(blocks).toHaveLength(
      40 + outcomes.filter(({ kind, status }) => kind !== "extension" && status === 200).length,
    );

    for (const { kind, renter, booking, amount, status } of outcomes.filter(({ renter }) => renter)) {
      const [before, price] = kind === "extension" ? [booking.total, amount] : [0, booking.total];
      expect((await providerTotals(server, renter)).captured).toBe(before + (status === 200 ? price : 0));
    }
  });
});
