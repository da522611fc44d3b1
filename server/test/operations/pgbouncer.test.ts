import { sql } from "kysely";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import { newRental } from "../support/bookings.ts";
import { brokenInvariants } from "../support/invariants.ts";
import { hasPgBouncer, startPgBouncer } from "../support/pgbouncer.ts";
import { createDatabase } from "../support/postgres.ts";
import { hasPostgres, serverForSuite } from "../support/server.ts";

describe.skipIf(!hasPostgres || !hasPgBouncer)("through PgBouncer in session mode", () => {
  const environment = { DATABASE_URL: "" };
  let database, bouncer;
  beforeAll(async () => {
    database = await createDatabase(process.env.TEST_POSTGRES_URL);
    bouncer = await startPgBouncer(database.url);
    environment.DATABASE_URL = bouncer.url;
  });
  afterAll(async () => {
    await bouncer.stop();
    await database.drop();
  });
  const [server, other] = [serverForSuite({ environment }), serverForSuite({ environment })];

  test("a rental runs from checkout to return, on prepared statements and with our settings", async () => {
    const { renter, path } = await newRental(server, { stage: "returned" });
    expect((await renter.get(path)).status).toBe("returned");
    expect(await brokenInvariants(server.ctx)).toEqual([]);

    const { rows } = await sql`select current_setting(${"jit"}) as jit, count(*) > 0 as has_prepared
      from pg_prepared_statements`.execute(server.ctx.db);
    expect(rows).toEqual([{ jit: "off", hasPrepared: true }]);
  });

  test("events reach another process", async () => {
    const hear = vi.fn();
    other.ctx.bus.subscribe(hear);
    server.ctx.bus.publish({ kind: "gap" });
    await expect.poll(() => hear.mock.calls.flat()).toContainEqual({ kind: "gap" });
  });
});
