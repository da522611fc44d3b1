import { sql } from "kysely";

import { type PageQuery, notFound } from "@peer-rental/core/api";
import type { OutsideRental } from "@peer-rental/core/outside-rentals";
import { type LocalDate, addDays } from "@peer-rental/core/time";

import { mapPage, pageById } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { nowAt } from "../calendar/index.ts";
import type { ListingRow } from "../listings/index.ts";
import type { OutsideRentalRow } from "./tables.ts";

/** The days on which the rentals start. Both are inclusive. */
interface Period {
  from?: LocalDate;
  to?: LocalDate;
}

const selectOwn = (ctx: Context, ownerId: string, { from, to }: Period = {}) =>
  ctx.db
    .selectFrom("outsideRentals as rental")
    .where("rental.ownerId", "=", ownerId)
    .$if(Boolean(from), (query) => query.where("rental.start", ">=", from ?? ""))
    .$if(Boolean(to), (query) => query.where("rental.start", "<", addDays(to ?? "", 1)));

const selectShown = (...args: Parameters<typeof selectOwn>) =>
  selectOwn(...args)
    .innerJoin("listings", "listings.id", "rental.listingId")
    .leftJoin("blocks", "blocks.id", "rental.id")
    .leftJoin("units", (join) => join.onRef("units.id", "=", "blocks.unitId").on("listings.quantity", ">", 1))
    .selectAll("rental")
    .select(["listings.title", "listings.timeZone", "blocks.unitId", "units.name as unitName"]);

type ShownRow = OutsideRentalRow & Pick<OutsideRental, "title" | "unitId" | "unitName"> & { timeZone: string };

function toRental(ctx: Context, row: ShownRow): OutsideRental {
  const { handedOverAt, returnedAt, due } = row;
  return {
    ...row,
    stage: returnedAt ? "returned" : !handedOverAt ? "reserved" : due < nowAt(ctx, row) ? "overdue" : "out",
    handedOverAt: handedOverAt?.toISOString() ?? null,
    returnedAt: returnedAt?.toISOString() ?? null,
  };
}

export const readOutsideRental = async (ctx: Context, ownerId: string, id: string): Promise<OutsideRental> =>
  toRental(
    ctx,
    await selectShown(ctx, ownerId)
      .where("rental.id", "=", id)
      .executeTakeFirstOrThrow(() => notFound("rental")),
  );

/** None of this money is in the ledger, so earnings show it apart. */
export const sumOutsideRentals = (ctx: Context, ownerId: string, period: Period) =>
  selectOwn(ctx, ownerId, period)
    .select([sql<number>`count(*)`.as("count"), sql<number>`coalesce(sum(paid), 0)`.as("paid")])
    .executeTakeFirstOrThrow();

/** A page of the period's rentals, with the number and the sum of them all. */
export async function listOutsideRentals(ctx: Context, ownerId: string, query: PageQuery & Period) {
  const page = await pageById(selectShown(ctx, ownerId, query), query, { column: "rental.id" });
  return { ...mapPage(page, (row) => toRental(ctx, row)), ...(await sumOutsideRentals(ctx, ownerId, query)) };
}

/** Whether the item is with a customer from elsewhere, or promised to one. Lock the listing first for the answer to hold. */
export async function hasOutsideRentalAhead(ctx: Context, listing: ListingRow): Promise<boolean> {
  const rental = await selectOwn(ctx, listing.ownerId)
    .select("id")
    .where("listingId", "=", listing.id)
    .where("returnedAt", "is", null)
    .where((where) => where("handedOverAt", "is not", null).or("due", ">=", nowAt(ctx, listing)))
    .limit(1)
    .executeTakeFirst();
  return rental !== undefined;
}
