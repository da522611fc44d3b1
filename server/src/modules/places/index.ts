import { placeRoutes } from "@peer-rental/core/places";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { placeOfZip } from "./lookup.ts";
import { townsIn } from "./towns.ts";

export { findZip, nearestZip, placeNames } from "./areas.ts";
export { placeOfZip, timeZoneAt } from "./lookup.ts";

export const placesModule: Module = {
  endpoints: [
    endpoint(placeRoutes.lookUp, (_ctx, { params }) => placeOfZip(params.zip)),
    endpoint(placeRoutes.towns, async (_ctx, { query }) => ({ towns: await townsIn(query) })),
  ],
};
