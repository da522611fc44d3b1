import { sql } from "kysely";

import { type Page, invalid } from "@peer-rental/core/api";
import {
  type SearchQuery,
  type SearchResult,
  type Searched,
  filtersIn,
  withoutFilters,
} from "@peer-rental/core/search";

import { toPage } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { readListings } from "../listings/index.ts";
import { totalsFor } from "../projects/index.ts";
import { readCards } from "./cards.ts";
import { calendarFiltersOf } from "./filters.ts";
import { type EntryIndex, cellIndex } from "./hits.ts";
import { type Need, type Reading, doubtfulWords, readingsOf } from "./language/readings.ts";
import { type Word, termOf, wordsOf } from "./language/words.ts";
import { correctionsFor } from "./typos.ts";

type Results = Page<SearchResult> & { searched?: Searched };

interface Search {
  ctx: Context;
  query: SearchQuery;
  index: EntryIndex;
}

/** How a search's words are understood. The first page settles it, and the cursor carries it to the others. */
interface Understanding {
  /** One for each doubtful word. */
  corrections: string[];
  /** A position in the list of readings. */
  choice: number;
  /** Whether each of that reading's wanted needs is kept. */
  kept: boolean[];
}

const toCursor = ({ choice, kept, corrections }: Understanding) =>
  `_${choice}_${kept.map(Number).join("")}_${corrections.join(".")}`;

function fromCursor(cursor: string): Understanding {
  const [, , choice = "0", kept = "", corrections = ""] = cursor.split("_");
  return { choice: Number(choice), kept: [...kept].map((flag) => flag === "1"), corrections: corrections.split(".") };
}

async function pageOf({ ctx, query, index }: Search, needs: Need[], cursorEnd = ""): Promise<Results> {
  const cards = await readCards<number>(ctx, index.cheapest(ctx, query, needs));
  return toPage(cards, query.limit, ({ place, id }) => `${place}_${id}${cursorEnd}`);
}

function corrected(words: Word[], corrections: string[]): Word[] {
  const doubtful = corrections.some(Boolean) ? doubtfulWords(words) : [];
  return words.map((word) => {
    const text = corrections[doubtful.indexOf(word)];
    return text ? { ...word, text, term: termOf(text) } : word;
  });
}

async function pageAs(search: Search, words: Word[], reading: Reading, understanding: Understanding): Promise<Results> {
  const { required, wanted, showing, isGuess, lacking = null } = reading;
  const dropped = wanted.filter((_, position) => understanding.kept[position] === false);
  const needs = [...required, ...wanted.filter((need) => !dropped.includes(need))];
  const page = await pageOf(search, needs, toCursor(understanding));

  const isCorrected = understanding.corrections.some(Boolean) && dropped.length === 0 && !lacking;
  if (page.items.length === 0 || !(isCorrected || isGuess || lacking || dropped.length > 0)) return page;
  const resultsFor = (asked: { text: string }[]) => `results for “${asked.map(({ text }) => text).join(" ")}”`;
  const searched = {
    showing: isCorrected ? resultsFor(words) : (showing ?? (lacking ? null : resultsFor(needs))),
    lacking,
  };
  return { ...page, searched: { ...searched, dropped: dropped.map(({ text }) => text) } };
}

/** Which of the wanted needs are met by the result that meets the heaviest set of them. */
async function mostThatCanBeKept({ ctx, query, index }: Search, { required, wanted }: Reading): Promise<boolean[]> {
  const none = wanted.map(() => false);
  if (wanted.length === 1) return none;
  const anyWanted = { lexemes: wanted.flatMap(({ lexemes }) => lexemes) };
  const weights = wanted.map(({ weight }, at) => sql`meets[${sql.lit(at + 1)}]::integer * ${weight}::integer`);
  const { rows } = await sql<{ meets: boolean[] }>`
    select to_json(meets) as meets from (
      select * from (${index.survey(query, [...required, anyWanted], wanted)}) found
      order by ${sql.join(weights, sql` + `)} desc, meets desc offset 0
    ) entry where ${calendarFiltersOf(ctx, query)} limit 1`.execute(ctx.db);
  return rows[0]?.meets ?? none;
}

/** If the generators nearby are all booked, the answer is that they are, and not a list of generator covers. */
async function isHiddenByFilters({ ctx, query, index }: Search, { required }: Reading): Promise<boolean> {
  const filters = filtersIn(query);
  if (filters.length === 0) return false;
  const { rows } = await sql`${index.survey(withoutFilters(query, filters), required, [])} limit 1`.execute(ctx.db);
  return rows.length > 0;
}

async function firstPage(search: Search, typed: Word[]): Promise<Results> {
  // Most searches are met as they were typed, in one statement. Only the others are checked for typos.
  const asTyped = await pageUnderstood(search, typed, { corrections: [], choice: 0, kept: [] });
  if (asTyped.items.length > 0) return asTyped;
  const doubtful = doubtfulWords(typed).map(({ text }) => text);
  const corrections = await correctionsFor(search.ctx, search.query, doubtful);
  const words = corrected(typed, corrections);

  for (const [choice, reading] of readingsOf(words).entries()) {
    const keeping = (kept: boolean[]) => pageAs(search, words, reading, { corrections, choice, kept });
    let page = choice === 0 && !corrections.some(Boolean) ? asTyped : await keeping([]);
    if (page.items.length === 0 && reading.wanted.length > 0) {
      const kept = await mostThatCanBeKept(search, reading);
      if (kept.filter(Boolean).length < (reading.fewestKept ?? 0)) continue;
      page = await keeping(kept);
    }
    if (page.items.length > 0 || (await isHiddenByFilters(search, reading))) return page;
  }
  return { items: [], nextCursor: null };
}

function pageUnderstood(search: Search, typed: Word[], understanding: Understanding): Promise<Results> {
  const words = corrected(typed, understanding.corrections);
  const reading = readingsOf(words)[understanding.choice];
  if (!reading) throw invalid("cursor", "That cursor came from another search.");
  return pageAs(search, words, reading, understanding);
}

/** A page of results, without their totals. */
export async function findListings(ctx: Context, query: SearchQuery, index = cellIndex): Promise<Results> {
  const search = { ctx, query, index };
  const { q = "", cursor } = query;
  const words = wordsOf(q);
  if (words.length > 0) return cursor ? pageUnderstood(search, words, fromCursor(cursor)) : firstPage(search, words);
  // "For rent" asks for anything, and "%" for nothing that can be found.
  return q === "" || /\p{L}/u.test(q) ? pageOf(search, []) : { items: [], nextCursor: null };
}

export async function searchListings(ctx: Context, query: SearchQuery): Promise<Results> {
  const results = await findListings(ctx, query);
  const { start, end } = query;
  if (!start || !end || results.items.length === 0) return results;
  const ids = results.items.map(({ id }) => id);
  const totals = await totalsFor(ctx, await readListings(ctx, ids), { start, end });
  return { ...results, items: results.items.map((item) => ({ ...item, total: totals.get(item.id) })) };
}
