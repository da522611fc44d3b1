import assert from "node:assert/strict";

import { AUSTIN } from "../support/server.ts";
import { DAY, isByHour, later } from "./model/clock.ts";
import { History } from "./model/history.ts";
import { type Dates, type Terms, type Wish, newLine } from "./model/line.ts";
import { sum } from "./model/prices.ts";
import { Rental } from "./model/rental.ts";
import type { Answer, Call, Item, Person, World } from "./world.ts";

/** Odd amounts, so that fees and halves must be rounded. */
function anyTerms({ random }: World): Terms {
  const rateDay = random.between(500, 9000);
  return {
    rateDay,
    rateHour: random.chance(0.4) ? Math.ceil(rateDay / random.between(3, 9)) : null,
    rateWeek: random.chance(0.6) ? rateDay * random.between(2, 5) + random.between(0, 99) : null,
    rateWeekend: random.chance(0.35) ? rateDay + random.between(-400, 2500) : null,
    deposit: random.chance(0.7) ? random.between(1000, 30_000) : 0,
  };
}

async function setRules(world: World, item: Item): Promise<void> {
  const { rateWeekend } = item.terms;
  item.isInstant = world.random.chance(0.35);
  await world.ask(item.owner, "PATCH", `/listings/${item.id}/rules`, {
    instantBook: item.isInstant,
    weekdayRates: rateWeekend ? { 0: rateWeekend, 6: rateWeekend } : {},
  });
}

/** Also turns the listing back on after its item was lost. */
export async function reprice(world: World, item: Item): Promise<void> {
  const terms = anyTerms(world);
  const body = { ...terms, active: true };
  const { status } = await world.send({ by: item.owner, method: "PATCH", path: `/listings/${item.id}`, body });
  if (status === 200) await setRules(world, Object.assign(item, { terms }));
}

export async function listItem(world: World, owner: Person, { forSale }: { forSale: boolean }): Promise<void> {
  const { random } = world;
  const terms = anyTerms(world);
  const deliveryFee = random.between(0, 2500);
  const salePrice = !forSale ? null : random.chance(0.1) ? 66_666 : random.between(100, 90_000);
  const { id } = await world.ask(owner, "POST", "/listings", {
    ...terms,
    title: `Trailer ${world.serial()}`,
    category: "trailers",
    photos: [owner.photo],
    pickupAddress: `1 Sample Street, Austin, TX ${owner.zip}`,
    pickupLat: AUSTIN.lat,
    pickupLng: AUSTIN.lng,
    deliveryOptions: [{ label: "Nearby", maxMiles: 20, fee: deliveryFee }],
    quantity: forSale ? 1 : random.between(1, 3),
    forSale,
    salePrice,
  });
  world.items.push({ id, owner, terms, deliveryFee, salePrice });
  await setRules(world, world.items.at(-1));
}

export const anyTimes = ({ random }: World) => ({
  pickupTime: random.oneOf(["09:00", "10:30", "13:00"]),
  returnTime: random.oneOf(["14:30", "16:00", "18:00"]),
});

/** Often the day after another booking of the item, so that a late return holds up a handover. */
export function anySpan({ random, today, openDeals }: World, { id, terms }: Item): Dates {
  const earlier = openDeals
    .flatMap(({ rental }) => rental.linesIn("waiting", "out"))
    .findLast(({ listingId }) => listingId === id);
  const days = (from: string, ...choices: number[]) => later(from, random.oneOf(choices) * DAY);
  const follows = earlier && earlier.end >= today && random.chance(0.6);
  const start = follows ? days(earlier.end.slice(0, 10), 1) : days(today, 0, 1, 1, 1, 2, 2, 3, 4);
  if (terms.rateHour === null || random.chance(0.5)) return { start, end: days(start, 0, 0, 0, 1, 1, 2, 3, 8) };
  const end = `${days(start, 0, 0, 1)}T${random.between(14, 17)}:${random.oneOf(["00", "30"])}`;
  return { start: `${start}T${random.between(10, 13)}:00`, end };
}

/** Often several items of one owner's. One that is for rent only may have several units, and so may come twice. */
function anyItems(world: World, owner?: Person): Item[] {
  const { random } = world;
  const favourite = owner ?? random.oneOf(world.owners);
  const weightOf = (item: Item) => (item.owner === favourite ? 6 : owner ? 0 : 1) * (item.salePrice === null ? 4 : 1);
  const items = Array.from({ length: random.between(1, 4) }, () => random.weighing(world.items, weightOf));
  return items.filter((item, index) => items.indexOf(item) === index || (!owner && item.salePrice === null));
}

type Cart = { projectId: string; wishes: Wish[] };

async function fillProject(world: World, renter: Person): Promise<Cart> {
  const { random } = world;
  const { id: projectId } = await world.ask(renter, "POST", "/projects", { name: `Job ${world.serial()}` });
  const wishes: Wish[] = [];
  const known = new Set<string>();
  for (const item of anyItems(world)) {
    const span = anySpan(world, item);
    const entry = { listingId: item.id, ...span, ...(!isByHour(span.start) && random.chance(0.3) && anyTimes(world)) };
    // Two entries that are alike could not be told apart in the booking.
    if (wishes.some(({ listingId, start }) => listingId === item.id && start === span.start)) continue;
    const delivery = random.chance(0.3) && {
      deliveryLabel: "Nearby",
      deliveryZip: AUSTIN.zip,
      deliveryAddress: "2 Sample Street",
    };
    const { items } = await world.ask(renter, "POST", `/projects/${projectId}/items`, { ...entry, ...delivery });
    const added = items.find(({ id }) => !known.has(id));
    known.add(added.id);
    if (added.problem && random.chance(0.95))
      await world.ask(renter, "DELETE", `/projects/${projectId}/items/${added.id}`);
    else wishes.push({ ...entry, deliveryFee: delivery ? item.deliveryFee : 0 });
  }
  return { projectId, wishes };
}

async function acceptQuote(world: World, renter: Person): Promise<Cart> {
  const owner = world.random.oneOf(world.owners);
  const wishes: Wish[] = anyItems(world, owner).map((item) => ({
    listingId: item.id,
    ...anySpan(world, item),
    deliveryFee: 0,
    quotedPrice: world.random.between(100, 20_000),
  }));
  const dates = { start: later(world.today, DAY), end: later(world.today, 5 * DAY) };
  const { id } = await world.ask(renter, "POST", "/quotes", { ownerId: owner.id, request: "A deck", ...dates });
  const lines = wishes.map(({ listingId, start, end, quotedPrice }) => ({ listingId, start, end, price: quotedPrice }));
  if ((await world.send({ by: owner, path: `/quotes/${id}/send`, body: { lines } })).status !== 200) {
    await world.ask(owner, "POST", `/quotes/${id}/decline`);
    return fillProject(world, renter);
  }
  return { projectId: (await world.ask(renter, "POST", `/quotes/${id}/accept`)).projectId, wishes };
}

/** Fills a cart, and gives the call that checks it out at the amounts that the model expects. */
export async function order(world: World): Promise<Call | undefined> {
  const { random } = world;
  const debtors = (await world.query("select user_id from debts where outstanding > 0")).map(({ userId }) => userId);
  const renter = random.weighing(world.renters, ({ id }) => (debtors.includes(id) ? 0.1 : 1));
  const source = world.choose("cart", { filled: 5, quoted: 1 });
  const { projectId, wishes } = await (source === "quoted" ? acceptQuote : fillProject)(world, renter);
  if (wishes.length === 0) return undefined;

  const quoteEndsAt = world.now + 7 * DAY;
  const items = new Map(world.items.map((item) => [item.id, item]));
  const owners = [...new Set(wishes.map(({ listingId }) => items.get(listingId).owner))];
  /** At today's terms, which may have changed before a retry. */
  function rentalFrom(owner: Person): Rental {
    const theirs = wishes.filter(({ listingId }) => items.get(listingId).owner === owner);
    const lapsed = world.now >= quoteEndsAt && { quotedPrice: undefined };
    const lines = theirs.map((wish) => newLine({ ...wish, ...lapsed }, items.get(wish.listingId).terms));
    return new Rental(
      lines,
      world.taxRateOf(owner),
      theirs.every(({ listingId }) => items.get(listingId).isInstant),
    );
  }
  function expected() {
    const rentals = owners.map(rentalFrom);
    return {
      expectedTotal: sum(rentals.map((rental) => rental.bill().total)),
      expectedDeposit: sum(rentals.map((rental) => rental.bill().deposit)),
      expectedChargedNow: sum(rentals.map((rental) => (rental.isInstant ? rental.bill().total : 0))),
    };
  }
  const shown = expected();

  async function addDeal({ id, ownerId }): Promise<Rental> {
    const owner = owners.find((owner) => owner.id === ownerId);
    const rental = rentalFrom(owner);
    const rows = await world.query("select id, listing_id, start from booking_lines where booking_id = $1 order by 1", [
      id,
    ]);
    assert.equal(rows.length, rental.lines.length, `Booking ${id} has other items than its cart.`);
    rental.lines = rows.map((row) => ({
      ...rental.lines.find(({ listingId, start }) => listingId === row.listingId && start === row.start),
      id: row.id,
    }));
    const habit = world.choose("habit", { prompt: 5, late: 2, forgotten: 2, absent: 0.5 });
    world.deals.push({
      id,
      renter,
      owner,
      rental,
      history: new History(rental),
      followed: 0,
      bookedDeposit: rental.bill().deposit,
      habit,
      awaitsAnswer: true,
    });
    world.count(`booked from a ${source} cart`);
    if (owners.length > 1) world.count("booked with several owners");
    if (rental.isInstant) world.count("booked instantly");
    return rental;
  }

  async function after(answer?: Answer) {
    const isAsShown = JSON.stringify(shown) === JSON.stringify(expected());
    assert.ok(answer?.body.code !== "amount_changed" || !isAsShown, `Model: the order is ${JSON.stringify(shown)}.`);
    // An order that was called off leaves its bookings, cancelled, and can be placed again.
    const made = await world.query(
      `select bookings.id, owner_id, bookings.status, checkouts.status = 'dropped' as is_called_off
      from checkouts join bookings on bookings.id = any(booking_ids) where project_id = $1 order by 1`,
      [projectId],
    );
    const standing = made.filter(({ isCalledOff }) => !isCalledOff).length;
    const isWhole = standing === owners.length || (standing === 0 && answer?.status !== 200);
    assert.ok(isWhole, `A cart of ${owners.length} made ${standing} bookings.`);

    for (const booking of made.filter(({ id }) => !world.deals.some((deal) => deal.id === id))) {
      const { isInstant } = await addDeal(booking);
      if (booking.isCalledOff) world.count("an instant order called off");
      else if (answer?.status !== 200) continue;
      const status = booking.isCalledOff ? "cancelled" : isInstant ? "approved" : "requested";
      assert.equal(booking.status, status, `Model: booking ${booking.id} should start as ${status}.`);
    }
  }

  const methods = {
    paymentMethodId: world.anyMethod(renter),
    ...(random.chance(0.5) && { depositMethodId: world.anyCard(renter) }),
  };
  return { by: renter, path: "/checkout", body: { projectId, ...methods, ...shown }, after };
}
