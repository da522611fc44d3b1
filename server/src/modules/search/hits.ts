import { sql } from "kysely";

import { MAX_AMOUNT } from "@peer-rental/core/money";
import type { SearchQuery } from "@peer-rental/core/search";

import { hidden, listOf } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { cellOf, cellsAround, isWithin } from "./cells.ts";
import { type Sql, allOf, calendarFiltersOf, filtersOf, priceFor } from "./filters.ts";
import { isHeading } from "./language/lexemes.ts";
import type { Need } from "./language/readings.ts";
import { prefixOf, toTsquery } from "./text-search.ts";

/** Words with this many matches in range are common: a page of them is found sooner by price than by reading them all. */
const COMMON_FROM_MATCHES = 1000;

export type Needs = Pick<Need, "lexemes">[];

/** The two questions that a search puts to its entries. The benchmark answers them from another index too. */
export interface EntryIndex {
  /** Gives `listing_id` and `price` of the cheapest entries that meet the needs, one more than the page holds. */
  cheapest(ctx: Context, query: SearchQuery, needs: Needs): Sql;
  /** Gives `listing_id` and `for_rent` of all that meet the needs, and `meets`: a flag for each of `others`. */
  survey(query: SearchQuery, needs: Needs, others: Needs): Sql;
}

// Counts are written into the text, since a prepared plan must know how few rows are wanted.
const cheapestOf = (rows: Sql, count: number) => sql`${rows} order by price, listing_id limit ${sql.lit(count)}`;

const isCandidate = (query: SearchQuery) => sql`${isWithin(query, query.radius)} and ${filtersOf(query)}`;

/** A row named `probe` for each cell in range: its number, and in `words0`, `words1`… a text query for each list. */
function probesOf(query: SearchQuery, lists: Needs[]): Sql {
  const cells = sql`unnest(${listOf(cellsAround(query, query.radius), "integer")})`;
  if (lists.length === 0) return sql`${cells} probe (cell)`;
  const queries = lists.map(
    (needs, position) =>
      sql`replace(${hidden(toTsquery("@", needs), "text")}, '@', cell || '/')::tsquery as ${sql.raw(`words${position}`)}`,
  );
  // Empty cells are left out first. Near a pole there are thousands, and a long search would be parsed for each.
  return sql`(
    select cell, ${sql.join(queries)} from ${cells} near (cell)
    where (select true from search_entries own where own.cell = near.cell order by price limit 1) offset 0
  ) probe`;
}

// Each is a table named `entry` and the start of its conditions.
const ALL_ENTRIES = sql`search_entries entry where true`;
const entriesUnder = (heading: string) => sql`search_headings entry where entry.heading = ${hidden(heading, "text")}`;

/**
 * Takes a page from each cell in order of price, and merges them. The centre's own cell goes first: what fills a page
 * there sets a ceiling on the price, so the other cells are hardly read.
 */
function cheapestByPrice(query: SearchQuery, entries: Sql, probes: Sql, passesCalendar: Sql, needs: Needs = []): Sql {
  const wanted = query.limit + 1;
  const [price, passesFilters] = [priceFor(query), isCandidate(query)];
  // Fetched by id, so that the scan by price reads its index alone. Otherwise the planner reads and sorts the whole cell.
  const hasWords = (words: Sql) =>
    sql`(select own.words @@ ${words} from search_entries own where own.listing_id = entry.listing_id)`;

  /** Words and dates are dear to check, so they are checked in order of price, and only until the page is full. */
  function matchesIn(place: Sql, words: Sql) {
    const candidates = sql`
      select listing_id, ${price} as price, for_rent from ${entries} and ${place} and ${passesFilters}
      order by ${price}, listing_id offset 0`;
    const passes = allOf(needs.length > 0 && hasWords(words), passesCalendar);
    return cheapestOf(sql`select listing_id, price from (${candidates}) entry where ${passes}`, wanted);
  }

  const home = cellOf(query);
  const homeCell = hidden(home, "integer");
  const atHome = matchesIn(sql`entry.cell = ${homeCell}`, hidden(toTsquery(prefixOf(home), needs), "tsquery"));
  const ceiling = sql`
    coalesce((select price from at_home order by price offset ${sql.lit(wanted - 1)}), ${sql.lit(MAX_AMOUNT)})`;
  const inCell = matchesIn(sql`entry.cell = probe.cell and ${price} <= ${ceiling}`, sql`probe.words0`);
  return cheapestOf(
    sql`with at_home as materialized (${atHome})
      select * from at_home union all select hit.* from ${probes}, lateral (${inCell}) hit where probe.cell <> ${homeCell}`,
    wanted,
  );
}

/** The heading that is all that a search asks for, if there is one. */
function soleHeading(needs: Needs): string | undefined {
  const lexemes = needs.flatMap(({ lexemes }) => lexemes);
  return lexemes.length === 1 ? lexemes.find(isHeading) : undefined;
}

/** Goes by price if there are no words, or one heading. Other words are looked up in the GIN index, unless they prove common. */
function cheapest(ctx: Context, query: SearchQuery, needs: Needs): Sql {
  const passesCalendar = calendarFiltersOf(ctx, query);
  const heading = query.forSale ? undefined : soleHeading(needs);
  if (heading || needs.length === 0) {
    return cheapestByPrice(query, heading ? entriesUnder(heading) : ALL_ENTRIES, probesOf(query, []), passesCalendar);
  }

  const probes = probesOf(query, [needs]);
  const byPrice = cheapestByPrice(query, ALL_ENTRIES, probes, passesCalendar, needs);
  const isCommon = sql`(select count(*) from found) = ${sql.lit(COMMON_FROM_MATCHES)}`;
  const byWord = sql`
    select listing_id, price from (select * from found where is_candidate order by price, listing_id offset 0) entry
    where ${passesCalendar}`;
  // One statement, so that the count and the hits come from the same moment. Only one of the two halves runs.
  return sql`
    with found as materialized (
      select entry.* from ${probes}, lateral (
        select listing_id, ${priceFor(query)} as price, for_rent, ${isCandidate(query)} as is_candidate
        from search_entries entry where entry.words @@ probe.words0 offset 0
      ) entry limit ${sql.lit(COMMON_FROM_MATCHES)}
    )
    select * from (${cheapestOf(byWord, query.limit + 1)}) rare where not ${isCommon}
    union all
    select * from (${byPrice}) common where ${isCommon}`;
}

function survey(query: SearchQuery, needs: Needs, others: Needs): Sql {
  const meets = others.map((_, position) => sql`entry.words @@ ${sql.ref(`probe.words${position + 1}`)}`);
  return sql`
    select found.* from ${probesOf(query, [needs, ...others.map((other) => [other])])}, lateral (
      select listing_id, for_rent, array[${sql.join(meets)}]::boolean[] as meets from search_entries entry
      where entry.words @@ probe.words0 and ${isCandidate(query)} offset 0
    ) found`;
}

export const cellIndex: EntryIndex = { cheapest, survey };
