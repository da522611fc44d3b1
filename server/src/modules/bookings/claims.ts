import { invalid } from "@peer-rental/core/api";
import type { Side } from "@peer-rental/core/bookings";
import { appLink } from "@peer-rental/core/links";
import { type Cents, formatCents } from "@peer-rental/core/money";

import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { recordAdminAction } from "../moderation/index.ts";
import { notify } from "../notices/index.ts";
import { award } from "./awards.ts";
import { publishClaim, readClaim, saveClaim } from "./claim-records.ts";
import { noticeOf, recordEvent, sharePhotos } from "./history.ts";
import type { BookingRecord } from "./records.ts";
import type { ClaimRow } from "./tables.ts";

type ClaimForm = Pick<ClaimRow, "description" | "photos" | "amount">;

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
  if (booking.claim) return;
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
  await publishClaim(ctx, booking, claim);
  const text = `The owner claimed ${formatCents(amount)}.`;
  await recordEvent(ctx, booking, { kind: "claimFiled", by: "owner", text });
  await tell(ctx, booking, "renter", "Claim filed", `${text} You can give your side before support decides.`);
}

export async function editClaim(ctx: Context, booking: BookingRecord, { description, photos, amount }: ClaimForm) {
  const claim = await readClaim(ctx, { bookingId: booking.id });
  await sharePhotos(ctx, booking, "owner", photos, claim.photos);
  await saveClaim(ctx, booking, { description, photos, amount });
  await tell(ctx, booking, "renter", "Claim changed", `The owner now claims ${formatCents(amount)}.`);
}

export async function answerClaim(
  ctx: Context,
  booking: BookingRecord,
  { answer, photos }: { answer: string; photos: string[] },
) {
  const claim = await readClaim(ctx, { bookingId: booking.id });
  await sharePhotos(ctx, booking, "renter", photos, claim.answerPhotos);
  await saveClaim(ctx, booking, { answer, answerPhotos: photos, status: "reviewing" });
  await tell(ctx, booking, "owner", "Claim answered", "The renter gave their side. Support will decide.");
}

interface Decision {
  admin: Actor;
  /** Zero denies the claim. Left out, all of it is approved. */
  amount?: Cents;
  reason?: string;
}

export async function decideClaim(ctx: Context, booking: BookingRecord, { admin, ...ruling }: Decision): Promise<void> {
  const bookingId = booking.id;
  const claim = await readClaim(ctx, { bookingId });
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
}

/** An approved claim is `paid` for as long as its payout is. */
export async function followPayout(ctx: Context, booking: BookingRecord): Promise<void> {
  const payout = await claimPayout(ctx, booking.id);
  await saveClaim(ctx, booking, { status: payout?.status === "paid" ? "paid" : "approved" });
}

export const claimPayout = ({ db }: Context, bookingId: string) =>
  db
    .selectFrom("payouts")
    .select("status")
    .where("subjectId", "=", bookingId)
    .where("reason", "=", "claim")
    .executeTakeFirst();
