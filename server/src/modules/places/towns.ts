import type { Town } from "@peer-rental/core/places";

import { zipTable } from "./lookup.ts";

/** More names than this would not fit on a map. */
const MOST_TOWNS = 80;

async function readZips() {
  return [...(await zipTable()).values()].flatMap((line) => {
    const [, , name, , state, , , , , lat, lng] = line.split("\t");
    return name && state ? [{ name, key: `${name},${state}`, lat: Number(lat), lng: Number(lng) }] : [];
  });
}

let zips: ReturnType<typeof readZips> | undefined;

/**
 * The table has no populations, so a town's size is its number of ZIP codes. Its name goes in the middle of those that
 * are in view, so that a city is named even when its centre is off the map.
 */
export async function townsIn({ south, west, north, east }: Record<"south" | "west" | "north" | "east", number>) {
  const towns = new Map<string, Town & { zips: number }>();
  for (const { name, key, lat, lng } of await (zips ??= readZips())) {
    if (lat < south || lat > north || lng < west || lng > east) continue;
    const town = towns.get(key) ?? { name, lat: 0, lng: 0, zips: 0 };
    town.zips++;
    town.lat += (lat - town.lat) / town.zips;
    town.lng += (lng - town.lng) / town.zips;
    towns.set(key, town);
  }
  return [...towns.values()].sort((a, b) => b.zips - a.zips).slice(0, MOST_TOWNS);
}
