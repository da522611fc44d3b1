import type { Page, PageQuery } from "@peer-rental/core/api";
import type { MoneyEvent, MoneyState } from "@peer-rental/core/payments";

import { mapPage, pageById } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { subjectEntries, subjectOf } from "../ledger/index.ts";
import { outcomeOf } from "./operations.ts";
import type { Operation, OperationStatus, Purpose } from "./tables.ts";

const PURPOSE_LABELS: Record<Purpose, string> = {
  rental: "Rental",
  deposit: "Deposit",
  extension: "Extension",
  change: "Change",
  extra: "Extra",
  late_time: "Late time",
  claim: "Claim",
  sale: "Purchase",
  debt: "Repayment",
  payout: "Payout",
};

const STATES: Record<OperationStatus, MoneyState> = {
  open: "confirming",
  pending: "on_its_way",
  succeeded: "done",
  declined: "declined",
  returned: "returned",
  dropped: "offset",
};

function stateOf(operation: Operation, now: Date): MoneyState {
  const { kind, status, endedBy, expiresAt, destination, disputed, isDisputeWon } = operation;
  if (disputed > 0 && !isDisputeWon) return "disputed";
  if (kind === "refund" && status === "open") return destination === "asked" ? "needs_destination" : "on_its_way";
  if (kind !== "hold" || status !== "succeeded") return STATES[status];
  if (endedBy === "capture") return "captured";
  return endedBy || (expiresAt && expiresAt <= now) ? "released" : "held";
}

/** A release shows as the state of its hold, a charge as one line, and a refund or a payout that was tried again as its last try. */
const shownOperations = (ctx: Context) =>
  ctx.db
    .selectFrom("paymentOperations as op")
    .leftJoin("paymentMethods", "paymentMethods.id", "op.methodId")
    .selectAll("op")
    .select("paymentMethods.label as methodLabel")
    .where("op.kind", "!=", "release")
    .where("op.cause", "is distinct from", "balance_short")
    .where((where) => where("op.kind", "!=", "hold").or("op.isCharge", "=", false))
    .where((where) => where("op.kind", "!=", "refund").or("op.status", "not in", ["declined", "returned"]));

function toEvent(operation: Operation & { methodLabel: string | null }, now: Date): MoneyEvent {
  const { id, purpose, title, amount, note, reason, methodLabel, createdAt } = operation;
  const kind = operation.kind === "capture" ? "charge" : (operation.kind as "hold" | "refund" | "payout");
  const details = kind === "refund" ? [note, methodLabel] : [methodLabel, reason];
  const hasNoOrder = operation.claimBy !== null || (purpose === "sale" && outcomeOf(operation) !== "succeeded");
  return {
    id,
    kind,
    label: kind === "refund" ? "Refund" : kind === "payout" ? "Bank transfer" : `${PURPOSE_LABELS[purpose]} ${kind}`,
    title,
    detail: details.filter(Boolean).join(" · ") || null,
    amount,
    state: stateOf(operation, now),
    subject: hasNoOrder ? null : subjectOf(operation),
    at: createdAt.toISOString(),
  };
}

export async function paymentHistory(ctx: Context, userId: string, query: PageQuery): Promise<Page<MoneyEvent>> {
  const payments = shownOperations(ctx).where("op.userId", "=", userId).where("op.kind", "!=", "payout");
  const now = ctx.clock.now();
  return mapPage(await pageById(payments, query, { column: "op.id" }), (operation) => toEvent(operation, now));
}

/** Oldest first. A payer sees nothing of the owner's bank, and an owner neither the payer's methods nor their declines. */
export async function moneyTimeline(
  ctx: Context,
  subjectId: string,
  side: "payer" | "owner" | "admin",
): Promise<MoneyEvent[]> {
  const operations = await shownOperations(ctx).where("op.subjectId", "=", subjectId).orderBy("op.id").execute();
  const now = ctx.clock.now();
  const events = operations.map((operation) => toEvent(operation, now));
  const [first] = events;
  if (side === "payer" || !first) return events.filter(({ kind }) => kind !== "payout");

  const earnings = (await subjectEntries(ctx, subjectId)).flatMap(({ id, kind, memo, postings, createdAt }) => {
    const share = postings.find(({ account }) => account === "owner_payable");
    if (kind !== "earning" || !share) return [];
    const earning = { id, kind, label: "Owner's share", detail: memo, amount: -share.amount, at: createdAt };
    return [{ ...first, ...earning, state: "done" } satisfies MoneyEvent];
  });
  return [...(side === "owner" ? events.flatMap(asOwnerSees) : events), ...earnings].sort((a, b) =>
    a.id.localeCompare(b.id),
  );
}

function asOwnerSees(event: MoneyEvent): MoneyEvent[] {
  if (event.kind === "payout") return [event];
  if (event.state === "declined") return [];
  // The owner is paid whether or not the charge comes back.
  const isPayersMatter = ["returned", "offset", "disputed", "needs_destination"].includes(event.state);
  return [{ ...event, detail: null, state: isPayersMatter ? "done" : event.state }];
}
