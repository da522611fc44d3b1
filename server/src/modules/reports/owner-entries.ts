import { sql } from "kysely";

import type { Cents } from "@peer-rental/core/money";
import { apportion, sumOf } from "@peer-rental/core/pricing";
import type { IncomeKind } from "@peer-rental/core/reports";

import { inBatches } from "../../db/paging.ts";
import type { Tables } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { ownerPostings } from "../ledger/index.ts";
import type { Year } from "./year.ts";

type BookedLine = Pick<
  Tables["bookingLines"],
  "id" | "listingId" | "title" | "start" | "paidThrough" | "subtotal" | "deliveryFee"
>;

/** The year's changes to an owner's balance, oldest first, each with its booking or sale. */
export function readOwnerEntries(ctx: Context, ownerId: string, { from, until }: Year) {
  const entries = ownerPostings(ctx, ownerId)
    .select(["entryId as id", "kind", "memo", "subjectType", "subjectId", "createdAt"])
    .select(sql<Cents>`-amount`.as("change"))
    .where("createdAt", ">=", from)
    .where("createdAt", "<", until);
  const withDetails = ctx.db
    .selectFrom(entries.as("entry"))
    .leftJoin("bookings", "bookings.id", "entry.subjectId")
    .leftJoin("sales", "sales.id", "entry.subjectId")
    .leftJoin("users", (join) => join.on("users.id", "=", sql<string>`coalesce(bookings.renter_id, sales.buyer_id)`))
    // An earning's payout is made right after its entry, and says what it was for.
    .leftJoinLateral(
      ({ selectFrom }) =>
        selectFrom("payouts")
          .select(["payouts.id", "payouts.reason"])
          .whereRef("payouts.subjectId", "=", "entry.subjectId")
          .whereRef("payouts.id", ">", "entry.id")
          .where("entry.kind", "=", "earning")
          .orderBy("payouts.id")
          .limit(sql.lit(1))
          .as("payout"),
      (join) => join.onTrue(),
    )
    .selectAll("entry")
    .select(["payout.reason", "users.displayName as payer", "sales.listingId as soldId", "sales.title as soldTitle"])
    .select(({ selectFrom }) => [
      selectFrom("claims")
        .select("claims.lineIds")
        .whereRef("claims.bookingId", "=", "entry.subjectId")
        .whereRef("claims.payoutId", "=", "payout.id")
        .as("claimedLineIds"),
      sql<BookedLine[]>`(
        select coalesce(json_agg(json_build_object(
          'id', id, 'listingId', listing_id, 'title', title, 'start', start, 'paidThrough', paid_through,
          'subtotal', subtotal, 'deliveryFee', delivery_fee
        ) order by id), '[]')
        from booking_lines where booking_id = entry.subject_id and status <> 'dropped'
      )`.as("lines"),
    ]);
  return inBatches(withDetails, "entry.id");
}
export type OwnerEntry = ReturnType<typeof readOwnerEntries> extends AsyncGenerator<(infer Entry)[]> ? Entry : never;

/** A claim is about the lines that it names, if it names any. Anything else is about the whole booking. */
export function linesOf({ lines, claimedLineIds }: OwnerEntry): BookedLine[] {
  const claimed = lines.filter(({ id }) => claimedLineIds?.includes(id));
  return claimed.length > 0 ? claimed : lines;
}

interface Income {
  listingId: string | null;
  kind: IncomeKind;
  amount: Cents;
}

/** Splits an earning by kind and by item. What belongs to several items is shared in proportion to their prices. */
export function splitEarning(entry: OwnerEntry): Income[] {
  const { change: earned, reason } = entry;
  if (entry.kind !== "earning") return [];
  if (reason === "sale") return [{ listingId: entry.soldId, kind: "sales", amount: earned }];

  const lines = linesOf(entry);
  const share = (kind: IncomeKind, amount: Cents, by: "subtotal" | "deliveryFee" = "subtotal"): Income[] => {
    if (lines.length === 0) return [{ listingId: null, kind, amount }];
    const isFree = sumOf(lines, by) === 0;
    const weighted = lines.map((line) => ({ listingId: line.listingId, weight: isFree ? 1 : line[by] }));
    return apportion(amount, weighted, "weight").map(({ item, share }) => ({ ...item, kind, amount: share }));
  };
  if (reason === "claim") return share("claims", earned);
  if (reason === "extra") return share("extras", earned);
  const delivery = Math.min(earned, sumOf(lines, "deliveryFee"));
  return [...share("rent", earned - delivery), ...share("delivery", delivery, "deliveryFee")];
}
