import { type Page, type PageQuery, notFound } from "@peer-rental/core/api";
import type { Claim, ClaimCase } from "@peer-rental/core/claims";

import { mapPage, pageById } from "../../db/paging.ts";
import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { PEOPLE, depositHeld, readRecord, sideIn } from "../bookings/index.ts";

type Address = { id: string } | { bookingId: string };

const missing = () => notFound("claim");

const selectClaims = ({ db }: Context) =>
  db
    .selectFrom("claims")
    .innerJoin("bookings", "bookings.id", "claims.bookingId")
    .selectAll("claims")
    .select(["bookings.title", "bookings.renterId", "bookings.ownerId", ...PEOPLE]);

type Selected = Awaited<ReturnType<ReturnType<typeof selectClaims>["executeTakeFirstOrThrow"]>>;

const toClaim = (row: Selected, viewer: Actor): Claim => ({
  ...row,
  side: sideIn(row, viewer.id),
  createdAt: row.createdAt.toISOString(),
});

/** For the booking's two sides and for support staff. */
export async function showClaim(ctx: Context, address: Address, viewer: Actor): Promise<Claim> {
  const query = selectClaims(ctx);
  const row = await (
    "id" in address ? query.where("claims.id", "=", address.id) : query.where("bookingId", "=", address.bookingId)
  ).executeTakeFirstOrThrow(missing);
  const claim = toClaim(row, viewer);
  if (!claim.side && !viewer.isAdmin) throw missing();
  return claim;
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
  const claim = await showClaim(ctx, { id }, admin);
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
