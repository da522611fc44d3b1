import { notFound } from "@peer-rental/core/api";
import { isOpenClaim } from "@peer-rental/core/bookings";
import { MAX_CLAIM } from "@peer-rental/core/claims";
import type { Cents } from "@peer-rental/core/money";

import { jsonb } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { type BookingRecord, type Line, linesIn, partyIds } from "./records.ts";
import type { ClaimRow } from "./tables.ts";

export const missingClaim = () => notFound("claim");

export function claimNamed({ claims }: BookingRecord, claimId: string): ClaimRow {
  const claim = claims.find(({ id }) => id === claimId);
  if (!claim) throw missingClaim();
  return claim;
}

/** The oldest open claim, or else the latest. */
export const leadingClaim = ({ claims }: BookingRecord): ClaimRow | undefined =>
  claims.find(isOpenClaim) ?? claims.at(-1);

export const hasOpenClaim = ({ claims }: BookingRecord): boolean => claims.some(isOpenClaim);

/** What the protection plan's cap leaves for the booking, after what has been approved and what is being asked. */
export const coverLeft = (claims: ClaimRow[]): Cents =>
  claims.reduce((left, { amount, decision }) => left - (decision?.amount ?? amount), MAX_CLAIM);

/** Each item can be claimed for once, after it is back or lost. A claim that names no item counts as one of them. */
export function claimableLines(booking: BookingRecord): Line[] {
  const named = booking.claims.flatMap((claim) => claim.lineIds);
  const lines = linesIn(booking, "reported", "returned", "lost").filter(({ id }) => !named.includes(id));
  const unnamed = booking.claims.filter((claim) => claim.lineIds.length === 0);
  return lines.length > unnamed.length && coverLeft(booking.claims) > 0 ? lines : [];
}

export const announceClaims = (ctx: Context, booking: BookingRecord) =>
  announceChange(ctx, partyIds(booking), ["claims"]);

export async function saveClaim(
  ctx: Context,
  booking: BookingRecord,
  claim: ClaimRow,
  changes: Partial<ClaimRow>,
): Promise<void> {
  Object.assign(claim, changes);
  await ctx.db
    .updateTable("claims")
    .set({ ...changes, earlier: jsonb(claim.earlier) })
    .where("id", "=", claim.id)
    .execute();
  announceClaims(ctx, booking);
}
