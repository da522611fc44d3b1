import type { Module } from "../../kernel/module.ts";
import { accountListeners } from "./account-events.ts";
import { endpoints } from "./endpoints.ts";
import { photoListeners } from "./photos.ts";
import { comeBackJob } from "./switching.ts";
import { forgetVisitors } from "./views.ts";

export { changeListing, setListingBadge, setListingRating } from "./changes.ts";
export { editListing } from "./editing.ts";
export { addressViewers, listingChanged, listingCopied } from "./hooks.ts";
export { removedPhotos } from "./photos.ts";
export { listingsOf, lockListings, readListing, readListings, readOwnListing } from "./reads.ts";
export { showListing } from "./showing.ts";
export { OFF, setListingActive, setListingSold } from "./switching.ts";
export { saveListingTerms } from "./terms.ts";
export type { ListingRow } from "./tables.ts";

export const listingsModule: Module = {
  endpoints,
  jobs: [comeBackJob, forgetVisitors],
  listeners: [...accountListeners, ...photoListeners],
};
