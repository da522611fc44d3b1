import { setImmediate as nextTurnOfLoop } from "node:timers/promises";

import { sql } from "kysely";
import pg from "pg";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";

import { queryBuilderOver } from "../../src/db/database.ts";
import { lockNames } from "../../src/db/locks.ts";
import { defineInsert, defineQuery } from "../../src/db/statements.ts";
import { MAX_STATEMENTS, withPreparedStatements } from "../../src/db/wire/connection.ts";
import { rideAlong } from "../../src/db/wire/ride-along.ts";
import { createDatabase } from "../support/postgres.ts";
import { hasPostgres } from "../support/server.ts";

describe.skipIf(!hasPostgres)("a connection to PostgreSQL", () => {
  let db, database;
  let roundTrips = 0;
  beforeAll(async () => {
    database = await createDatabase(process.env.TEST_POSTGRES_URL);
    const pool = new pg.Pool({ connectionString: database.url, max: 1 }).on("error", () => undefined);
    pool.on("connect", (client) =>
      client.on("error", () => undefined).connection.on("readyForQuery", () => roundTrips++),
    );
    db = queryBuilderOver(withPreparedStatements(pool));
    await sql`create table shelves (shelf_number integer primary key)`.execute(db);
  });
  afterAll(async () => {
    await db.destroy();
    await database.drop();
  });

  const add = (db, shelfNumber: number) => rideAlong(db.insertInto("shelves").values({ shelfNumber })).execute();
  const find = (db, shelfNumber: number) =>
    db.selectFrom("shelves").selectAll().where("shelfNumber", "=", shelfNumber).execute();

  test("lets the next statement see a write that rides along, and commits or rolls back the last one", async () => {
    await db.transaction().execute(async (db) => {
      await add(db, 1);
      expect(await find(db, 1)).toEqual([{ shelfNumber: 1 }]);
      await add(db, 2);
      expect(await db.selectFrom("shelves").selectAll().execute()).toHaveLength(2);
      await add(db, 3);
    });
    const abandoned = db.transaction().execute((db) => add(db, 4).then(() => Promise.reject(new Error("abandoned"))));
    await expect(abandoned).rejects.toThrow("abandoned");
    expect([await find(db, 3), await find(db, 4)]).toEqual([[{ shelfNumber: 3 }], []]);
  });

  test("loses the whole transaction if such a write fails, and can then run the statements that were skipped", async () => {
    const remove = (db) => rideAlong(db.deleteFrom("shelves").where("shelfNumber", "=", 12)).execute();
    const clashing = db.transaction().execute(async (db) => {
      for (const shelfNumber of [10, 11, 11]) await add(db, shelfNumber);
      await remove(db);
    });
    await expect(clashing).rejects.toMatchObject({ constraint: "shelves_pkey" });
    expect(await find(db, 10)).toEqual([]);

    await add(db, 12);
    await expect(add(db, 12)).rejects.toMatchObject({ constraint: "shelves_pkey" });
    await remove(db);
    expect(await find(db, 12)).toEqual([]);
  });

  test("does not report a commit after an error that the caller swallowed", async () => {
    const careless = db.transaction().execute(async (db) => {
      for (const shelfNumber of [20, 20]) await add(db, shelfNumber);
      await find(db, 20).catch(() => undefined);
    });
    await expect(careless).rejects.toThrow();
    expect(await find(db, 20)).toEqual([]);
  });

  const insertShelves = defineInsert("shelves", (insert) => insert.returningAll());
  const findShelf = defineQuery((db, { shelfNumber }) =>
    db.selectFrom("shelves").select("shelfNumber").where("shelfNumber", "=", shelfNumber),
  );

  test("sends statements that are begun together in one packet, in order, and gives each its own answer", async () => {
    const before = roundTrips;
    const answers = await db
      .transaction()
      .execute((db) =>
        Promise.all([
          findShelf(db, { shelfNumber: 40 }),
          insertShelves(db, [{ shelfNumber: 40 }, { shelfNumber: 41 }]),
          findShelf(db, { shelfNumber: 41 }),
          insertShelves(db, [{ shelfNumber: 42 }]),
        ]),
      );
    expect(answers.map((rows) => rows.map((row) => row.shelfNumber))).toEqual([[], [40, 41], [41], [42]]);
    expect(roundTrips - before).toBe(2);
  });

  test("fails all the statements of a packet if one fails", async () => {
    let outcomes;
    const clashing = db.transaction().execute(async (db) => {
      outcomes = await Promise.allSettled([50, 50, 51].map((shelfNumber) => insertShelves(db, [{ shelfNumber }])));
    });
    await expect(clashing).rejects.toThrow();
    expect(outcomes.map(({ reason }) => reason.constraint)).toEqual(Array(3).fill("shelves_pkey"));
    expect(await findShelf(db, { shelfNumber: 50 })).toEqual([]);
  });

  test.each([0, 1, 2, 5, 20])("keeps nothing of a branch that goes on %i steps into a failure", async (steps) => {
    let branch;
    const abandoned = db.transaction().execute(async (db) => {
      branch = (async () => {
        for (let shelfNumber = 60; ; shelfNumber++) await insertShelves(db, [{ shelfNumber }]);
      })().catch((error) => error);
      for (let step = 0; step < steps; step++) await nextTurnOfLoop();
      throw new Error("abandoned");
    });
    await expect(abandoned).rejects.toThrow("abandoned");
    expect((await branch).message).toMatch(/roll/);
    expect(await db.selectFrom("shelves").selectAll().where("shelfNumber", ">=", 60).execute()).toEqual([]);
  });

  /** Another session, which has the lock on the name "shelves" until it commits. */
  async function rivalWithLock() {
    const rival = new pg.Client(database.url);
    await rival.connect();
    onTestFinished(() => rival.end());
    await rival.query("begin; select pg_advisory_xact_lock(hashtextextended('shelves', 0))");
    const waiters = "select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))";
    async function untilWaitedFor() {
      await expect.poll(async () => (await rival.query(waiters)).rows).toHaveLength(1);
      return (await rival.query(waiters)).rows[0].pid;
    }
    return { rival, untilWaitedFor };
  }

  test.each([
    ["prepared", 70, (db) => findShelf(db, { shelfNumber: 70 })],
    ["bare", 71, async (db) => (await sql`select * from shelves where shelf_number = 71`.execute(db)).rows],
  ])("has a lock before the %s statement after it, which sees what the last holder wrote", async (_, number, read) => {
    const { rival, untilWaitedFor } = await rivalWithLock();
    const reading = db.transaction().execute((db) => lockNames(db, ["shelves"]).then(() => read(db)));
    await untilWaitedFor();
    await rival.query(`insert into shelves values (${number}); commit`);
    expect(await reading).toEqual([{ shelfNumber: number }]);
  });

  test("that is lost in the middle of a packet fails every statement, keeps none, and is replaced", async () => {
    const { rival, untilWaitedFor } = await rivalWithLock();
    let later, outcomes;
    const cut = db.transaction().execute(async (db) => {
      later = () => insertShelves(db, [{ shelfNumber: 82 }]);
      outcomes = Promise.allSettled([
        insertShelves(db, [{ shelfNumber: 80 }]),
        lockNames(db, ["shelves"]).then(() => insertShelves(db, [{ shelfNumber: 81 }])),
      ]);
      await outcomes;
    });
    const failure = expect(cut).rejects.toThrow(/connection/i);
    const pid = await untilWaitedFor();
    const queued = expect(later()).rejects.toThrow(/connection/i);
    await rival.query("select pg_terminate_backend($1)", [pid]);

    await Promise.all([failure, queued]);
    expect((await outcomes).map(({ status }) => status)).toEqual(["rejected", "rejected"]);
    expect(await db.selectFrom("shelves").selectAll().where("shelfNumber", ">=", 80).execute()).toEqual([]);
  });

  test("keeps a bounded number of statements", async () => {
    for (let n = 0; n < MAX_STATEMENTS + 10; n++) await sql`select ${sql.lit(n)} + ${1}`.execute(db);
    const { rows } = await sql`select name from pg_prepared_statements`.execute(db);
    expect(rows.length).toBeGreaterThan(0);
    expect(rows.length).toBeLessThan(MAX_STATEMENTS);
  });

  test("recovers once a migration has changed a statement's columns", async () => {
    await add(db, 30);
    await find(db, 30);
    await sql`alter table shelves add column label text`.execute(db);
    await expect(find(db, 30)).rejects.toThrow("cached plan");
    expect(await find(db, 30)).toEqual([{ shelfNumber: 30, label: null }]);
  });
});
