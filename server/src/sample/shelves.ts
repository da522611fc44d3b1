import { CATEGORIES, type Category, type Listing, listingRoutes } from "@peer-rental/core/listings";

import { placeOfZip } from "../modules/places/index.ts";
import type { Cast, Member } from "./cast.ts";
import { CATALOGUE, type Entry } from "./catalogue.ts";
import type { Subject } from "./pictures/render.ts";

export interface Item extends Listing {
  keeper: Member;
  subject: Subject;
  paint: number;
}

const DELIVERY: Partial<Record<Category, Listing["deliveryOptions"]>> = {
  trailers: [{ label: "Drop-off", maxMiles: 15, fee: 3000 }],
  heavy: [
    { label: "In town", maxMiles: 15, fee: 7500 },
    { label: "Further out", maxMiles: 40, fee: 14000 },
  ],
  event: [{ label: "Deliver and set up", maxMiles: 20, fee: 4000 }],
};

/** Spreads an owner's items over a couple of miles, so that their pins don't hide each other. */
const scatter = (position: number) => ({
  lat: (0.028 * Math.sin(position * 2.4) * ((position % 5) + 1)) / 5,
  lng: (0.032 * Math.cos(position * 2.4) * ((position % 5) + 1)) / 5,
});

async function list(
  keeper: Member,
  category: Category,
  [title, subject, day, deposit, description]: Entry,
  position: number,
): Promise<Item> {
  const home = await placeOfZip(keeper.zip);
  const listing = await keeper.call(listingRoutes.create, {
    body: {
      title,
      category,
      description: `${description}\n\nThis is a sample listing.`,
      condition: position % 7 === 3 ? "fair" : position % 3 === 0 ? "new" : "good",
      photos: await Promise.all([position, position + 1].map((scene) => keeper.upload(subject, position, scene))),
      rateHour: category === "tools" || category === "adventure" ? Math.round(day / 4) * 100 : null,
      rateDay: day * 100,
      rateWeek: Math.round(day * 3.75) * 100,
      deposit: deposit * 100,
      salePrice: position % 6 === 4 ? day * 1400 : null,
      pickupAddress: `${100 + position * 7} Sample Street, ${home.city}`,
      pickupZip: home.zip,
      pickupLat: home.lat + scatter(position).lat,
      pickupLng: home.lng + scatter(position).lng,
      deliveryOptions: DELIVERY[category] ?? [],
    },
  });
  return { ...listing, keeper, subject, paint: position };
}

/** Lists the whole catalogue, every fourth item with the sample owner. Gives the way to find an item by its title. */
export async function stockShelves(cast: Cast) {
  const entries = CATEGORIES.flatMap((category) => CATALOGUE[category].map((entry) => ({ category, entry })));
  const items = await Promise.all(
    entries.map(({ category, entry }, position) =>
      list(position % 4 === 0 ? cast.owner : cast.specialists[category], category, entry, position),
    ),
  );
  return (title: string): Item => {
    const item = items.find((candidate) => candidate.title === title);
    if (!item) throw new Error(`Sample data: nothing is called ${title}`);
    return item;
  };
}

export type FindItem = Awaited<ReturnType<typeof stockShelves>>;
