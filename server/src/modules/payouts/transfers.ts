import { appLink } from "@peer-rental/core/links";
import { formatCents } from "@peer-rental/core/money";
import { HOUR_MS } from "@peer-rental/core/time";

import { lockNames } from "../../db/locks.ts";
import { defineJob, schedule } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { raiseFlag } from "../moderation/index.ts";
import { type NewNotice, notify } from "../notices/index.ts";
import { type Operation, performAfterCommit, recordOperation, subjectOperations } from "../payments/index.ts";
import type { PayoutRow } from "./tables.ts";

/** Guards an owner's bank details and the state of all their payouts. It comes after the lock on a subject's money. */
export const lockOwner = (ctx: Context, ownerId: string): Promise<void> => lockNames(ctx.db, [`payouts/${ownerId}`]);

export const findAccount = (ctx: Context, ownerId: string) =>
  ctx.db.selectFrom("payoutAccounts").selectAll().where("ownerId", "=", ownerId).executeTakeFirst();

const readPayout = (ctx: Context, id: string): Promise<PayoutRow> =>
  ctx.db.selectFrom("payouts").selectAll().where("id", "=", id).executeTakeFirstOrThrow();

const tellOwner = (ctx: Context, userId: string, notice: Pick<NewNotice, "title" | "body" | "kind">) =>
  notify(ctx, { ...notice, userId, tab: "MyListings", link: appLink("MyListings", "Payouts") });

/** Does nothing while the payout must wait. Whatever ends the wait schedules this again. */
export const sendPayout = defineJob("payouts.send", (ctx, id) =>
  inTransaction(ctx, async (ctx) => {
    await lockOwner(ctx, (await readPayout(ctx, id)).ownerId);
    const { ownerId, transferId, subjectType, subjectId, amount, title, reason } = await readPayout(ctx, id);
    const account = await findAccount(ctx, ownerId);
    if (transferId || account?.failure) return;
    if (!account) {
      const body = `Add your bank details and we'll send it for ${title}.`;
      return tellOwner(ctx, ownerId, { title: `${formatCents(amount)} is waiting for you`, body, kind: "action" });
    }
    const operations = await subjectOperations(ctx, subjectId);
    // An extra charge and the rest of its booking each wait only for their own bank debits.
    const charges = operations.filter(
      ({ kind, purpose }) => kind === "capture" && (purpose === "extra") === (reason === "extra"),
    );
    if (charges.some(({ status }) => status === "pending")) return;

    const earlierTransfers = operations.filter(({ kind, reference }) => kind === "payout" && reference === id);
    const transfer = await recordOperation(ctx, {
      key: `payout/${id}/${earlierTransfers.length}`,
      kind: "payout",
      purpose: "payout",
      userId: ownerId,
      instrumentId: account.instrumentId,
      reference: id,
      ...{ subjectType, subjectId, amount, title },
    });
    await ctx.db.updateTable("payouts").set({ transferId: transfer.id }).where("id", "=", id).execute();
    performAfterCommit(ctx, [transfer]);
  }),
);

export async function sendUnsent(ctx: Context, match: { ownerId: string } | { subjectId: string }): Promise<void> {
  const unsent = await ctx.db
    .selectFrom("payouts")
    .select("id")
    .where((where) => where.and(match))
    .where("transferId", "is", null)
    .orderBy("id")
    .execute();
  await schedule(ctx, ...unsent.map(({ id }) => ({ job: sendPayout, subject: id })));
}

/** Makes an owner's failed payouts pending again, to go to the account that they have now. */
export async function resendFailed(ctx: Context, ownerId: string): Promise<void> {
  await ctx.db
    .updateTable("payouts")
    .set({ status: "pending", transferId: null })
    .where((where) => where.and({ ownerId, status: "failed" }))
    .execute();
  await sendUnsent(ctx, { ownerId });
}

export async function followTransfer(ctx: Context, transfer: Operation): Promise<void> {
  const { id, userId: ownerId, status, amount, title, reason, instrumentId } = transfer;
  announceChange(ctx, [ownerId], ["payouts"]);
  if (status === "pending") return;

  await lockOwner(ctx, ownerId);
  const payout = ctx.db.updateTable("payouts").where("transferId", "=", id);
  if (status === "succeeded") {
    await payout.set({ status: "paid", paidAt: ctx.clock.now() }).execute();
    return tellOwner(ctx, ownerId, { title: `${formatCents(amount)} reached your bank`, body: `For ${title}.` });
  }

  // The marketplace is at fault here, so the payout stays pending and the owner's bank details are left alone.
  if (transfer.cause === "balance_short") {
    const problem = "The processor refused a payout because the marketplace's balance is short. Add funds there.";
    await raiseFlag(ctx, {
      kind: "payment",
      rule: "balance",
      reason: `${problem} Payouts are tried again every 6 hours.`,
    });
    const waiting = await payout.set({ transferId: null, status: "pending", paidAt: null }).returning("id").execute();
    const at = after(ctx.clock.now(), 6 * HOUR_MS);
    return schedule(ctx, ...waiting.map(({ id }) => ({ job: sendPayout, subject: id, at })));
  }

  await payout.set({ status: "failed", paidAt: null }).execute();
  const account = await findAccount(ctx, ownerId);
  if (!account) {
    const problem = `A payout of ${formatCents(amount)} came back after its owner had deleted their account.`;
    return raiseFlag(ctx, { kind: "payment", userId: ownerId, rule: id, reason: problem });
  }
  // The details may have changed while the transfer was on its way.
  if (account.instrumentId !== instrumentId && !account.failure) return resendFailed(ctx, ownerId);

  await ctx.db
    .updateTable("payoutAccounts")
    .set({ failure: reason })
    .where((where) => where.and({ ownerId, instrumentId }))
    .execute();
  const body = `${reason} Your ${formatCents(amount)} for ${title} is safe, and is sent again once you do.`;
  await tellOwner(ctx, ownerId, { title: "Update bank details", body, kind: "action" });
}
