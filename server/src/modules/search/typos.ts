import { sql } from "kysely";

import type { SearchQuery } from "@peer-rental/core/search";

import { listOf } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { cellsAround } from "./cells.ts";
import { closest } from "./language/spelling.ts";

/** For each word, the word of a title nearby that it is a typo of, or "" if it is right or nothing is near it. */
export async function correctionsFor(ctx: Context, query: SearchQuery, typed: string[]): Promise<string[]> {
  if (typed.length === 0) return [];
  const initials = [...new Set(typed.map((word) => word.charAt(0)))];
  const { rows } = await sql<{ words: string | null }>`
    select string_agg(distinct word, ' ' order by word) as words
    from unnest(${listOf(cellsAround(query, query.radius), "integer")}) probe (cell),
      unnest(${listOf(initials, "text")}) initial, lateral (
        select word from search_spellings
        where cell = probe.cell and word >= initial and word < initial || '~' offset 0
      ) spelling`.execute(ctx.db);
  const nearby = rows[0]?.words?.split(" ") ?? [];
  // A word that begins one of them is still being typed.
  return typed.map((word) => (nearby.some((other) => other.startsWith(word)) ? "" : (closest(word, nearby) ?? "")));
}
