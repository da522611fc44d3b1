import { type RawBuilder, sql } from "kysely";

import { MAX_AMOUNT } from "@peer-rental/core/money";
import type { SearchQuery } from "@peer-rental/core/search";

import { hidden, listOf } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { bookableDuring } from "../calendar/index.ts";
import { cellOf, cellsAround, isWithin } from "./cells.ts";
import { stemsInCell } from "./words.ts";

/** Words that fill a page from this many times as many entries are common, and found sooner by price than by index. */
const COMMON_WITHIN_PAGES = 12;

type Sql = RawBuilder<unknown>;

const allOf = (...conditions: unknown[]) => sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);

/** The conditions that a row named `entry` answers by itself, other than its place and its words. */
export function filtersOf({ category, minPrice, maxPrice, start, delivery, forSale, cursor }: SearchQuery): Sql {
  const [lastPrice, lastId] = cursor?.split("_") ?? [];
  return allOf(
    category && sql`entry.category = ${category}`,
    minPrice != null && sql`entry.price >= ${minPrice}`,
    maxPrice != null && sql`entry.price <= ${maxPrice}`,
    delivery && sql`entry.delivers`,
    forSale && sql`entry.for_sale`,
    start && sql`entry.for_rent`,
    cursor && sql`(entry.price, entry.listing_id) > (${lastPrice}::integer, ${lastId}::uuid)`,
  );
}

export const isFreeAsAsked = (ctx: Context, { start, end }: SearchQuery): Sql =>
  allOf(start && end && bookableDuring(ctx, "entry.listingId", { start, end }));

// Counts are written into the text, since a prepared plan must know how few rows are wanted.
const cheapestOf = (rows: Sql, count: number) => sql`${rows} order by price, listing_id limit ${sql.lit(count)}`;

const hasWords = (words: Sql) =>
  sql`(select own.words @@ ${words} from search_entries own where own.listing_id = entry.listing_id)`;

/**
 * Gives `listing_id` and `price` of the cheapest matches, one more than the page holds.
 *
 * It takes that many from each cell and merges them. The centre's own cell goes first: what fills a page there sets a
 * ceiling on the price, so the other cells are hardly read.
 */
export function selectHits(ctx: Context, query: SearchQuery, stems: string[]): Sql {
  const wanted = query.limit + 1;
  const isCandidate = sql`${isWithin(query, query.radius)} and ${filtersOf(query)}`;
  const isFree = isFreeAsAsked(ctx, query);

  /** Words and dates are dear to check, so they are checked in order of price, and only until the page is full. */
  function matchesIn(source: Sql, { words, readAtMost }: { words?: Sql; readAtMost?: number } = {}) {
    const candidates = sql`
      select listing_id, price from search_entries entry
      where ${source} and ${isCandidate}
      order by price, listing_id ${readAtMost ? sql`limit ${sql.lit(readAtMost)}` : sql`offset 0`}`;
    const passes = allOf(words && hasWords(words), isFree);
    return cheapestOf(sql`select * from (${candidates}) entry where ${passes}`, wanted);
  }

  const cells = cellsAround(query, query.radius);
  const wordsByCell = listOf(stems.length > 0 ? cells.map((cell) => stemsInCell(cell, stems)) : [], "text");
  const probes = sql`unnest(${listOf(cells, "integer")}, ${wordsByCell}::tsquery[]) probe (cell, words)`;
  const inEveryCell = (matches: Sql) => cheapestOf(sql`select hit.* from ${probes}, lateral (${matches}) hit`, wanted);

  const home = cellOf(query);
  const ceilingOf = (terms?: Parameters<typeof matchesIn>[1]) => sql`
    select price from (${matchesIn(sql`entry.cell = ${hidden(home, "integer")}`, terms)}) hit
    order by price offset ${sql.lit(wanted - 1)}`;
  const upTo = (ceiling: Sql) => sql`entry.cell = probe.cell and entry.price <= ${ceiling}`;

  if (stems.length === 0) return inEveryCell(matchesIn(upTo(sql`coalesce((${ceilingOf()}), ${sql.lit(MAX_AMOUNT)})`)));

  const sample = { words: hidden(stemsInCell(home, stems), "tsquery"), readAtMost: wanted * COMMON_WITHIN_PAGES };
  const ceiling = sql`(select price from ceiling)`;
  // One statement, so that the ceiling and the hits come from the same moment. Only one of the two halves runs.
  return sql`
    with ceiling as materialized (${ceilingOf(sample)})
    select * from (${inEveryCell(matchesIn(upTo(ceiling), { words: sql`probe.words` }))}) common where ${ceiling} is not null
    union all
    select * from (${inEveryCell(matchesIn(sql`entry.words @@ probe.words`))}) rare where ${ceiling} is null`;
}
