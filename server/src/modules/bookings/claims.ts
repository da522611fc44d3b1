import { isDeepStrictEqual } from "node:util";

import { conflict, invalid } from "@peer-rental/core/api";
import { type Side, titleOf } from "@peer-rental/core/bookings";
import { MAX_CLAIM } from "@peer-rental/core/claims";
import { appLink } from "@peer-rental/core/links";
import { type Cents, formatCents, formatPrice } from "@peer-rental/core/money";

import { jsonb } from "../../db/schema.ts";
import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { recordAdminAction, tellStaff } from "../moderation/index.ts";
import { notify } from "../notices/index.ts";
import { collectAccepted, collectApproved } from "./awards.ts";
import { announceClaims, claimNamed, claimableLines, coverLeft, saveClaim } from "./claim-records.ts";
import { assertAmountShown, chooseLines } from "./facts.ts";
import { both, noticeOf, recordEvent, sharePhotos } from "./history.ts";
import { type BookingRecord, type Line, aboutBooking } from "./records.ts";
import { markLost } from "./returns.ts";
import type { ClaimRow } from "./tables.ts";

type ClaimForm = Pick<ClaimRow, "description" | "photos" | "amount">;

interface Named {
  claimId: string;
  /** The claim's amount as the app showed it. The owner may have changed it since. */
  expectedAmount?: Cents;
}

const tell = (ctx: Context, booking: BookingRecord, claim: ClaimRow, side: Side, title: string, body: string) =>
  notify(ctx, {
    ...noticeOf(booking, side, title, body),
    ...(side === "renter" && { kind: "action" as const }),
    link: `${appLink("Bookings", "Claim", { id: booking.id })}?claimId=${claim.id}`,
  });

function assertCovered(amount: Cents, otherClaims: ClaimRow[]): void {
  const left = coverLeft(otherClaims);
  if (amount <= left) return;
  const cap = `A booking's claims can come to ${formatPrice(MAX_CLAIM)} in all`;
  throw invalid("amount", `${cap}, and ${formatCents(left)} of that is left.`);
}

async function addClaim(ctx: Context, booking: BookingRecord, lines: Line[], form: ClaimForm): Promise<void> {
  const { description, photos, amount } = form;
  assertCovered(amount, booking.claims);
  await sharePhotos(ctx, booking, "owner", photos);
  const claim = await ctx.db
    .insertInto("claims")
    .values({
      id: ctx.newId(),
      bookingId: booking.id,
      lineIds: lines.map((line) => line.id),
      status: "filed",
      description,
      photos,
      amount,
      answerPhotos: [],
      earlier: jsonb([]),
      createdAt: ctx.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  booking.claims.push(claim);
  await tellStaff(ctx, "claims");
  announceClaims(ctx, booking);

  const what = lines.length > 0 && booking.lines.length > 1 ? ` for ${titleOf(lines)}` : "";
  const text = `The owner claimed ${formatCents(amount)}${what}.`;
  await recordEvent(ctx, booking, { kind: "claimFiled", by: "owner", text });
  await tell(
    ctx,
    booking,
    claim,
    "renter",
    "Claim filed",
    `${text} Accept it, or give your side before support decides.`,
  );
}

export function fileClaim(ctx: Context, booking: BookingRecord, form: ClaimForm & { lineIds?: string[] }) {
  const claimable = claimableLines(booking);
  const lines = form.lineIds || claimable.length === 1 ? chooseLines(claimable, form.lineIds) : [];
  return addClaim(ctx, booking, lines, form);
}

/** Once the booking's cover is used up, a loss can still be reported, with no amount and so with no claim. */
export async function reportLost(
  ctx: Context,
  booking: BookingRecord,
  { amount, lineIds, description, photos }: Omit<ClaimForm, "amount"> & { amount?: Cents; lineIds?: string[] },
): Promise<void> {
  if (!amount && coverLeft(booking.claims) > 0) throw invalid("amount", "Enter the amount to claim.");
  const lines = await markLost(ctx, booking, lineIds, amount ? {} : { note: description, photos });
  if (amount) await addClaim(ctx, booking, lines, { amount, description, photos });
}

function openClaim(booking: BookingRecord, { claimId, expectedAmount }: Named): ClaimRow {
  const claim = claimNamed(booking, claimId);
  if (claim.decision) throw conflict("This claim has already been decided.");
  assertAmountShown("The claim", claim.amount, expectedAmount);
  return claim;
}

const formOf = ({ description, photos, amount }: ClaimForm): ClaimForm => ({ description, photos, amount });

/** An answer belongs to the version that it was given to, so that version is kept and the renter is asked again. */
export async function editClaim(ctx: Context, booking: BookingRecord, request: Named & ClaimForm): Promise<void> {
  const claim = openClaim(booking, request);
  const form = formOf(request);
  if (isDeepStrictEqual(form, formOf(claim))) return;
  const others = booking.claims.filter((other) => other !== claim);
  assertCovered(form.amount, others);
  await sharePhotos(ctx, booking, "owner", form.photos, claim.photos);

  const { answer, answerPhotos } = claim;
  if (answer !== null) {
    const version = { ...formOf(claim), answer, answerPhotos, replacedAt: ctx.clock.now().toISOString() };
    const unanswered = { status: "filed" as const, answer: null, answerPhotos: [] };
    await saveClaim(ctx, booking, claim, { ...unanswered, earlier: [...claim.earlier, version] });
  }
  await saveClaim(ctx, booking, claim, form);
  const again = answer === null ? "" : " Your answer was to the earlier version, so please answer again.";
  await tell(
    ctx,
    booking,
    claim,
    "renter",
    "Claim changed",
    `The owner now claims ${formatCents(form.amount)}.${again}`,
  );
}

export async function answerClaim(
  ctx: Context,
  booking: BookingRecord,
  request: Named & { answer: string; photos: string[] },
): Promise<void> {
  const claim = openClaim(booking, request);
  await sharePhotos(ctx, booking, "renter", request.photos, claim.answerPhotos);
  await saveClaim(ctx, booking, claim, { answer: request.answer, answerPhotos: request.photos, status: "reviewing" });
  await tell(ctx, booking, claim, "owner", "Claim answered", "The renter gave their side. Support will decide.");
}

export const acceptClaim = (ctx: Context, booking: BookingRecord, request: Named & { paymentMethodId?: string }) =>
  collectAccepted(ctx, booking, openClaim(booking, request), request.paymentMethodId ?? booking.methodId);

export const isBeingPaid = ({ award }: BookingRecord, { claimId }: Named): boolean =>
  award?.claimId === claimId && award.accepted;

interface Decision extends Named {
  admin: Actor;
  /** Zero denies the claim. Left out, all of it is approved. */
  amount?: Cents;
  reason?: string;
}

export async function decideClaim(ctx: Context, booking: BookingRecord, decision: Decision): Promise<void> {
  const claim = openClaim(booking, decision);
  const { admin, amount = claim.amount, reason = "No reason was given." } = decision;
  if (amount > claim.amount) {
    throw invalid("amount", `The claim is for ${formatCents(claim.amount)}. Approve that or less.`);
  }

  const isApproved = amount > 0;
  const share = isApproved ? null : 0;
  const at = ctx.clock.now().toISOString();
  await saveClaim(ctx, booking, claim, {
    status: isApproved ? "approved" : "denied",
    decision: { by: "admin", amount, fromDeposit: share, fromPlan: share, charged: 0, reason, at },
  });
  const action = isApproved ? `Approved ${formatCents(amount)} of a claim` : "Denied a claim";
  await recordAdminAction(ctx, { adminId: admin.id, action, reason, ...aboutBooking(booking) });
  await recordEvent(ctx, booking, {
    kind: "claimDecided",
    by: "admin",
    note: reason,
    text: isApproved
      ? `Support approved ${formatCents(amount)} of the claim. Any deposit pays first, and the protection plan pays the rest.`
      : "Support denied the claim.",
    tell: both("Claim decided"),
  });
  if (isApproved) await collectApproved(ctx, booking, claim, amount);
}

/** An approved claim is `paid` for as long as its payout is. */
export async function followPayouts(ctx: Context, booking: BookingRecord): Promise<void> {
  const payouts = await ctx.db
    .selectFrom("payouts")
    .select(["id", "status"])
    .where("subjectId", "=", booking.id)
    .execute();
  for (const claim of booking.claims) {
    const payout = payouts.find(({ id }) => id === claim.payoutId);
    if (payout) await saveClaim(ctx, booking, claim, { status: payout.status === "paid" ? "paid" : "approved" });
  }
}
