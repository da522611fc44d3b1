import { placeRoutes } from "@peer-rental/core/places";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { placeOfZip } from "./lookup.ts";

export { findZip, nearestZip, placeNames } from "./areas.ts";
export { placeOfZip, timeZoneAt } from "./lookup.ts";

export const placesModule: Module = {
  endpoints: [endpoint(placeRoutes.lookUp, (_ctx, { params }) => placeOfZip(params.zip))],
};
