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

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(toItem),
  nextCursor: page.nextCursor,
});
