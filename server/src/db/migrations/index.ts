import platform from "./0001-platform.ts";
import accounts from "./0002-accounts.ts";
import media from "./0003-media.ts";
import notices from "./0004-notices.ts";
import moderation from "./0005-moderation.ts";
import listings from "./0006-listings.ts";
import calendar from "./0007-calendar.ts";
import search from "./0008-search.ts";
import service from "./0009-service.ts";
import localProvider from "./0010-local-provider.ts";
import ledger from "./0011-ledger.ts";
import payments from "./0012-payments.ts";
import payouts from "./0013-payouts.ts";
import projects from "./0014-projects.ts";
import bookings from "./0015-bookings.ts";
import checkout from "./0016-checkout.ts";
import claims from "./0017-claims.ts";
import sales from "./0018-sales.ts";
import reviews from "./0019-reviews.ts";
import quotes from "./0020-quotes.ts";
import messages from "./0021-messages.ts";
import tracking from "./0022-tracking.ts";
import storefronts from "./0023-storefronts.ts";
import marketing from "./0024-marketing.ts";
import assistant from "./0025-assistant.ts";
import requestKeys from "./0026-request-keys.ts";
import custody from "./0027-custody.ts";
import claimVersions from "./0028-claim-versions.ts";
import saleConfirmation from "./0029-sale-confirmation.ts";
import bookingChanges from "./0030-booking-changes.ts";
import extraCharges from "./0031-extra-charges.ts";
import salesTax from "./0032-sales-tax.ts";
import receipts from "./0033-receipts.ts";
import processors from "./0034-processors.ts";
import units from "./0035-units.ts";
import outsideRentals from "./0036-outside-rentals.ts";
import datePrices from "./0037-date-prices.ts";
import rentalTimes from "./0038-rental-times.ts";
import quoteTerms from "./0039-quote-terms.ts";
import calendarRepeats from "./0040-calendar-repeats.ts";
import listingZones from "./0041-listing-zones.ts";
import listingArchive from "./0042-listing-archive.ts";
import storefrontAddresses from "./0043-storefront-addresses.ts";
import searchWords from "./0044-search-words.ts";
import savedListings from "./0045-saved-listings.ts";
import contacts from "./0046-contacts.ts";
import personalSafety from "./0047-personal-safety.ts";
import trackerAddresses from "./0048-tracker-addresses.ts";
import photoQuota from "./0049-photo-quota.ts";
import indexes from "./0050-indexes.ts";

/** Applied in name order. A migration that has been released is never edited: add another. */
export const MIGRATIONS: Record<string, string> = {
  "0001-platform": platform,
  "0002-accounts": accounts,
  "0003-media": media,
  "0004-notices": notices,
  "0005-moderation": moderation,
  "0006-listings": listings,
  "0007-calendar": calendar,
  "0008-search": search,
  "0009-service": service,
  "0010-local-provider": localProvider,
  "0011-ledger": ledger,
  "0012-payments": payments,
  "0013-payouts": payouts,
  "0014-projects": projects,
  "0015-bookings": bookings,
  "0016-checkout": checkout,
  "0017-claims": claims,
  "0018-sales": sales,
  "0019-reviews": reviews,
  "0020-quotes": quotes,
  "0021-messages": messages,
  "0022-tracking": tracking,
  "0023-storefronts": storefronts,
  "0024-marketing": marketing,
  "0025-assistant": assistant,
  "0026-request-keys": requestKeys,
  "0027-custody": custody,
  "0028-claim-versions": claimVersions,
  "0029-sale-confirmation": saleConfirmation,
  "0030-booking-changes": bookingChanges,
  "0031-extra-charges": extraCharges,
  "0032-sales-tax": salesTax,
  "0033-receipts": receipts,
  "0034-processors": processors,
  "0035-units": units,
  "0036-outside-rentals": outsideRentals,
  "0037-date-prices": datePrices,
  "0038-rental-times": rentalTimes,
  "0039-quote-terms": quoteTerms,
  "0040-calendar-repeats": calendarRepeats,
  "0041-listing-zones": listingZones,
  "0042-listing-archive": listingArchive,
  "0043-storefront-addresses": storefrontAddresses,
  "0044-search-words": searchWords,
  "0045-saved-listings": savedListings,
  "0046-contacts": contacts,
  "0047-personal-safety": personalSafety,
  "0048-tracker-addresses": trackerAddresses,
  "0049-photo-quota": photoQuota,
  "0050-indexes": indexes,
};
