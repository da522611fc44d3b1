import assert from "node:assert/strict";

import { addDays } from "@peer-rental/core/time";

import { AUSTIN } from "../support/server.ts";
import { type Item, type Line, billFor, sum } from "./model.ts";
import type { Call, Person, World } from "./world.ts";

/** Odd amounts, so that fees and halves must be rounded. */
export function anyTerms({ random }: World): Item["terms"] {
  const rateDay = random.between(500, 9000);
  return {
    rateDay,
    rateHour: random.chance(0.4) ? Math.ceil(rateDay / random.between(3, 9)) : null,
    rateWeek: random.chance(0.6) ? rateDay * random.between(2, 5) + random.between(0, 99) : null,
    deposit: random.chance(0.6) ? random.between(1000, 30_000) : 0,
  };
}

export async function listItem(world: World, owner: Person): Promise<void> {
  const { random } = world;
  const terms = anyTerms(world);
  const deliveryFee = random.between(0, 2500);
  const salePrice = random.chance(0.5)
    ? random.weighing([random.between(100, 90_000), 66_666], (p) => (p === 66_666 ? 1 : 9))
    : null;
  const { id } = await world.ask(owner, "POST", "/listings", {
    ...terms,
    title: `Trailer ${world.serial()}`,
    category: "trailers",
    photos: [owner.photo],
    pickupAddress: "1 Sample Street",
    pickupLat: AUSTIN.lat,
    pickupLng: AUSTIN.lng,
    deliveryOptions: [{ label: "Nearby", maxMiles: 20, fee: deliveryFee }],
    forSale: salePrice !== null,
    salePrice,
  });
  world.items.push({ id, owner, terms, deliveryFee, salePrice });
}

function anySpan({ random, today }: World, { terms }: Item) {
  const start = addDays(today, random.oneOf([0, 1, 1, 1, 2, 2, 3, 4]));
  if (terms.rateHour === null || random.chance(0.5))
    return { start, end: addDays(start, random.oneOf([0, 0, 1, 2, 3, 8])) };
  const end = `${addDays(start, random.oneOf([0, 0, 1]))}T${random.between(14, 17)}:${random.oneOf(["00", "30"])}`;
  return { start: `${start}T${random.between(10, 13)}:00`, end };
}

/** Mostly items that nobody has asked for, and often several of one owner's. */
function anyItems(world: World, owner?: Person): Item[] {
  const { random } = world;
  const wanted = new Set(world.openDeals.flatMap((deal) => deal.lines.map((line) => line.listingId)));
  const favourite = owner ?? random.oneOf(world.owners);
  const weightOf = (item: Item) => (wanted.has(item.id) ? 1 : 6) * (item.owner === favourite ? 5 : owner ? 0 : 1);
  return [...new Set(Array.from({ length: random.between(1, 4) }, () => random.weighing(world.items, weightOf)))];
}

type Wish = Omit<Line, keyof Item["terms"]> & { item: Item };

async function fillProject(world: World, renter: Person) {
  let project = await world.ask(renter, "POST", "/projects", { name: `Job ${world.serial()}` });
  const wishes: Wish[] = [];
  for (const item of anyItems(world)) {
    const entry = { listingId: item.id, ...anySpan(world, item) };
    const delivery = world.random.chance(0.3) && {
      deliveryLabel: "Nearby",
      deliveryZip: AUSTIN.zip,
      deliveryAddress: "2 Sample Street",
    };
    project = await world.ask(renter, "POST", `/projects/${project.id}/items`, { ...entry, ...delivery });
    const added = project.items.find(({ listingId }) => listingId === item.id);
    if (added.problem && world.random.chance(0.9))
      await world.ask(renter, "DELETE", `/projects/${project.id}/items/${added.id}`);
    else wishes.push({ ...entry, item, deliveryFee: delivery ? item.deliveryFee : 0 });
  }
  return { projectId: project.id, wishes };
}

async function acceptQuote(world: World, renter: Person) {
  const owner = world.random.oneOf(world.owners);
  const wishes: Wish[] = anyItems(world, owner).map((item) => ({
    item,
    listingId: item.id,
    ...anySpan(world, item),
    deliveryFee: 0,
    quotedPrice: world.random.between(100, 20_000),
  }));
  const dates = { start: addDays(world.today, 1), end: addDays(world.today, 5) };
  const { id } = await world.ask(renter, "POST", "/quotes", { ownerId: owner.id, request: "A deck", ...dates });
  const lines = wishes.map(({ listingId, start, end, quotedPrice }) => ({ listingId, start, end, price: quotedPrice }));
  if ((await world.send({ by: owner, path: `/quotes/${id}/send`, body: { lines } })).status !== 200) {
    await world.ask(owner, "POST", `/quotes/${id}/decline`);
    return fillProject(world, renter);
  }
  return { projectId: (await world.ask(renter, "POST", `/quotes/${id}/accept`)).projectId, wishes };
}

/** Fills a cart, and gives the call that checks it out at the total that the model expects. */
export async function order(world: World): Promise<Call> {
  const { random } = world;
  const renter = random.oneOf(world.renters);
  const source = world.choose("cart", { filled: 5, quoted: 1 });
  const { projectId, wishes } = await (source === "quoted" ? acceptQuote : fillProject)(world, renter);

  const owners = [...new Set(wishes.map(({ item }) => item.owner))];
  const linesOf = (owner: Person): Line[] =>
    wishes.filter(({ item }) => item.owner === owner).map(({ item, ...wish }) => ({ ...wish, ...item.terms }));
  const expected = (amount: "total" | "deposit") => sum(owners.map((owner) => billFor(linesOf(owner))[amount]));
  const body = {
    projectId,
    paymentMethodId: world.anyMethod(renter),
    ...(random.chance(0.5) && { depositMethodId: world.anyCard(renter) }),
    expectedTotal: expected("total"),
    expectedDeposit: expected("deposit"),
  };

  async function after(answer) {
    const isAsShown = body.expectedTotal === expected("total") && body.expectedDeposit === expected("deposit");
    assert.ok(answer?.body.code !== "amount_changed" || !isAsShown, `Model: the price is ${body.expectedTotal}.`);
    const made = await world.query(`
      select bookings.id, owner_id from checkouts join bookings on bookings.id = any(booking_ids)
      where project_id = '${projectId}' order by 1`);
    const mayBeNone = made.length === 0 && answer?.status !== 200;
    assert.ok(mayBeNone || made.length === owners.length, `A cart of ${owners.length} made ${made.length} bookings.`);

    for (const { id, ownerId } of made.filter(({ id }) => !world.deals.some((deal) => deal.id === id))) {
      const owner = owners.find((owner) => owner.id === ownerId);
      const habit = world.choose("habit", { prompt: 6, late: 2, absent: 0.5 });
      world.deals.push({ id, renter, owner, lines: linesOf(owner), rulings: new Map(), habit, awaitsAnswer: true });
      world.count(`booked from a ${source} cart`);
      if (owners.length > 1) world.count("booked with several owners");
    }
  }
  return { by: renter, path: "/checkout", body, after };
}
