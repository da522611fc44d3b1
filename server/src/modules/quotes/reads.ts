import { sql } from "kysely";

import { type Page, type PageQuery, conflict, notFound } from "@peer-rental/core/api";
import { MAX_BADGE_COUNT } from "@peer-rental/core/notices";
import { priceBooking, sumOf } from "@peer-rental/core/pricing";
import {
  type OfferedLine,
  type Quote,
  type QuoteStatus,
  type QuoteSummary,
  isOpenQuote,
} from "@peer-rental/core/quotes";

import { mapPage, pageById } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { personIn } from "../accounts/index.ts";
import { type ListingRow, listingsOf } from "../listings/index.ts";
import { plainWish, priceItems } from "../projects/index.ts";
import type { QuoteRow } from "./tables.ts";

/** Past its deadline a quote has expired, whether or not the sweep has got to it. */
export const statusNow = (ctx: Context, { status, expiresAt }: QuoteRow): QuoteStatus =>
  isOpenQuote(status) && expiresAt <= ctx.clock.now() ? "expired" : status;

export const selectOwnQuotes = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom("quotes")
    .selectAll()
    .where((where) => where("renterId", "=", userId).or("ownerId", "=", userId));

const selectWithOther = (ctx: Context, userId: string) =>
  selectOwnQuotes(ctx, userId).select(
    sql<QuoteSummary["other"]>`case when owner_id = ${userId} then ${personIn("quotes.renterId")}
      else ${personIn("quotes.ownerId")} end`.as("other"),
  );

const toSummary = (ctx: Context, row: QuoteRow & Pick<QuoteSummary, "other">): QuoteSummary => ({
  ...row,
  status: statusNow(ctx, row),
  total: sumOf(row.lines, "price"),
  expiresAt: row.expiresAt.toISOString(),
  createdAt: row.createdAt.toISOString(),
});

/** Prices and checks the lines just as the renter's cart would. */
export const priceAsCart = (ctx: Context, renterId: string, lines: OfferedLine[], listings: ListingRow[]) =>
  priceItems(
    ctx,
    renterId,
    lines.map((line) => ({ ...plainWish(line), price: line.price, quotedPrice: line.price })),
    listings,
  );

export async function showQuote(ctx: Context, userId: string, id: string): Promise<Quote> {
  const row = await selectWithOther(ctx, userId)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("quote"));
  const summary = toSummary(ctx, row);
  const lines = await priceAsCart(ctx, row.renterId, row.lines, await listingsOf(ctx, row.lines));
  return {
    ...summary,
    note: row.note,
    projectId: userId === row.renterId ? row.projectId : null,
    bill: priceBooking(lines),
    lines: lines.map((line) => ({
      ...line,
      title: line.listing.title,
      problem: summary.status === "sent" ? (line.problem?.message ?? null) : null,
    })),
  };
}

/**
 * Who talks about a quote, and under which listing, since every conversation has one. It is the quote's first item, or
 * until there is one, the owner's first listing, with those that are on before those that are off.
 */
export async function quoteSubject(ctx: Context, userId: string, id: string) {
  const { renterId, ownerId, lines } = await selectOwnQuotes(ctx, userId)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("quote"));
  const { listingId } =
    lines[0] ??
    (await ctx.db
      .selectFrom("listings")
      .select("id as listingId")
      .where((where) => where.and({ ownerId, archivedAt: null, takedownReason: null }))
      .orderBy("active", "desc")
      .orderBy("id")
      .limit(1)
      .executeTakeFirstOrThrow(() => conflict("Messages can be sent once the owner has a listing.")));
  return { listingId, renterId, ownerId };
}

export async function listQuotes(ctx: Context, userId: string, query: PageQuery): Promise<Page<QuoteSummary>> {
  return mapPage(await pageById(selectWithOther(ctx, userId), query), (row) => toSummary(ctx, row));
}

export async function countUnanswered(ctx: Context, parties: { ownerId: string; renterId?: string }): Promise<number> {
  const rows = await ctx.db
    .selectFrom("quotes")
    .select("id")
    .where((where) => where.and({ ...parties, status: "requested" }))
    .where("expiresAt", ">", ctx.clock.now())
    .limit(MAX_BADGE_COUNT)
    .execute();
  return rows.length;
}
