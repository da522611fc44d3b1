import type { Module } from "../../kernel/module.ts";

export { lockListings, readListing, readListings, readOwnListing } from "./reads.ts";
export type { ListingRow } from "./tables.ts";

export const listingsModule: Module = {};
