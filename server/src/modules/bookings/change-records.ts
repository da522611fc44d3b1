import { type Change, type LineMove, type Side, isOpenChange } from "@peer-rental/core/bookings";
import type { Cents } from "@peer-rental/core/money";
import type { Tariff } from "@peer-rental/core/pricing";

import { jsonb } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import type { LineRow } from "./tables.ts";

export interface StoredMove extends LineMove {
  /** What it adds to the line's subtotal. */
  subtotal: Cents;
  /** What else of the line it replaces. */
  terms: Partial<Tariff & Pick<LineRow, "quoteCredit" | "deposit" | "timeZone">>;
  /** Names the block that keeps the new time while the charge is unanswered. */
  reservationId: string;
}

export interface ChangeRow extends Omit<Change, "moves" | "expiresAt"> {
  moves: StoredMove[];
  /** The listings that the moves go to. */
  listingIds: string[];
  methodId: string;
  chargeId: string | null;
  expiresAt: Date;
}

declare module "../../db/schema.ts" {
  interface Tables {
    bookingChanges: ChangeRow;
  }
}

type WithChanges = { changes: ChangeRow[] };

export const otherSide = (side: Side): Side => (side === "renter" ? "owner" : "renter");

/** A booking has at most one. */
export const openChange = ({ changes }: WithChanges): ChangeRow | undefined => changes.find(isOpenChange);

export const waitingChange = ({ changes }: WithChanges): ChangeRow | undefined =>
  changes.find(({ status }) => status === "requested");

export const changeChargeInFlight = ({ changes }: WithChanges): string | null =>
  changes.find(({ status }) => status === "confirming")?.chargeId ?? null;

export async function addChange(ctx: Context, { changes }: WithChanges, change: ChangeRow): Promise<void> {
  await ctx.db
    .insertInto("bookingChanges")
    .values({ ...change, moves: jsonb(change.moves) })
    .execute();
  changes.push(change);
}

export async function saveChange(
  ctx: Context,
  change: ChangeRow,
  fields: Partial<Pick<ChangeRow, "status" | "methodId" | "chargeId" | "paymentProblem">>,
): Promise<void> {
  Object.assign(change, fields);
  await ctx.db.updateTable("bookingChanges").set(fields).where("id", "=", change.id).execute();
}
