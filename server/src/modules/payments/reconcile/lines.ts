import { sql } from "kysely";

import { type Cents, formatCents } from "@peer-rental/core/money";

import type { Context } from "../../../kernel/context.ts";
import type { StatementLine } from "../../../providers/payments/index.ts";
import type { OperationStatus } from "../tables.ts";

/** The most rows that a check reads, or keeps, at once. */
export const BATCH = 1000;

/** An operation as either side records it. */
export type Line = Omit<StatementLine, "status"> & { status: OperationStatus };

export const WITHHELD = sql<Cents>`case when op.is_dispute_won then 0 else op.disputed end`;

export const selectOurLines = (ctx: Context) =>
  ctx.db
    .selectFrom("paymentOperations as op")
    .select(["op.id as key", "op.kind", "op.amount", "op.status", "op.instrumentId", WITHHELD.as("withheld")])
    .select(sql<boolean>`coalesce(op.ended_at is null and op.expires_at > ${ctx.clock.now()}, false)`.as("isHeld"));

const hasEffect = ({ status }: Pick<Line, "status">) => status === "succeeded" || status === "pending";

export function cashOf(line?: Pick<Line, "kind" | "status" | "amount" | "withheld">): Cents {
  if (line?.kind === "capture") return line.status === "succeeded" ? line.amount - line.withheld : 0;
  return (line?.kind === "refund" || line?.kind === "payout") && hasEffect(line) ? -line.amount : 0;
}

/** What an operation comes to, in words. One that was refused, came back or was never sent comes to nothing. */
export function effectOf(line?: Line): string {
  if (line?.status === "open") return `${formatCents(line.amount)} ${line.kind}, unanswered`;
  if (!line || !hasEffect(line)) return "Nothing";
  const state = line.kind !== "hold" ? line.status : line.isHeld ? "still held" : "ended";
  const dispute = line.withheld > 0 ? `, ${formatCents(line.withheld)} disputed` : "";
  return `${formatCents(line.amount)} ${line.kind}, ${state}${dispute}`;
}

/** Each side's record in words. They name their accounts only if money has moved and the accounts differ. */
export function describeSides(ours?: Line, theirs?: Line): { ours: string; theirs: string } {
  const isMisdirected = ours && theirs && hasEffect(theirs) && ours.instrumentId !== theirs.instrumentId;
  const describe = (line?: Line) => effectOf(line) + (isMisdirected ? `, account ${line?.instrumentId}` : "");
  return { ours: describe(ours), theirs: describe(theirs) };
}
