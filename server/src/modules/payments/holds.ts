import { sql } from "kysely";

import { conflict } from "@peer-rental/core/api";
import type { Subject } from "@peer-rental/core/ledger";
import type { Cents } from "@peer-rental/core/money";
import { MINUTE_MS } from "@peer-rental/core/time";

import { anyId, hidden } from "../../db/schema.ts";
import { unscheduling } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { lockMoney, subjectColumns } from "../ledger/index.ts";
import { screenOrder } from "./fraud.ts";
import {
  FOLLOW_UP,
  drawnOn,
  readOperation,
  recordOperation,
  recordOperations,
  selectOperations,
  subjectOperations,
} from "./operations.ts";
import type { NewOperation, Operation, PaymentMethodRow, Purpose } from "./tables.ts";

const CLAIM_WITHIN_MS = 10 * MINUTE_MS;

export interface PaymentRequest {
  /** A new try after a decline needs a new key. */
  key: string;
  subject: Subject;
  purpose: Purpose;
  amount: Cents;
  /** What is paid for, as the payer's history shows it. */
  title: string;
  /** The owner, for the fraud rules. */
  payeeId?: string;
  reference?: string;
  /** For a hold whose booking does not exist yet: it is released unless `claimHolds` comes in time. */
  provisional?: boolean;
}

const toHold = (ctx: Context, method: PaymentMethodRow, request: PaymentRequest): NewOperation => ({
  key: request.key,
  kind: "hold",
  purpose: request.purpose,
  ...subjectColumns(request.subject),
  userId: method.userId,
  methodId: method.id,
  instrumentId: method.instrumentId,
  amount: request.amount,
  title: request.title,
  reference: request.reference ?? null,
  claimBy: request.provisional ? after(ctx.clock.now(), CLAIM_WITHIN_MS) : null,
});

export function recordHolds(ctx: Context, method: PaymentMethodRow, requests: PaymentRequest[]): Promise<Operation[]> {
  return inTransaction(ctx, async (ctx) => {
    await screenOrder(ctx, method, requests);
    return recordOperations(
      ctx,
      requests.map((request) => toHold(ctx, method, request)),
    );
  });
}

/** A hold that is captured at once. It gives the capture, which is declined if either half is. */
export function recordCharge(ctx: Context, method: PaymentMethodRow, request: PaymentRequest): Promise<Operation> {
  return inTransaction(ctx, async (ctx) => {
    await lockMoney(ctx, [request.subject.id]);
    await screenOrder(ctx, method, [request]);
    const hold = await recordOperation(ctx, {
      ...toHold(ctx, method, request),
      key: `${request.key}/hold`,
      isCharge: true,
    });
    return recordOperation(ctx, { ...drawnOn(hold), key: request.key, kind: "capture", isCharge: true });
  });
}

/**
 * Keeps provisional holds: all of them, or none if one is no longer live. The deadline is checked here, so the answer
 * does not depend on whether the sweep has run.
 */
export async function claimHolds(ctx: Context, holdIds: string[]): Promise<boolean> {
  const { rows: claimed } = await sql`
    with live as (
      select id from payment_operations
      where id = ${anyId(holdIds)} and status = 'succeeded' and not releasing
        and (claim_by is null or claim_by > ${hidden(ctx.clock.now(), "timestamptz")})
      order by id for no key update
    ), claimed as (
      update payment_operations set claim_by = null
      where id = any(array(select id from live)) and (select count(*) from live) = ${holdIds.length}
      returning id
    ), unscheduled as (${unscheduling(ctx, FOLLOW_UP, sql`any(array(select id::text from claimed))`)})
    select id from claimed`.execute(ctx.db);
  return claimed.length === holdIds.length;
}

/** Gives the hold's open or successful capture if it has one, and otherwise records a new one. */
export function recordCapture(
  ctx: Context,
  holdId: string,
  terms: { amount?: Cents; purpose?: Purpose; reference?: string } = {},
): Promise<Operation> {
  return inTransaction(ctx, async (ctx) => {
    const hold = await readOperation(ctx, holdId);
    await lockMoney(ctx, [hold.subjectId]);
    const drawn = (await subjectOperations(ctx, hold.subjectId)).filter(({ parentId }) => parentId === holdId);

    const standing = drawn.find(({ kind, status }) => kind === "capture" && status !== "declined");
    if (standing) return standing;
    if (drawn.some(({ kind }) => kind === "release")) throw conflict("The hold for this payment has been released.");

    const { amount = hold.amount, purpose = hold.purpose, reference = hold.reference } = terms;
    if (amount > hold.amount) throw new Error(`Can't capture ${amount} of the ${hold.amount} in hold ${holdId}.`);
    const key = `${holdId}/capture/${drawn.length}`;
    return recordOperation(ctx, { ...drawnOn(hold), key, kind: "capture", amount, purpose, reference });
  });
}

/** Safe on a hold in any state, any number of times. Behind an unanswered capture, the capture's outcome decides. */
export async function recordRelease(ctx: Context, ...holdIds: string[]): Promise<Operation[]> {
  if (holdIds.length === 0) return [];
  return inTransaction(ctx, async (ctx) => {
    const holds = await selectOperations(ctx).where("id", "in", holdIds).execute();
    await lockMoney(
      ctx,
      holds.map((hold) => hold.subjectId),
    );
    const unended = await ctx.db
      .updateTable("paymentOperations")
      .set({ releasing: true })
      .where("id", "in", holdIds)
      .where("kind", "=", "hold")
      .where("status", "in", ["open", "succeeded"])
      .where("endedAt", "is", null)
      .returningAll()
      .execute();
    return recordOperations(
      ctx,
      unended.map((hold) => ({ ...drawnOn(hold), key: `${hold.id}/release`, kind: "release" })),
    );
  });
}

export async function releaseHolds(ctx: Context, subjectId: string, purpose?: Purpose): Promise<Operation[]> {
  const holds = (await subjectOperations(ctx, subjectId)).filter(
    (hold) => hold.kind === "hold" && !hold.endedAt && (!purpose || hold.purpose === purpose),
  );
  return recordRelease(ctx, ...holds.map((hold) => hold.id));
}

/** Looks again under the row's lock, because a claim may have come since the sweep read it. */
export function releaseIfUnclaimed(ctx: Context, hold: Operation): Promise<Operation[]> {
  return inTransaction(ctx, async (ctx) => {
    await lockMoney(ctx, [hold.subjectId]);
    const { claimBy } = await selectOperations(ctx)
      .where("id", "=", hold.id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    return claimBy ? recordRelease(ctx, hold.id) : [];
  });
}
