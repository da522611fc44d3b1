import type { Town } from "@peer-rental/core/places";

import { zipTable } from "./lookup.ts";

/** More names than this would not fit on a map. */
const MOST_TOWNS = 80;

/** The table has no populations, so a town's size is its number of ZIP codes, and its place is their middle. */
async function listTowns(): Promise<Town[]> {
  const towns = new Map<string, Town & { zips: number }>();
  for (const line of (await zipTable()).values()) {
    const [, , name, , state, , , , , lat, lng] = line.split("\t");
    if (!name || !state) continue;
    const town = towns.get(`${name},${state}`) ?? { name, lat: 0, lng: 0, zips: 0 };
    town.zips++;
    town.lat += (Number(lat) - town.lat) / town.zips;
    town.lng += (Number(lng) - town.lng) / town.zips;
    towns.set(`${name},${state}`, town);
  }
  return [...towns.values()].sort((a, b) => b.zips - a.zips);
}

let largestFirst: Promise<Town[]> | undefined;

export async function townsIn({ south, west, north, east }: Record<"south" | "west" | "north" | "east", number>) {
  const towns = await (largestFirst ??= listTowns());
  return towns
    .filter(({ lat, lng }) => south <= lat && lat <= north && west <= lng && lng <= east)
    .slice(0, MOST_TOWNS);
}
