import { useState } from "react";

import { type Point, milesBetween } from "@peer-rental/core/places";

/** A lone pin still gets a neighbourhood round it. */
const LEAST_MILES = 2;
/** Keeps the outermost pins clear of the edge and of the zoom buttons. */
const MARGIN = 1.3;

/** The view that holds every one of the points. */
export function viewOf(points: Point[]): { centre: Point; miles: number } {
  const middle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const centre = { lat: middle(points.map(({ lat }) => lat)), lng: middle(points.map(({ lng }) => lng)) };
  const reaches = points.flatMap(({ lat, lng }) => [
    milesBetween(centre, { ...centre, lat }),
    milesBetween(centre, { ...centre, lng }),
  ]);
  return { centre, miles: Math.max(LEAST_MILES, MARGIN * Math.max(...reaches)) };
}

export type Cluster<Item> = [first: Item, ...others: Item[]];

/**
 * Gathers items whose pins would cover each other at the map's present zoom. Each cluster is led by the earliest of its
 * items. Pass `onSpanChange` to the map.
 */
export function useClusters<Item extends Point>(items: Item[], pinsAcross: number) {
  const [milesAcross, onSpanChange] = useState(0);
  const clusters: Cluster<Item>[] = [];
  for (const item of items) {
    const near = clusters.find(([first]) => milesBetween(first, item) <= milesAcross / pinsAcross);
    if (near) near.push(item);
    else clusters.push([item]);
  }
  return { clusters, onSpanChange };
}
