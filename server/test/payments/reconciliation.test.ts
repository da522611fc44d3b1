import { sql } from "kysely";
import { beforeAll, describe, expect, test } from "vitest";

import { MAX_DIFFERENCES } from "@peer-rental/core/payments";

import { times } from "../support/at-once.ts";
import { newRental } from "../support/bookings.ts";
import { addFinishedRentals } from "../support/history.ts";
import { hasPostgres, serverForSuite } from "../support/server.ts";
import { openDeal } from "./harness.ts";

/** Runs around each of the provider's statement calls. */
let meanwhile: (moment: "before" | "after") => Promise<unknown> | undefined;
const server = serverForSuite({
  providers: ({ payments }) => ({
    payments: {
      ...payments,
      async statement(query) {
        await meanwhile?.("before");
        const page = await payments.statement(query);
        await meanwhile?.("after");
        return page;
      },
    },
  }),
});

let admin;
const reconcile = () => admin.get("/admin/reconciliation");
const run = async (statement: string) => (await sql.raw<any>(statement).execute(server.ctx.db)).rows;

const RENTALS = 500;
beforeAll(async () => {
  admin = await server.user({ admin: true });
  await addFinishedRentals(server, 1, RENTALS);
});

describe("a history of several pages", () => {
  /** Reconciles while `change` is in force, and then puts back the rows that it touched. */
  async function reconcileAfter(table: string, where: string, change: string) {
    await run(`create table kept as select * from ${table} where ${where}`);
    await run(`${change} where ${where}`);
    const report = await reconcile();
    await run(`delete from ${table} where ${where}; insert into ${table} select * from kept; drop table kept`);
    return report;
  }
  const idOf = async (key: string) => (await run(`select id from payment_operations where key = '${key}'`))[0].id;

  test("agrees, and adds up to the whole ledger", async () => {
    expect(await reconcile()).toMatchObject({
      ...{ differences: [], compared: RENTALS * 5, inFlight: 0 },
      ...{ ledgerCash: RENTALS * 2160, providerCash: RENTALS * 2160 },
      balances: await run("select account, sum(amount) as balance from ledger_postings group by 1 order by 1"),
    });
  });

  // The payouts of these rentals are the last rows of a page and of the book, and one on the first page.
  test.each([1, 200, RENTALS])("shows a row of rental %i that either side has lost or changed", async (rental) => {
    const key = await idOf(`${rental}/5`);
    const [ours, theirs] = [`id = '${key}'`, `key = '${key}'`];
    const [paid, changed] = ["$120.00 payout, succeeded", "$120.01 payout, succeeded"];
    const outcome = ({ differences, providerCash, ledgerCash }) => [providerCash - ledgerCash, ...differences];

    expect([
      outcome(await reconcileAfter("provider_operations", theirs, "delete from provider_operations")),
      outcome(await reconcileAfter("provider_operations", theirs, "update provider_operations set amount = 12001")),
      outcome(await reconcileAfter("payment_operations", ours, "delete from payment_operations")),
      outcome(await reconcileAfter("payment_operations", ours, "update payment_operations set amount = 12001")),
    ]).toMatchObject([
      [12000, { key: "cash" }, { key, ours: paid, theirs: "Nothing" }],
      [-1, { key: "cash" }, { key, ours: paid, theirs: changed }],
      [0, { key, subject: null, ours: "Nothing", theirs: paid }],
      [0, { key, ours: changed, theirs: paid }],
    ]);
  });

  test("lists the first differences when the provider has lost everything, and counts the cash of all", async () => {
    const report = await reconcileAfter("provider_operations", "true", "delete from provider_operations");
    expect(report).toMatchObject({ compared: RENTALS * 5, ledgerCash: RENTALS * 2160, providerCash: 0 });
    expect(report.differences).toHaveLength(MAX_DIFFERENCES);
  });
});

function expectAgreement({ differences, ledgerCash, providerCash }) {
  expect({ differences, providerCash }).toEqual({ differences: [], providerCash: ledgerCash });
}

describe("money that moves during the check is no difference", () => {
  test.each(["before", "after"])("when it moves just %s each read of the provider", async (chosen) => {
    const deal = await openDeal(server);
    const lostAnswers = await openDeal(server, { token: "card_timeout" });
    let holds = [await deal.hold(5000), await deal.hold(20000), await lostAnswers.hold(700)];
    let moves = 0;
    meanwhile = async (moment) => {
      if (moment !== chosen) return;
      moves++;
      await deal.capture(holds[0]);
      await deal.release(holds[1]);
      await lostAnswers.capture(holds[2]);
      await deal.refund(100);
      holds = [await deal.hold(5000), await deal.hold(20000), await lostAnswers.hold(700)];
    };
    expectAgreement(await reconcile().finally(() => (meanwhile = undefined)));
    // Three pages, and the second look.
    expect(moves).toBe(4);
  });
});

describe.skipIf(!hasPostgres)("on PostgreSQL", () => {
  const server = serverForSuite({ database: "postgres" });

  test("checkouts, approvals and cancellations that run beside the check cause no difference", async () => {
    const admin = await server.user({ admin: true });
    let isBusy = true;
    const trade = times(4, async () => {
      for (let round = 0; round < 4; round++) {
        const { renter, path } = await newRental(server, { stage: round % 2 ? "requested" : "approved" });
        await renter.post(`${path}/cancel`);
      }
    }).finally(() => (isBusy = false));
    await Promise.all([
      trade,
      times(2, async () => {
        while (isBusy) expectAgreement(await admin.get("/admin/reconciliation"));
      }),
    ]);
  });
});
