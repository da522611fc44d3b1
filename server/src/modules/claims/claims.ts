import { conflict, forbidden, invalid } from "@peer-rental/core/api";
import type { Side } from "@peer-rental/core/bookings";
import { appLink } from "@peer-rental/core/links";
import { type Cents, formatCents } from "@peer-rental/core/money";

import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import {
  type BookingRecord,
  award,
  changeBooking,
  noticeOf,
  recordEvent,
  ruleOn,
  saveBooking,
  sharePhotos,
  sideOf,
} from "../bookings/index.ts";
import { recordAdminAction } from "../moderation/index.ts";
import { notify } from "../notices/index.ts";
import { readClaim } from "./reads.ts";
import type { ClaimRow } from "./tables.ts";

type ClaimForm = Pick<ClaimRow, "description" | "photos" | "amount">;

/** The booking keeps a summary, which its own rules read. Once approved, its amount is the approved one. */
async function publish(
  ctx: Context,
  booking: BookingRecord,
  { id, status, amount, decision }: ClaimRow,
): Promise<void> {
  await saveBooking(ctx, booking, { claim: { id, status, amount: decision?.amount || amount } });
  announceChange(ctx, [booking.renterId, booking.ownerId], ["claims"]);
}

export async function saveClaim(ctx: Context, booking: BookingRecord, changes: Partial<ClaimRow>): Promise<void> {
  const claim = await ctx.db
    .updateTable("claims")
    .set(changes)
    .where("bookingId", "=", booking.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await publish(ctx, booking, claim);
}

const tell = (ctx: Context, booking: BookingRecord, side: Side, title: string, body: string) =>
  notify(ctx, {
    ...noticeOf(booking, side, title, body),
    link: appLink("Bookings", "Claim", { id: booking.id }),
  });

export async function fileClaim(
  ctx: Context,
  booking: BookingRecord,
  { description, photos, amount }: ClaimForm,
): Promise<void> {
  await sharePhotos(ctx, booking, "owner", photos);
  const claim = await ctx.db
    .insertInto("claims")
    .values({
      id: ctx.newId(),
      bookingId: booking.id,
      status: "filed",
      description,
      photos,
      amount,
      answerPhotos: [],
      createdAt: ctx.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await publish(ctx, booking, claim);
  const text = `The owner claimed ${formatCents(amount)}.`;
  await recordEvent(ctx, booking, { kind: "claimFiled", by: "owner", text });
  await tell(ctx, booking, "renter", "Claim filed", `${text} You can give your side before support decides.`);
}

async function readUndecided(ctx: Context, id: string): Promise<ClaimRow> {
  const claim = await readClaim(ctx, { id });
  if (claim.decision) throw conflict("This claim has already been decided.");
  return claim;
}

async function amend(
  ctx: Context,
  { id, user, by }: { id: string; user: Actor; by: Side },
  work: (ctx: Context, booking: BookingRecord, claim: ClaimRow) => Promise<void>,
): Promise<void> {
  const { bookingId } = await readClaim(ctx, { id });
  await changeBooking(ctx, bookingId, async (ctx, booking) => {
    if (sideOf(booking, user.id) !== by) throw forbidden(`Only the ${by} can do that.`);
    await work(ctx, booking, await readUndecided(ctx, id));
  });
}

export const editClaim = (ctx: Context, id: string, user: Actor, form: ClaimForm) =>
  amend(ctx, { id, user, by: "owner" }, async (ctx, booking, claim) => {
    await sharePhotos(ctx, booking, "owner", form.photos, claim.photos);
    await saveClaim(ctx, booking, form);
    await tell(ctx, booking, "renter", "Claim changed", `The owner now claims ${formatCents(form.amount)}.`);
  });

export const answerClaim = (
  ctx: Context,
  id: string,
  user: Actor,
  { answer, photos }: { answer: string; photos: string[] },
) =>
  amend(ctx, { id, user, by: "renter" }, async (ctx, booking, claim) => {
    await sharePhotos(ctx, booking, "renter", photos, claim.answerPhotos);
    await saveClaim(ctx, booking, { answer, answerPhotos: photos, status: "reviewing" });
    await tell(ctx, booking, "owner", "Claim answered", "The renter gave their side. Support will decide.");
  });

interface Decision {
  id: string;
  admin: Actor;
  requestKey: string;
  /** Zero denies the claim. Left out, all of it is approved. */
  amount?: Cents;
  reason?: string;
}

export async function decideClaim(ctx: Context, { id, admin, requestKey, ...ruling }: Decision): Promise<void> {
  const { bookingId } = await readClaim(ctx, { id });
  await ruleOn(ctx, bookingId, { admin, requestKey }, async (ctx, booking) => {
    const claim = await readUndecided(ctx, id);
    const { amount = claim.amount, reason = "No reason was given." } = ruling;
    if (amount > claim.amount)
      throw invalid("amount", `The claim is for ${formatCents(claim.amount)}. Approve that or less.`);

    const isApproved = amount > 0;
    const share = isApproved ? null : 0;
    await saveClaim(ctx, booking, {
      status: isApproved ? "approved" : "denied",
      decision: { amount, fromDeposit: share, fromPlan: share, reason, at: ctx.clock.now().toISOString() },
    });
    const action = isApproved ? `Approved ${formatCents(amount)} of a claim` : "Denied a claim";
    await recordAdminAction(ctx, { adminId: admin.id, action, reason, bookingId });
    await recordEvent(ctx, booking, {
      kind: "claimDecided",
      by: "admin",
      note: reason,
      text: isApproved
        ? `Support approved ${formatCents(amount)} of the claim. Any deposit pays first, and the protection plan pays the rest.`
        : "Support denied the claim.",
      tell: { renter: "Claim decided", owner: "Claim decided" },
    });
    if (isApproved) await award(ctx, booking, amount);
  });
}

export async function noteShares(
  ctx: Context,
  booking: BookingRecord,
  shares: { fromDeposit: Cents; fromPlan: Cents },
) {
  const { decision } = await readClaim(ctx, { bookingId: booking.id });
  if (decision) await saveClaim(ctx, booking, { decision: { ...decision, ...shares } });
}
