import { sql } from "kysely";

import { EARTH_RADIUS_MILES, type Point, toDegrees, toRadians } from "@peer-rental/core/places";

/** The globe is cut into cells of this many degrees a side, numbered row by row from the South Pole. */
export const CELL_DEGREES = 0.5;
export const COLUMNS = 360 / CELL_DEGREES;
const ROWS = 180 / CELL_DEGREES;
/** Keeps rounding from dropping a cell that the circle only just touches. */
const MARGIN_MILES = 0.01;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));
const rowOf = (lat: number) => clamp(Math.floor((lat + 90) / CELL_DEGREES), 0, ROWS - 1);
const columnOf = (lng: number) => Math.floor((lng + 180) / CELL_DEGREES);
const cellAt = (row: number, column: number) => row * COLUMNS + ((column + COLUMNS) % COLUMNS);

export const cellOf = ({ lat, lng }: Point): number => cellAt(rowOf(lat), columnOf(lng));

/** Every cell that the circle touches, across the antimeridian and over the poles too. */
export function cellsAround(centre: Point, miles: number): number[] {
  const arc = (miles + MARGIN_MILES) / EARTH_RADIUS_MILES;
  const [sin, cos] = [Math.sin(toRadians(centre.lat)), Math.cos(toRadians(centre.lat))];
  const widestLat = toDegrees(Math.asin(clamp(sin / Math.cos(arc), -1, 1)));

  const cells: number[] = [];
  for (let row = rowOf(centre.lat - toDegrees(arc)); row <= rowOf(centre.lat + toDegrees(arc)); row++) {
    const south = row * CELL_DEGREES - 90;
    const lat = toRadians(clamp(widestLat, south, south + CELL_DEGREES));
    const reach = toDegrees(Math.acos(clamp((Math.cos(arc) - Math.sin(lat) * sin) / (Math.cos(lat) * cos), -1, 1)));
    const first = columnOf(centre.lng - reach);
    const last = Math.min(columnOf(centre.lng + reach), first + COLUMNS - 1);
    for (let column = first; column <= last; column++) cells.push(cellAt(row, column));
  }
  return cells;
}

export function unitVector(point: Point) {
  const [lat, lng] = [toRadians(point.lat), toRadians(point.lng)];
  return { x: Math.cos(lat) * Math.cos(lng), y: Math.cos(lat) * Math.sin(lng), z: Math.sin(lat) };
}

/** The cosine of the arc from `centre` to a search entry, which grows as they near. It costs no trigonometry a row. */
export function nearnessTo(centre: Point) {
  const { x, y, z } = unitVector(centre);
  return sql<number>`x * ${x} + y * ${y} + z * ${z}`;
}

export const nearnessAt = (miles: number): number => Math.cos(miles / EARTH_RADIUS_MILES);

export const isWithin = (centre: Point, miles: number) => sql<boolean>`${nearnessTo(centre)} >= ${nearnessAt(miles)}`;
