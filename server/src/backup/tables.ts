import { sql } from "kysely";

import type { Db } from "../db/schema.ts";
import { StartupError } from "../startup-error.ts";
import type { Rows } from "./archive.ts";

const ROWS_PER_PART = 500;

/** Each table's columns and their types, from the database itself, so that a new table needs no code here. */
type Catalogue = Map<string, Record<string, string>>;

export async function readCatalogue(db: Db): Promise<Catalogue> {
  const { rows } = await sql<{ name: string; types: Record<string, string> }>`
    select relname as name, json_object_agg(attname, format_type(atttypid, atttypmod) order by attnum) as types
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = (select oid from pg_namespace where nspname = current_schema)
      and relkind = 'r' and relname <> 'migrations' and attnum > 0 and not attisdropped and attgenerated = ''
      and not exists (select from pg_depend where classid = 'pg_class'::regclass and objid = pg_class.oid and deptype = 'e')
    group by relname order by relname`.execute(db);
  return new Map(rows.map(({ name, types }) => [name, types]));
}

export async function* dumpRows(snapshot: Db): AsyncGenerator<Rows> {
  for (const [table, types] of await readCatalogue(snapshot)) {
    const columns = Object.keys(types);
    const values = sql.join(columns.map((column) => sql`${sql.id(column)}::text`));
    await sql`declare dump no scroll cursor for select to_json(array[${values}]) as cells from ${sql.id(table)}`.execute(
      snapshot,
    );
    for (;;) {
      const { rows } = await sql<{ cells: Rows["rows"][number] }>`fetch ${sql.lit(ROWS_PER_PART)} from dump`.execute(
        snapshot,
      );
      if (rows.length === 0) break;
      yield { table, columns, rows: rows.map(({ cells }) => cells) };
    }
    await sql`close dump`.execute(snapshot);
  }
}

/**
 * Lets `fill` insert rows in any order. Foreign keys are dropped meanwhile, and adding them again checks every row.
 * Triggers are off, as the rows passed them once already. A table's owner may do both, so it takes no superuser.
 */
export async function loadRows(transaction: Db, fill: (insert: (rows: Rows) => Promise<void>) => Promise<void>) {
  const catalogue = await readCatalogue(transaction);
  const tables = [...catalogue.keys()];
  const { rows: keys } = await sql<{ table: string; name: string; definition: string }>`
    select relname as "table", conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and relname = any(${tables}::text[]) and pg_table_is_visible(conrelid)`.execute(transaction);
  const alter = (table: string, change: ReturnType<typeof sql>) =>
    sql`alter table ${sql.id(table)} ${change}`.execute(transaction);

  for (const { table, name } of keys) await alter(table, sql`drop constraint ${sql.id(name)}`);
  for (const table of tables) await alter(table, sql`disable trigger user`);
  await fill((rows) => insertRows(transaction, catalogue, rows));
  for (const table of tables) await alter(table, sql`enable trigger user`);
  for (const { table, name, definition } of keys) {
    await alter(table, sql`add constraint ${sql.id(name)} ${sql.raw(definition)}`);
  }
}

async function insertRows(db: Db, catalogue: Catalogue, { table, columns, rows }: Rows): Promise<void> {
  const values = columns.map((column, position) => {
    const type = catalogue.get(table)?.[column];
    if (!type) throw new StartupError(`The backup has ${table}.${column}, which its migrations don't make.`);
    return sql`(cells ->> ${sql.lit(position)})::${sql.raw(type)}`;
  });
  await sql`
    insert into ${sql.id(table)} (${sql.join(columns.map((column) => sql.id(column)))})
    select ${sql.join(values)} from jsonb_array_elements(${JSON.stringify(rows)}::text::jsonb) as cells`.execute(db);
}
