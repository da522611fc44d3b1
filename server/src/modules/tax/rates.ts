import { sql } from "kysely";

import { type Page, invalidFields } from "@peer-rental/core/api";
import type { TaxRate } from "@peer-rental/core/tax";
import { countOf } from "@peer-rental/core/text";

import { lockNames } from "../../db/locks.ts";
import { toPage } from "../../db/paging.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { recordAdminAction } from "../moderation/index.ts";
import { placeNames } from "../places/index.ts";

const MAX_PROBLEMS_NAMED = 20;

export async function listRates(
  { db }: Context,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<TaxRate & { id: string; name: string }>> {
  const rows = await db
    .selectFrom("taxRates")
    .selectAll()
    .where(sql<boolean>`(length(place), place) > (${cursor?.length ?? 0}::integer, ${cursor ?? ""}::text)`)
    .orderBy(sql`length(place)`)
    .orderBy("place")
    .limit(limit + 1)
    .execute();
  const names = await placeNames();
  const rates = rows.map((rate) => ({ ...rate, id: rate.place, name: names.get(rate.place) ?? rate.place }));
  return toPage(rates, limit, (rate) => rate.place);
}

async function assertKnownOnce(rates: TaxRate[], pathOf: (index: number) => string): Promise<void> {
  const names = await placeNames();
  const lastIndexOf = new Map(rates.map(({ place }, index) => [place, index]));
  const problems = rates.flatMap(({ place }, index) => {
    if (!names.has(place)) return { path: pathOf(index), message: `${place} isn't a state or a ZIP code we know.` };
    return lastIndexOf.get(place) === index ? [] : { path: pathOf(index), message: `${place} is listed twice.` };
  });
  if (problems.length > 0) throw invalidFields(problems.slice(0, MAX_PROBLEMS_NAMED));
}

const changeRates = (ctx: Context, adminId: string, action: string, change: (ctx: Context) => Promise<unknown>) =>
  inTransaction(ctx, async (ctx) => {
    await lockNames(ctx.db, ["tax-rates"]);
    await change(ctx);
    await recordAdminAction(ctx, { adminId, action, reason: "Bookings and sales already made keep their rates." });
  });

export async function replaceRates(ctx: Context, adminId: string, rates: TaxRate[]): Promise<void> {
  await assertKnownOnce(rates, (index) => `rates.${index}.place`);
  await changeRates(
    ctx,
    adminId,
    `Replaced the sales tax rates with ${countOf(rates.length, "rate")}`,
    async ({ db }) => {
      await db.deleteFrom("taxRates").execute();
      await sql`
      insert into tax_rates (place, percent)
      select * from json_to_recordset(${JSON.stringify(rates)}::text::json) rate (place text, percent double precision)
    `.execute(db);
    },
  );
}

export async function setRate(ctx: Context, adminId: string, rate: TaxRate): Promise<void> {
  await assertKnownOnce([rate], () => "place");
  await changeRates(ctx, adminId, `Set sales tax in ${rate.place} to ${rate.percent}%`, ({ db }) =>
    db
      .insertInto("taxRates")
      .values(rate)
      .onConflict((conflict) => conflict.column("place").doUpdateSet({ percent: rate.percent }))
      .execute(),
  );
}

export const removeRate = (ctx: Context, adminId: string, place: string): Promise<void> =>
  changeRates(ctx, adminId, `Removed the sales tax rate of ${place}`, ({ db }) =>
    db.deleteFrom("taxRates").where("place", "=", place).execute(),
  );
