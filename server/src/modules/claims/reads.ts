import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { Page, PageQuery } from "@peer-rental/core/api";
import { titleOf } from "@peer-rental/core/bookings";
import type { Claim, ClaimCase } from "@peer-rental/core/claims";

import { mapPage, pageById } from "../../db/paging.ts";
import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { PEOPLE, depositHeld, leadingClaim, missingClaim, readRecord, sideIn } from "../bookings/index.ts";

const selectClaims = ({ db }: Context) =>
  db
    .selectFrom("claims")
    .innerJoin("bookings", "bookings.id", "claims.bookingId")
    .selectAll("claims")
    .select(["bookings.title", "bookings.renterId", "bookings.ownerId", ...PEOPLE])
    .select((claim) =>
      jsonArrayFrom(
        claim
          .selectFrom("bookingLines")
          .select("title")
          .where(sql<boolean>`id = any(claims.line_ids)`)
          .orderBy("id"),
      ).as("lines"),
    );

type Selected = Awaited<ReturnType<ReturnType<typeof selectClaims>["executeTakeFirstOrThrow"]>>;

const toClaim = (row: Selected, viewer: Actor): Claim => ({
  ...row,
  title: row.lines.length > 0 ? titleOf(row.lines) : row.title,
  side: sideIn(row, viewer.id),
  createdAt: row.createdAt.toISOString(),
});

/** For the booking's two sides and for support staff. */
export async function showClaim(ctx: Context, id: string, viewer: Actor): Promise<Claim> {
  const claim = toClaim(
    await selectClaims(ctx).where("claims.id", "=", id).executeTakeFirstOrThrow(missingClaim),
    viewer,
  );
  if (!claim.side && !viewer.isAdmin) throw missingClaim();
  return claim;
}

/** One of a booking's claims, with how much of it the deposit could pay now. Left unnamed, it is the leading one. */
export async function showBookingClaim(ctx: Context, bookingId: string, claimId: string | undefined, viewer: Actor) {
  const booking = await readRecord(ctx, bookingId);
  const claim = claimId ? booking.claims.find(({ id }) => id === claimId) : leadingClaim(booking);
  if (!claim) throw missingClaim();
  return { ...(await showClaim(ctx, claim.id, viewer)), depositHeld: await depositHeld(ctx, booking) };
}

export async function showLatestClaim(ctx: Context, bookingId: string, viewer: Actor): Promise<Claim> {
  const latest = selectClaims(ctx).where("bookingId", "=", bookingId).orderBy("claims.id", "desc");
  return toClaim(await latest.executeTakeFirstOrThrow(missingClaim), viewer);
}

export async function listClaims(
  ctx: Context,
  query: PageQuery & { decided: boolean },
  admin: Actor,
): Promise<Page<Claim>> {
  const claims = selectClaims(ctx).where("decision", query.decided ? "is not" : "is", null);
  const page = await pageById(claims, query, { column: "claims.id", oldestFirst: !query.decided });
  return mapPage(page, (row) => toClaim(row, admin));
}

export async function showCase(ctx: Context, id: string, admin: Actor): Promise<ClaimCase> {
  const claim = await showClaim(ctx, id, admin);
  const events = await ctx.db
    .selectFrom("bookingEvents")
    .select(["kind", "photos"])
    .where("bookingId", "=", claim.bookingId)
    .orderBy("id")
    .execute();
  const photosOf = (...kinds: (typeof events)[number]["kind"][]) =>
    events.flatMap(({ kind, photos }) => (kinds.includes(kind) ? photos : []));
  return {
    ...claim,
    handoverPhotos: photosOf("handedOver"),
    returnPhotos: photosOf("returnReported", "returned"),
    depositHeld: await depositHeld(ctx, await readRecord(ctx, claim.bookingId)),
  };
}

export async function countOpenClaims({ db }: Context): Promise<number> {
  const open = db.selectFrom("claims").where("decision", "is", null);
  return (await open.select(({ fn }) => fn.countAll<number>().as("count")).executeTakeFirstOrThrow()).count;
}
