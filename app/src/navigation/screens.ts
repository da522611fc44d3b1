import type { ComponentType } from "react";

import type { ScreenName, TabName } from "@peer-rental/core/links";

import type { ScreenProps } from "@/hooks/use-go";
import ConversationScreen from "@/screens/conversation";
import ExploreScreen from "@/screens/explore";
import ListingScreen from "@/screens/listing";

import { lazy, preload } from "./lazy";

// On the web, each lazy screen is a script of its own, fetched when it is first opened.
export const HOME_SCREENS: Record<TabName, ComponentType> = {
  Explore: ExploreScreen,
  Projects: lazy(() => import("@/screens/projects")),
  Bookings: lazy(() => import("@/screens/bookings")),
  Messages: lazy(() => import("@/screens/messages")),
  MyListings: lazy(() => import("@/screens/my-listings")),
};

export const SCREENS: { [Name in ScreenName]: ComponentType<ScreenProps<Name>> } = {
  Account: lazy(() => import("@/screens/account")),
  EditProfile: lazy(() => import("@/screens/edit-profile")),
  BecomeOwner: lazy(() => import("@/screens/become-owner")),
  VerifyIdentity: lazy(() => import("@/screens/verify-identity")),
  Contacts: lazy(() => import("@/screens/contacts")),
  NoticeChoices: lazy(() => import("@/screens/notice-choices")),
  BlockedPeople: lazy(() => import("@/screens/blocked-people")),
  Inbox: lazy(() => import("@/screens/inbox")),
  Demo: lazy(() => import("@/screens/demo")),
  Person: lazy(() => import("@/screens/person")),
  Report: lazy(() => import("@/screens/report")),
  Saved: lazy(() => import("@/screens/saved")),
  Shop: lazy(() => import("@/screens/shop")),
  // Not lazy, because it is the first thing that most people tap.
  Listing: ListingScreen,
  ListingEditor: lazy(() => import("@/screens/listing-editor")),
  ListingReviews: lazy(() => import("@/screens/listing-reviews")),
  Buy: lazy(() => import("@/screens/buy")),
  Calendar: lazy(() => import("@/screens/calendar")),
  CalendarRules: lazy(() => import("@/screens/calendar-rules")),
  LinkedCalendars: lazy(() => import("@/screens/linked-calendars")),
  Fleet: lazy(() => import("@/screens/fleet")),
  Service: lazy(() => import("@/screens/service")),
  Units: lazy(() => import("@/screens/units")),
  Today: lazy(() => import("@/screens/today")),
  OutsideRental: lazy(() => import("@/screens/outside-rental")),
  OutsideRentalEditor: lazy(() => import("@/screens/outside-rental-editor")),
  Starters: lazy(() => import("@/screens/starters")),
  Starter: lazy(() => import("@/screens/starter")),
  AddToProject: lazy(() => import("@/screens/add-to-project")),
  Project: lazy(() => import("@/screens/project")),
  Checkout: lazy(() => import("@/screens/checkout")),
  Booking: lazy(() => import("@/screens/booking")),
  Receipt: lazy(() => import("@/screens/receipt")),
  Extend: lazy(() => import("@/screens/extend")),
  Change: lazy(() => import("@/screens/change")),
  ExtraCharge: lazy(() => import("@/screens/extra-charge")),
  Handover: lazy(() => import("@/screens/handover")),
  Return: lazy(() => import("@/screens/return")),
  Problem: lazy(() => import("@/screens/problem")),
  Claim: lazy(() => import("@/screens/claim")),
  Review: lazy(() => import("@/screens/review")),
  Sales: lazy(() => import("@/screens/sales")),
  Sale: lazy(() => import("@/screens/sale")),
  PaymentMethods: lazy(() => import("@/screens/payment-methods")),
  PaymentHistory: lazy(() => import("@/screens/payment-history")),
  Earnings: lazy(() => import("@/screens/earnings")),
  Payouts: lazy(() => import("@/screens/payouts")),
  // Not lazy, because it must open offline even where no service worker runs.
  Conversation: ConversationScreen,
  Quotes: lazy(() => import("@/screens/quotes")),
  Quote: lazy(() => import("@/screens/quote")),
  RequestQuote: lazy(() => import("@/screens/request-quote")),
  Agents: lazy(() => import("@/screens/agents")),
  Agent: lazy(() => import("@/screens/agent")),
  Storefront: lazy(() => import("@/screens/storefront")),
  Tracking: lazy(() => import("@/screens/tracking")),
  Marketing: lazy(() => import("@/screens/marketing")),
  Guide: lazy(() => import("@/screens/guide")),
  Admin: lazy(() => import("@/screens/admin")),
  IdentityQueue: lazy(() => import("@/screens/identity-queue")),
  FlagQueue: lazy(() => import("@/screens/flag-queue")),
  Flag: lazy(() => import("@/screens/flag")),
  ClaimQueue: lazy(() => import("@/screens/claim-queue")),
  ClaimDecision: lazy(() => import("@/screens/claim-decision")),
  AdminSearch: lazy(() => import("@/screens/admin-search")),
  AdminUser: lazy(() => import("@/screens/admin-user")),
  AdminBooking: lazy(() => import("@/screens/admin-booking")),
  Reconciliation: lazy(() => import("@/screens/reconciliation")),
  MoneyReport: lazy(() => import("@/screens/money-report")),
  TaxRates: lazy(() => import("@/screens/tax-rates")),
  TaxReport: lazy(() => import("@/screens/tax-report")),
  AuditLog: lazy(() => import("@/screens/audit-log")),
};

/** Fetches the screens that are a tap or two from Explore. */
export const preloadLikelyScreens = () =>
  preload([...Object.values(HOME_SCREENS), SCREENS.Booking, SCREENS.AddToProject, SCREENS.Project, SCREENS.Inbox]);
