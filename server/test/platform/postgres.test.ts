import { sql } from "kysely";
import { pino } from "pino";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";

import { DatabaseUnavailable } from "../../src/db/errors.ts";
import { openPostgres } from "../../src/db/postgres.ts";
import { MAX_STATEMENTS } from "../../src/db/prepared.ts";
import { databaseHasRoom } from "../../src/db/room.ts";
import { createDatabase } from "../support/postgres.ts";
import { hasPostgres } from "../support/server.ts";

describe.skipIf(!hasPostgres)("a connection to PostgreSQL", () => {
  let database;
  beforeAll(async () => {
    database = await createDatabase(process.env.TEST_POSTGRES_URL);
  });
  afterAll(() => database.drop());

  /** Statements that come one at a time all get the same connection. */
  async function open({ options = "", timeoutMs = 0 } = {}) {
    const url = `${database.url}?options=${encodeURIComponent(options)}`;
    const { db, close } = await openPostgres(url, pino({ level: "silent" }), timeoutMs);
    onTestFinished(close);
    await sql`drop table if exists shelves; create table shelves (shelf_number integer primary key)`.execute(db);
    return db;
  }
  const add = (db, shelfNumber: number) => db.insertInto("shelves").values({ shelfNumber }).execute();
  const find = (db, shelfNumber: number) =>
    db.selectFrom("shelves").selectAll().where("shelfNumber", "=", shelfNumber).execute();

  test("keeps our settings whatever options the address has, and keeps the others too", async () => {
    const db = await open({
      options: "-c jit=on -c datestyle=German -c default_transaction_isolation=serializable -c work_mem=7MB",
    });
    const { rows } = await sql`
      select current_setting('jit') as jit, current_setting('transaction_isolation') as isolation,
        current_setting('work_mem') as memory, date '2027-06-03' as day`.execute(db);
    expect(rows).toEqual([{ jit: "off", isolation: "read committed", memory: "7MB", day: "2027-06-03" }]);
  });

  test("prepares a statement once, and keeps a bounded number of them", async () => {
    const db = await open();
    const prepared = async () =>
      (await sql`select generic_plans + custom_plans as runs from pg_prepared_statements`.execute(db)).rows;
    for (const shelfNumber of [1, 2, 3]) await add(db, shelfNumber);
    expect(await prepared()).toEqual([{ runs: 3 }]);

    for (let n = 0; n < MAX_STATEMENTS + 10; n++) await sql`select ${sql.lit(n)} + ${1}`.execute(db);
    expect((await prepared()).length).toBeLessThan(MAX_STATEMENTS);
  });

  test("reports no commit after a swallowed error, and can then run the statement that was refused", async () => {
    const db = await open();
    const careless = db.transaction().execute(async (db) => {
      await add(db, 1);
      await add(db, 1).catch(() => undefined);
      await find(db, 1).catch(() => undefined);
    });
    await expect(careless).rejects.toThrow();
    expect(await find(db, 1)).toEqual([]);
  });

  test("recovers once a migration has changed a statement's columns", async () => {
    const db = await open();
    await add(db, 1);
    await find(db, 1);
    await sql`alter table shelves add column label text`.execute(db);
    await expect(find(db, 1)).rejects.toThrow("cached plan");
    expect(await find(db, 1)).toEqual([{ shelfNumber: 1, label: null }]);
  });

  test("gives up on a statement that takes too long, and PostgreSQL does too", async () => {
    const db = await open({ timeoutMs: 2000 });
    const slow = db.transaction().execute(async (db) => {
      await add(db, 1);
      await sql`select pg_sleep(${600})`.execute(db);
    });
    await expect(slow).rejects.toThrow(DatabaseUnavailable);
    const sleepers = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`;
    await expect.poll(async () => (await sleepers.execute(db)).rows).toEqual([]);
    expect(await find(db, 1)).toEqual([]);
  });

  test("has no room if it can't write a temporary file, and the check leaves its settings alone", async () => {
    const db = await open({ options: "-c work_mem=7MB" });
    expect(await databaseHasRoom(db)).toBe(true);
    expect((await sql`show work_mem`.execute(db)).rows).toEqual([{ workMem: "7MB" }]);
    expect(await databaseHasRoom(await open({ options: "-c temp_file_limit=0" }))).toBe(false);
  });
});
