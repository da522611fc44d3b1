import { anySpan } from "./orders.ts";
import type { Call, Item, World } from "./world.ts";

// What owners do with their units, and with the rentals that they make elsewhere.

const itemOf = ({ items }: World, { listingId }): Item | undefined => items.find(({ id }) => id === listingId);

export async function rentElsewhere(world: World): Promise<Call | undefined> {
  const { random } = world;
  const open = await world.query("select * from outside_rentals where returned_at is null order by id");
  const rental = random.chance(open.length / 2.5) && random.oneOf(open);
  if (!rental) {
    const item = random.oneOf(world.items);
    return {
      by: item.owner,
      path: `/listings/${item.id}/outside-rentals`,
      body: { name: "Sample walk-in", ...anySpan(world, item) },
    };
  }
  const by = world.owners.find(({ id }) => id === rental.ownerId);
  const path = `/outside-rentals/${rental.id}`;
  const move = world.choose("elsewhere", {
    ...(rental.handedOverAt ? { return: 4 } : { handover: 6 }),
    change: 1,
    remove: 1,
  });
  if (move === "remove") return { by, method: "DELETE", path };
  if (move !== "change") return { by, path: `${path}/${move}` };
  const { start, end } = anySpan(world, random.oneOf(world.items));
  return { by, method: "PATCH", path, body: rental.handedOverAt ? { end } : { start, end } };
}

/** A walk-in takes the unit that a renter is due to collect tomorrow, and the owner will forget to mark it back. */
export async function lendBeforePickup(world: World): Promise<undefined> {
  const { today } = world;
  const next = await world.query(
    `select listing_id, unit_id from simulation_rentals where status = 'waiting' and booking_id is not null
    and (pickup_at at time zone 'America/Chicago')::date = $1::date + 1 order by id`,
    [today],
  );
  const wanted = world.random.oneOf(next);
  const item = wanted && itemOf(world, wanted);
  if (!item) return;
  const body = { name: "Sample walk-in", start: today, end: today, unitId: wanted.unitId };
  const made = await world.send({ by: item.owner, path: `/listings/${item.id}/outside-rentals`, body });
  if (made.status === 200) await world.send({ by: item.owner, path: `/outside-rentals/${made.body.id}/handover` });
}

/** The unit may be taken, and the rental may be out. */
export async function moveToUnit(world: World): Promise<Call | undefined> {
  const choices = await world.query(`
    select rental.id, rental.listing_id, units.id as unit_id from simulation_rentals rental
    join units on units.listing_id = rental.listing_id and units.id <> rental.unit_id and not removed order by 1, 3`);
  const choice = world.random.oneOf(choices);
  const item = choice && itemOf(world, choice);
  const after = (answer) => answer?.status === 200 && world.count("moved to another unit");
  return (
    item && { by: item.owner, path: `/calendar/rentals/${choice.id}/move`, body: { unitId: choice.unitId }, after }
  );
}

/** Finds a lost unit again, or changes how many there are. */
export async function restock(world: World): Promise<Call | undefined> {
  const [lost] = await world.query("select id, listing_id from blocks where reason = 'lost' order by 1");
  const item = lost
    ? itemOf(world, lost)
    : world.random.oneOf(world.items.filter(({ salePrice }) => salePrice === null));
  if (!item) return undefined;
  const [path, body] = lost
    ? [`/units/${lost.id}`, { lost: false }]
    : [`/listings/${item.id}`, { quantity: world.random.between(1, 3) }];
  return { by: item.owner, method: "PATCH", path, body };
}
