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
};
