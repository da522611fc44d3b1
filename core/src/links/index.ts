import { fillPath } from "../api/index.ts";
import openedByApp from "./opened-by-app.json" with { type: "json" };

export const WEB_APP_BASE = "/app";
/** The starts of the paths that a phone opens in the app: its screens, listings' pages and storefronts. */
export const PATHS_OPENED_BY_APP: string[] = openedByApp;

export const TAB_PATHS = {
  Explore: "explore",
  Projects: "projects",
  Bookings: "bookings",
  Messages: "messages",
  MyListings: "my-listings",
} as const;
export type TabName = keyof typeof TAB_PATHS;

/** Where each screen above a tab lives. Every tab can open every one, so a full path is `/<tab>/<screen>`. */
export const SCREEN_PATHS = {
  Account: "account",
  EditProfile: "profile",
  BecomeOwner: "become-owner",
  VerifyIdentity: "verify-identity",
  Contacts: "contacts",
  NoticeChoices: "notifications",
  BlockedPeople: "blocked",
  Inbox: "inbox",
  Demo: "demo",
  Person: "person/:id",
  Report: "report/:subject/:id",

  Saved: "saved",
  Shop: "shop/:slug",
  Listing: "listing/:id",
  ListingEditor: "listing-editor/:id?",
  ListingReviews: "listing-reviews/:id",
  Buy: "buy/:id",

  Calendar: "calendar/:id",
  CalendarRules: "calendar-rules/:id",
  LinkedCalendars: "linked-calendars/:id",
  Fleet: "fleet",
  Units: "units/:id",
  Service: "service",
  Today: "today",
  OutsideRental: "outside-rental/:id",
  OutsideRentalEditor: "outside-rental-editor/:id?",

  Starters: "starters",
  Starter: "starter/:slug",
  AddToProject: "add/:id",
  Project: "project/:id",
  Checkout: "checkout/:id",
  Booking: "booking/:id",
  Receipt: "receipt/:id",
  Extend: "extend/:id",
  Change: "change/:id",
  ExtraCharge: "extra-charge/:id",
  Handover: "handover/:id",
  Return: "return/:id",
  Problem: "problem/:id",
  Claim: "claim/:id",
  Review: "review/:id",
  Sales: "sales",
  Sale: "sale/:id",

  PaymentMethods: "payment-methods",
  PaymentHistory: "payment-history",
  Payouts: "payouts",
  Earnings: "earnings",

  Conversation: "conversation/:id",
  Quotes: "quotes",
  Quote: "quote/:id",
  RequestQuote: "request-quote/:id",

  Agents: "agents",
  Agent: "agent/:agent",
  Storefront: "storefront",
  Tracking: "tracking",
  Marketing: "marketing",
  Guide: "guide/:slug",

  Admin: "admin",
  IdentityQueue: "identity-queue",
  FlagQueue: "flag-queue",
  Flag: "flag/:id",
  ClaimQueue: "claim-queue",
  ClaimDecision: "claim-decision/:id",
  AdminSearch: "admin-search",
  AdminUser: "admin-user/:id",
  AdminBooking: "admin-booking/:id",
  Reconciliation: "reconciliation",
  MoneyReport: "money-report",
  TaxRates: "tax-rates",
  TaxReport: "tax-report",
  AuditLog: "audit-log",
} as const;
export type ScreenName = keyof typeof SCREEN_PATHS;

/** A path inside the app, such as `/bookings/booking/<id>`. On the web it follows `WEB_APP_BASE`. */
export const appLink = (tab: TabName, screen?: ScreenName, params?: Record<string, string>): string =>
  `/${TAB_PATHS[tab]}${screen ? `/${fillPath(SCREEN_PATHS[screen].replace("?", ""), params)}` : ""}`;
