import { sql } from "kysely";

import type { ScreenName, TabName } from "@peer-rental/core/links";

import { openSession, readUser } from "../../server/src/modules/accounts/index.ts";
import { loadSampleData } from "../../server/src/sample/index.ts";
import type { TestServer } from "../../server/test/support/server.ts";

const LONG_TITLE = "Heavy-duty galvanised 5×8 utility trailer with fold-down ramp and spare wheel";
const LONG_NAME = "with a very long double-barrelled family name";

interface Visit {
  as: "renter" | "owner" | "admin";
  /** The sample record that the path's `:id` names. */
  id?: string;
  params?: Record<string, string>;
  /** It can be shown without asking the API. */
  isStatic?: true;
  /** It is meant for owners, but has something to show anyone. */
  isOpenToAll?: true;
}

const renter = (id?: string, more?: Partial<Visit>): Visit => ({ as: "renter", id, ...more });
const owner = (id?: string, more?: Partial<Visit>): Visit => ({ as: "owner", id, ...more });
const admin = (id?: string, more?: Partial<Visit>): Visit => ({ as: "admin", id, ...more });
const STATIC = { isStatic: true } as const;

/** Who opens each screen, and on what. */
export const VISITS: Record<TabName | ScreenName, Visit> = {
  Explore: renter(),
  Projects: renter(),
  Bookings: renter(),
  Messages: renter(),
  MyListings: owner(),

  Account: renter(undefined, STATIC),
  EditProfile: renter(undefined, STATIC),
  BecomeOwner: renter(),
  VerifyIdentity: renter(),
  Contacts: renter(undefined, STATIC),
  NoticeChoices: renter(),
  BlockedPeople: renter(),
  Inbox: renter(),
  Demo: renter(),
  Person: renter("owner"),
  Report: renter("listing", { ...STATIC, params: { subject: "listing" } }),

  Listing: renter("listing"),
  ListingEditor: owner("listing"),
  ListingReviews: renter("listing"),
  Buy: renter("forSale"),

  Calendar: owner("listing"),
  CalendarRules: owner("listing"),
  LinkedCalendars: owner("listing"),
  Fleet: owner(undefined, { isOpenToAll: true }),
  Service: owner(),

  AddToProject: renter("listing"),
  Project: renter("project"),
  Checkout: renter("project"),
  Booking: renter("active"),
  Receipt: renter("active"),
  Extend: renter("active"),
  Handover: owner("approved"),
  Return: owner("active"),
  Problem: renter("active"),
  Claim: owner("returned"),
  Review: renter("completed"),
  Sales: renter(),
  Sale: renter("sale"),

  PaymentMethods: renter(),
  PaymentHistory: renter(),
  Payouts: owner(undefined, { isOpenToAll: true }),

  Conversation: renter("conversation"),
  Quotes: renter(),
  Quote: renter("quote"),
  RequestQuote: renter("owner"),

  Agents: owner(undefined, STATIC),
  Agent: owner(undefined, { params: { agent: "pricing" } }),
  Storefront: owner(),
  Tracking: owner(),
  Marketing: owner(),
  Guide: owner(undefined, { ...STATIC, isOpenToAll: true, params: { slug: "photos" } }),

  Admin: admin(),
  IdentityQueue: admin(),
  FlagQueue: admin(),
  Flag: admin("flag"),
  ClaimQueue: admin(),
  ClaimDecision: admin("claim"),
  AdminSearch: admin(),
  AdminUser: admin("owner"),
  AdminBooking: admin("active"),
  Reconciliation: admin(),
  TaxRates: admin(),
  TaxReport: admin(),
  AuditLog: admin(),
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

/** Loads the sample data, lengthens the names that most screens show, and finds the records that `VISITS` names. */
export async function stageSample(server: TestServer) {
  const { marketplace, ctx } = server;
  await loadSampleData(marketplace);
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
