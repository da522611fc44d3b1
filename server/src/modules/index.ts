import type { Module } from "../kernel/module.ts";
import { accountsModule } from "./accounts/index.ts";
import { assistantModule } from "./assistant/index.ts";
import { bookingsModule } from "./bookings/index.ts";
import { calendarModule } from "./calendar/index.ts";
import { checkoutModule } from "./checkout/index.ts";
import { claimsModule } from "./claims/index.ts";
import { ledgerModule } from "./ledger/index.ts";
import { listingsModule } from "./listings/index.ts";
import { marketingModule } from "./marketing/index.ts";
import { mediaModule } from "./media/index.ts";
import { messagesModule } from "./messages/index.ts";
import { moderationModule } from "./moderation/index.ts";
import { noticesModule } from "./notices/index.ts";
import { outsideRentalsModule } from "./outside-rentals/index.ts";
import { pagesModule } from "./pages/index.ts";
import { paymentsModule } from "./payments/index.ts";
import { payoutsModule } from "./payouts/index.ts";
import { placesModule } from "./places/index.ts";
import { projectsModule } from "./projects/index.ts";
import { quotesModule } from "./quotes/index.ts";
import { receiptsModule } from "./receipts/index.ts";
import { removalsModule } from "./removals/index.ts";
import { reportsModule } from "./reports/index.ts";
import { reviewsModule } from "./reviews/index.ts";
import { safetyModule } from "./safety/index.ts";
import { salesModule } from "./sales/index.ts";
import { searchModule } from "./search/index.ts";
import { serviceModule } from "./service/index.ts";
import { storefrontsModule } from "./storefronts/index.ts";
import { systemModule } from "./system/index.ts";
import { taxModule } from "./tax/index.ts";
import { todayModule } from "./today/index.ts";
import { trackingModule } from "./tracking/index.ts";

/** Lowest first. A module imports only those before it, and reaches those after it through hooks. */
export const MODULES: Module[] = [
  systemModule,
  pagesModule,
  placesModule,
  mediaModule,
  accountsModule,
  noticesModule,
  moderationModule,
  listingsModule,
  calendarModule,
  serviceModule,
  outsideRentalsModule,
  ledgerModule,
  taxModule,
  paymentsModule,
  payoutsModule,
  projectsModule,
  searchModule,
  bookingsModule,
  receiptsModule,
  checkoutModule,
  claimsModule,
  todayModule,
  salesModule,
  reportsModule,
  reviewsModule,
  quotesModule,
  messagesModule,
  trackingModule,
  storefrontsModule,
  marketingModule,
  removalsModule,
  safetyModule,
  assistantModule,
];
