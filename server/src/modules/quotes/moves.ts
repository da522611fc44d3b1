import type { UpdateObject } from "kysely";

import { conflict, forbidden, invalid, invalidFields, notFound } from "@peer-rental/core/api";
import { formatPrice } from "@peer-rental/core/money";
import { sumOf } from "@peer-rental/core/pricing";
import {
  MAX_OPEN_REQUESTS_PER_OWNER,
  type OfferedLine,
  QUOTE_DAYS,
  type QuoteOffer,
  type QuoteRequest,
  type QuoteStatus,
} from "@peer-rental/core/quotes";
import { countOf } from "@peer-rental/core/text";

import { type Tables, jsonb } from "../../db/schema.ts";
import { schedule } from "../../jobs/job.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { assertMayDeal, readUser } from "../accounts/index.ts";
import { listingsOf } from "../listings/index.ts";
import { addQuotedItems } from "../projects/index.ts";
import { expireQuote, newDeadline, projectNameFor } from "./ending.ts";
import { countUnanswered, priceAsCart, selectOwnQuotes, statusNow } from "./reads.ts";
import type { QuoteRow } from "./tables.ts";
import { tell } from "./telling.ts";

const WHY_NOT: Record<QuoteStatus, string> = {
  requested: "The owner hasn't answered yet.",
  sent: "This quote has already been sent.",
  accepted: "This quote has already been accepted.",
  declined: "This quote was declined.",
  expired: "This quote has expired.",
};

async function lockQuote(ctx: Context, userId: string, id: string, ...allowed: QuoteStatus[]): Promise<QuoteRow> {
  const quote = await selectOwnQuotes(ctx, userId)
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound("quote"));
  const status = statusNow(ctx, quote);
  if (!allowed.includes(status)) throw conflict(WHY_NOT[status]);
  return quote;
}

const updateQuote = (ctx: Context, id: string, changes: UpdateObject<Tables, "quotes">) =>
  ctx.db.updateTable("quotes").set(changes).where("id", "=", id).execute();

const nameOf = async (ctx: Context, userId: string) => (await readUser(ctx, userId)).displayName;

/** Gives the new quote's id. */
export function requestQuote(ctx: Context, renterId: string, wanted: QuoteRequest): Promise<string> {
  return inTransaction(ctx, async (ctx) => {
    const { ownerId } = wanted;
    if (ownerId === renterId) throw forbidden("You can't ask yourself for a quote.");
    const owner = await readUser(ctx, ownerId);
    if (!owner.isOwner || owner.deletedAt || owner.suspendedAt) {
      throw conflict("This person isn't renting out equipment.");
    }
    await assertMayDeal(ctx, renterId, ownerId);
    if ((await countUnanswered(ctx, { ownerId, renterId })) >= MAX_OPEN_REQUESTS_PER_OWNER) {
      throw conflict(`You already have ${MAX_OPEN_REQUESTS_PER_OWNER} requests waiting with ${owner.displayName}.`);
    }

    const expiresAt = newDeadline(ctx);
    const quote = await ctx.db
      .insertInto("quotes")
      .values({ ...wanted, id: ctx.newId(), renterId, status: "requested", expiresAt, createdAt: ctx.clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await schedule(ctx, { job: expireQuote, subject: quote.id, at: expiresAt });
    const body = `${await nameOf(ctx, renterId)} described a project. Answer within ${QUOTE_DAYS} days.`;
    await tell(ctx, quote, ownerId, { title: "Quote requested", body, kind: "action", namedId: renterId });
    return quote.id;
  });
}

async function refuseUnbookable(ctx: Context, { ownerId, renterId }: QuoteRow, lines: OfferedLine[]): Promise<void> {
  const listings = (await listingsOf(ctx, lines)).filter((listing) => listing.ownerId === ownerId);
  const foreign = lines.findIndex((line) => !listings.some(({ id }) => id === line.listingId));
  if (foreign >= 0) throw invalid(`lines.${foreign}.listingId`, "Choose one of your own listings.");

  const problems = (await priceAsCart(ctx, renterId, lines, listings)).flatMap(({ problem }, position) => {
    const field = problem?.code === "dates_unavailable" ? "start" : "listingId";
    // The renter can still have their ID checked before checkout.
    return problem && problem.code !== "id_required"
      ? [{ path: `lines.${position}.${field}`, message: problem.message }]
      : [];
  });
  if (problems.length > 0) throw invalidFields(problems);
}

export function sendQuote(ctx: Context, ownerId: string, id: string, { lines, note }: QuoteOffer): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const quote = await lockQuote(ctx, ownerId, id, "requested");
    if (quote.ownerId !== ownerId) throw forbidden("Only the owner can answer a request.");
    await refuseUnbookable(ctx, quote, lines);

    const expiresAt = newDeadline(ctx);
    await updateQuote(ctx, id, { status: "sent", lines: jsonb(lines), note, expiresAt });
    await schedule(ctx, { job: expireQuote, subject: id, at: expiresAt });
    const offer = `${formatPrice(sumOf(lines, "price"))} before fees for ${countOf(lines.length, "item")}`;
    const body = `${await nameOf(ctx, ownerId)} asks ${offer}. It stands for ${QUOTE_DAYS} days.`;
    await tell(ctx, quote, quote.renterId, { title: "Your quote is ready", body, kind: "action", namedId: ownerId });
  });
}

export function acceptQuote(ctx: Context, renterId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const quote = await lockQuote(ctx, renterId, id, "sent");
    if (quote.renterId !== renterId) throw forbidden("Only the renter can accept a quote.");

    const name = projectNameFor(await nameOf(ctx, quote.ownerId));
    const project = await addQuotedItems(ctx, name, quote);
    await updateQuote(ctx, id, { status: "accepted", projectId: project.id });
    const body = `${await nameOf(ctx, renterId)} accepted your quote. A booking request follows when they check out.`;
    await tell(ctx, quote, quote.ownerId, { title: "Quote accepted", body, namedId: renterId });
  });
}

export function declineQuote(ctx: Context, userId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const quote = await lockQuote(ctx, userId, id, "requested", "sent");
    await updateQuote(ctx, id, { status: "declined" });
    const otherId = userId === quote.ownerId ? quote.renterId : quote.ownerId;
    const body = `${await nameOf(ctx, userId)} won't go ahead with this quote.`;
    await tell(ctx, quote, otherId, { title: "Quote closed", body, namedId: userId });
  });
}
