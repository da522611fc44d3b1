import { sql } from "kysely";

import type { ScreenName, TabName } from "@peer-rental/core/links";

import { openSession, readUser } from "../../server/src/modules/accounts/index.ts";
import type { TestServer } from "../../server/test/support/server.ts";

const LONG_TITLE = "Heavy-duty galvanised 5×8 utility trailer with fold-down ramp and spare wheel";
const LONG_NAME = "with a very long double-barrelled family name";

interface Visit {
  as: "renter" | "owner" | "admin";
  /** Text that is particular to the screen, from the sample data where it shows any. */
  shows: string;
  /** What it says to a new account. Needed unless it is static, is for support, or has an `id`. */
  whenNew?: string;
  /** The sample record that the path's `:id` names. */
  id?: string;
  params?: Record<string, string>;
  /** It can be shown without asking the API. */
  isStatic?: true;
  /** It is meant for owners, but has something to show anyone. */
  isOpenToAll?: true;
}

const renter = (shows: string, more?: Partial<Visit>): Visit => ({ as: "renter", shows, ...more });
const owner = (shows: string, more?: Partial<Visit>): Visit => ({ as: "owner", shows, ...more });
const admin = (shows: string, more?: Partial<Visit>): Visit => ({ as: "admin", shows, ...more });

/** Who opens each screen, on what, and what they must see. */
export const VISITS: Record<TabName | ScreenName, Visit> = {
  Explore: renter("Within 25 mi of Austin, TX", { whenNew: "Within 25 mi of Austin, TX" }),
  Projects: renter("Build the deck", { whenNew: "No projects yet" }),
  Bookings: renter("12-inch sliding miter saw", { whenNew: "Nothing coming up" }),
  Messages: renter("Good tip, thanks.", { whenNew: "No messages yet" }),
  MyListings: owner("With you", { whenNew: "Nothing listed yet" }),

  Account: renter("renter@example.com", { isStatic: true }),
  EditProfile: renter("Home ZIP code", { isStatic: true }),
  BecomeOwner: renter("Verify your identity", { whenNew: "You can list equipment." }),
  VerifyIdentity: renter("Photos of your ID", { whenNew: "Verified" }),
  Contacts: renter("renter@example.com", { isStatic: true }),
  NoticeChoices: renter("Email and phone", { whenNew: "Email and phone" }),
  BlockedPeople: renter("You haven't blocked anyone", { whenNew: "You haven't blocked anyone" }),
  Inbox: renter("You bought Battery chainsaw", { whenNew: "Nothing needs you" }),
  Demo: renter("Skip ahead", { whenNew: "Skip ahead" }),
  Person: renter("Cinema camera rig", { id: "owner" }),
  Report: renter("misleading, unsafe, stolen", { id: "listing", isStatic: true, params: { subject: "listing" } }),

  Saved: renter("Nothing is saved yet", { whenNew: "Nothing is saved yet" }),
  Shop: renter("/day", { params: { slug: "sample-owner" }, whenNew: "/day" }),
  Listing: renter("$150", { id: "listing" }),
  ListingEditor: owner("Add photos (2/12)", { id: "listing" }),
  ListingReviews: renter("Ready on time and just as described.", { id: "listing" }),
  Buy: renter("$1,540.00", { id: "forSale" }),

  Calendar: owner("1 request", { id: "listing" }),
  CalendarRules: owner("Hours between rentals", { id: "listing" }),
  LinkedCalendars: owner("Is this item offered elsewhere too?", { id: "listing" }),
  Fleet: owner("10 ft stepladder", { isOpenToAll: true, whenNew: "Nothing for rent yet" }),
  Units: owner("#3", { id: "withUnits" }),
  Today: owner("Sample phone customer", { whenNew: "Nothing due" }),
  OutsideRental: owner("Paid you $180", { id: "outsideRental" }),
  OutsideRentalEditor: owner("Customer's name", { id: "outsideRental" }),
  Service: owner("Repack the bearings", { whenNew: "No service is due" }),

  Starters: renter("Build a deck", { isStatic: true }),
  Starter: renter("10-inch compound miter saw", { params: { slug: "deck" }, whenNew: "10-inch compound miter saw" }),
  AddToProject: renter("Use the project's dates, May 22–24", { id: "listing" }),
  Project: renter("One-person earth auger", { id: "project" }),
  Checkout: renter("Invoice 1 of 2", { id: "project" }),
  Booking: renter("Due back May 5, 6:00 PM", { id: "active" }),
  Receipt: renter("Service fee (10%)", { id: "active" }),
  Extend: renter("Now due back May 5, 6:00 PM", { id: "active" }),
  Handover: owner("The $150.00 deposit is held now.", { id: "approved" }),
  Return: owner("Condition photos", { id: "active" }),
  Change: renter("Booked for", { id: "active" }),
  ExtraCharge: owner("What it is for", { id: "active" }),
  Problem: renter("What happened", { id: "active" }),
  Claim: owner("The cost to repair or replace it", { id: "returned" }),
  Review: renter("Back on time and clean.", { id: "completed" }),
  Sales: renter("Battery chainsaw", { whenNew: "No purchases or sales yet" }),
  Sale: renter("You bought it · $1,610.00", { id: "sale" }),

  PaymentMethods: renter("Debit card ending", { whenNew: "No payment method yet" }),
  PaymentHistory: renter("Debit card ending", { whenNew: "No payments yet" }),
  Earnings: owner("Earned in 2027", { isOpenToAll: true, whenNew: "Nothing earned in 2027" }),
  Payouts: owner("A claim is open.", { isOpenToAll: true, whenNew: "No payouts yet" }),

  Conversation: renter("Will twelve-foot boards fit?", { id: "conversation" }),
  Quotes: renter("I'm clearing a back yard", { whenNew: "No quotes yet" }),
  Quote: renter("I'm clearing a back yard", { id: "quote" }),
  RequestQuote: renter("Asking commits you to nothing.", { id: "owner" }),

  Agents: owner("Replies to your renters", { isStatic: true }),
  Agent: owner("Are my rates right?", { params: { agent: "pricing" }, whenNew: "Are my rates right?" }),
  Storefront: owner("/s/sample-owner", { whenNew: "Letters, digits and hyphens." }),
  Tracking: owner("is outside its geofence.", { whenNew: "Nothing is tracked yet" }),
  Marketing: owner("Cinema camera rig", { whenNew: "No listings yet" }),
  Guide: owner("Lead with the whole item", { isStatic: true, isOpenToAll: true, params: { slug: "photos" } }),

  Admin: admin("1 waiting"),
  IdentityQueue: admin("Sample Renter Three"),
  FlagQueue: admin("The photo doesn't match"),
  Flag: admin("The photo doesn't match", { id: "flag" }),
  ClaimQueue: admin("5×10 dump trailer"),
  ClaimDecision: admin("$480.00 claimed", { id: "claim" }),
  AdminSearch: admin("camera.locker@example.com"),
  AdminUser: admin("owner@example.com", { id: "owner" }),
  AdminBooking: admin("Can still be refunded", { id: "active" }),
  Reconciliation: admin("The books agree to the cent"),
  MoneyReport: admin("The whole year"),
  TaxRates: admin("No sales tax is charged"),
  TaxReport: admin("May 2027"),
  AuditLog: admin("Each decision by an admin is kept here"),
};

const LONG_CONTACT = "sample.renter.with.a.long.address@a-neighbourhood-association.example.com";

/** The screens before the tabs, in order. They have no address, so each is reached from the one before it. */
export const ENTRY_STEPS = [
  { name: "Welcome", shows: "This is the demo", leaveBy: "Sign in or join" },
  { name: "SignIn", shows: "We’ll send you a code", typed: { "Email or phone": LONG_CONTACT }, leaveBy: "Send code" },
  { name: "Code", shows: "Any code works", typed: { Code: "1" }, leaveBy: "Sign in" },
  {
    name: "ProfileSetup",
    shows: "Set up your profile",
    typed: { Name: `Sample renter ${LONG_NAME}`, "Home ZIP code": "78704" },
    leaveBy: "Continue",
  },
];

/** In a demo with its sample data, lengthens the names that most screens show, and finds the records that `VISITS` names. */
export async function stageSample(server: TestServer) {
  const { ctx } = server;
  const run = async (query) => (await query.execute(ctx.db)).rows[0]?.id;
  const user = (role) => run(sql`select id from users where contact = ${`${role}@example.com`}`);
  const users = { renter: await user("renter"), owner: await user("owner"), admin: await user("admin") };
  const listing = await run(sql`select id from listings where title = '5×8 utility trailer'`);
  const booking = (status) =>
    run(sql`select id from bookings where owner_id = ${users.owner} and status = ${status}
      order by renter_id = ${users.renter} desc, listing_id = ${listing} desc, id desc`);

  const ids = {
    ...users,
    listing,
    withUnits: await run(sql`select id from listings where quantity > 1`),
    outsideRental: await run(sql`select id from outside_rentals`),
    forSale: await run(sql`select id from listings where for_sale order by id`),
    project: await run(sql`select id from projects where name = 'Build the deck'`),
    approved: await booking("approved"),
    active: await booking("active"),
    returned: await booking("returned"),
    completed: await booking("completed"),
    sale: await run(sql`select id from sales where buyer_id = ${users.renter} order by id`),
    conversation: await run(sql`select conversation_id as id from conversation_members
      where user_id = ${users.renter} and latest_id is not null order by conversation_id`),
    quote: await run(sql`select id from quotes where status = 'sent'`),
    flag: await run(sql`select id from flags order by id desc`),
    claim: await run(sql`select id from claims`),
  };

  for (const table of ["listings", "bookings", "booking_lines"])
    await run(sql`update ${sql.table(table)} set title = ${LONG_TITLE} where title = '5×8 utility trailer'`);
  await run(sql`update projects set name = 'Build the deck and the steps down to the vegetable garden'`);
  await run(sql`update users set display_name = display_name || ' ' || ${LONG_NAME}
    where id in (${users.renter}, ${users.owner})`);

  const tokens = {};
  for (const [role, id] of Object.entries(users))
    tokens[role] = (await openSession(ctx, await readUser(ctx, id))).token;
  // The calendars' legend is at its longest with a closed weekday.
  await server.clientFor(tokens.owner).patch(`/listings/${listing}/rules`, { handoverDays: [0, 1, 2, 4, 5, 6] });
  return { ids, tokens };
}
