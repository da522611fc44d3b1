import { type Point, milesBetween } from "@peer-rental/core/places";

import { lookupBy } from "../../kernel/rows.ts";
import { zipTable } from "./lookup.ts";

interface ZipArea extends Point {
  zip: string;
  state: string;
}

const cellOf = ({ lat, lng }: Point, north = 0, east = 0) => `${Math.floor(lat) + north},${Math.floor(lng) + east}`;

async function buildIndex() {
  const areas = new Map<string, ZipArea & { cell: string }>();
  const names = new Map<string, string>();
  for (const line of (await zipTable()).values()) {
    const [, zip, town, stateName = "", state, , , , , lat, lng] = line.split("\t");
    if (!zip || !state) continue;
    const center = { lat: Number(lat), lng: Number(lng) };
    areas.set(zip, { zip, state, ...center, cell: cellOf(center) });
    names.set(zip, `${town}, ${state}`).set(state, stateName);
  }
  return { areas, names, inCell: lookupBy("cell", [...areas.values()]) };
}

let built: ReturnType<typeof buildIndex> | undefined;
const index = () => (built ??= buildIndex());

export const findZip = async (zip: string): Promise<ZipArea | undefined> => (await index()).areas.get(zip);

/** The name of every state, by its two letters, and the town of every ZIP code. */
export const placeNames = async (): Promise<ReadonlyMap<string, string>> => (await index()).names;

/** The ZIP code with the nearest center, if one lies within about a degree. */
export async function nearestZip(point: Point): Promise<ZipArea | undefined> {
  const { inCell } = await index();
  const steps = [-1, 0, 1];
  let nearest: { area?: ZipArea; miles: number } = { miles: Infinity };
  for (const area of steps.flatMap((north) => steps.flatMap((east) => inCell(cellOf(point, north, east))))) {
    const miles = milesBetween(point, area);
    if (miles < nearest.miles) nearest = { area, miles };
  }
  return nearest.area;
}
