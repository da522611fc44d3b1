import { setImmediate as nextTurn } from "node:timers/promises";

import { type SelectQueryBuilder, sql } from "kysely";

import type { Page, PageQuery } from "@peer-rental/core/api";

/** Makes a page from rows that were fetched with a limit one higher than the page's. */
export function toPage<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => string): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? cursorOf(last) : null };
}

/** One page of a query, in order of creation: newest first unless told otherwise. */
export async function pageById<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor, limit }: PageQuery,
  { column = "id", oldestFirst = false } = {},
): Promise<Page<Row>> {
  const id = sql.ref(column);
  const rest = cursor ? query.where(id, oldestFirst ? ">" : "<", cursor) : query;
  const rows = await rest
    .orderBy(id, oldestFirst ? "asc" : "desc")
    .limit(limit + 1)
    .execute();
  return toPage(rows as Row[], limit, (row) => row.id);
}

const BATCH_SIZE = 500;

/** Every row of a query, oldest first, a batch at a time. Other requests are served between the batches. */
export async function* inBatches<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  column = "id",
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await pageById(query, { cursor, limit: BATCH_SIZE }, { column, oldestFirst: true });
    yield items;
    cursor = nextCursor ?? undefined;
    await nextTurn();
  } while (cursor);
}

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(toItem),
  nextCursor: page.nextCursor,
});
