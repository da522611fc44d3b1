import { sql } from "kysely";

import { DAY_MS } from "@peer-rental/core/time";

import { type Clock, after } from "../../../kernel/clock.ts";
import type { Answer, OperationKind, PaymentsProvider } from "../provider.ts";
import {
  type BookedOperation,
  type Books,
  type NewOperation,
  RETURN_WINDOW_MS,
  assertSendable,
  countCall,
  replyTo,
} from "./books.ts";
import { type Terms, afterRefund, captureTerms, refundTerms } from "./terms.ts";

const DECLINED_AMOUNT = 66_666;
const HOLD_LIFE_MS = 7 * DAY_MS;
const PAYOUT_TAKES_MS = 2 * DAY_MS;

/** Books an operation, or counts one more call to it, and dates the notices of a new one. */
async function book(books: Books, operation: NewOperation): Promise<BookedOperation> {
  const booked = await books
    .insertInto("providerOperations")
    .values(operation)
    .onConflict((conflict) => conflict.column("key").doUpdateSet(countCall))
    .returningAll()
    .executeTakeFirstOrThrow();
  const { key, calls, settlesAt, returnsAt, disputedAt, disputeWonAt } = booked;
  const notices = Object.entries({ settlesAt, returnsAt, disputedAt, disputeWonAt }).flatMap(([event, dueAt]) =>
    dueAt && calls === 1 ? [{ id: `${key}/${event}`, key, dueAt }] : [],
  );
  if (notices.length > 0) await books.insertInto("providerNotices").values(notices).execute();
  return booked;
}

interface HoldTerms extends Pick<NewOperation, "key" | "request" | "amount" | "instrumentId"> {
  now: Date;
}

/** One statement, because every checkout makes this call. It gives nothing if there is no such payment method. */
async function bookHold(books: Books, { key, request, instrumentId, amount, now }: HoldTerms) {
  const { rows } = await sql<BookedOperation>`
    insert into provider_operations (key, request, kind, customer_id, instrument_id, token, amount, refusal, expires_at)
    select ${key}, ${request}, 'hold', customer_id, id, token, ${amount},
      case
        when removed then 'That payment method was removed.'
        when verified_at > ${now} then 'That bank account has not been verified yet.'
        when token = 'bank_closed' then 'That bank account is closed.'
        when token = 'card_declined' or ${amount === DECLINED_AMOUNT} then 'The bank declined the payment.'
      end,
      case when token like 'card%' then ${after(now, HOLD_LIFE_MS)}::timestamptz end
    from provider_instruments where id = ${instrumentId} and not is_for_payouts
    on conflict (key) do update set calls = ${countCall.calls}
    returning *`.execute(books);
  return rows[0];
}

const hasBeenTried = (books: Books, customerId: string, instrumentId: string) =>
  books
    .selectFrom("providerOperations")
    .select("key")
    .where((where) => where.and({ customerId, instrumentId }))
    .executeTakeFirst();

export function moneyCalls(books: Books, clock: Clock): Pick<PaymentsProvider, OperationKind> {
  /** Books an operation that draws on a hold or a capture, with that one locked. */
  async function drawOn(
    call: { kind: OperationKind; key: string; parentKey: string; amount?: number; to?: string },
    termsOf: (parent: BookedOperation, now: Date) => Terms,
  ): Promise<Answer> {
    const { kind, key, parentKey } = call;
    const request = JSON.stringify([kind, parentKey, call.amount, ...(call.to ? [call.to] : [])]);
    const now = clock.now();
    const booked = await books.transaction().execute(async (books) => {
      const parent = await books
        .selectFrom("providerOperations")
        .selectAll()
        .where((where) => where.and({ key: parentKey, kind: kind === "refund" ? "capture" : "hold" }))
        .forUpdate()
        .executeTakeFirstOrThrow(() => new Error(`There is nothing to ${kind} under the key ${parentKey}.`));
      const { customerId, instrumentId, token } = parent;
      const inherited = { customerId, instrumentId, token, parentKey };
      const row = await book(books, { key, request, kind, ...inherited, ...termsOf(parent, now) });
      if (row.calls === 1 && !row.refusal) {
        const drawn = kind === "refund" ? afterRefund(parent, row.amount, now) : { ended: true };
        await books.updateTable("providerOperations").set(drawn).where("key", "=", parentKey).execute();
      }
      return row;
    });
    return replyTo(request, booked, now);
  }

  return {
    async hold({ key, instrumentId, amount }) {
      assertSendable(amount);
      const request = JSON.stringify(["hold", instrumentId, amount]);
      const now = clock.now();
      const booked = await bookHold(books, { key, request, instrumentId, amount, now });
      if (!booked) throw new Error(`There is no payment method ${instrumentId}.`);
      return replyTo(request, booked, now);
    },

    async capture({ key, holdKey, amount }) {
      assertSendable(amount);
      return drawOn({ kind: "capture", key, parentKey: holdKey, amount }, (hold, now) =>
        captureTerms(hold, amount, now),
      );
    },

    release: ({ key, holdKey }) =>
      drawOn({ kind: "release", key, parentKey: holdKey }, ({ amount, refusal, ended }) => ({
        amount,
        refusal: refusal ?? (ended ? "The hold has already ended." : null),
      })),

    async refund({ key, captureKey, amount, toInstrumentId: to }) {
      assertSendable(amount);
      const redirect = to
        ? await books.selectFrom("providerInstruments").selectAll().where("id", "=", to).executeTakeFirstOrThrow()
        : undefined;
      return drawOn({ kind: "refund", key, parentKey: captureKey, amount, to }, (capture, now) =>
        refundTerms(capture, amount, now, redirect),
      );
    },

    async payout({ key, ownerId, instrumentId, amount }) {
      assertSendable(amount);
      const request = JSON.stringify(["payout", instrumentId, amount]);
      const now = clock.now();
      const settlesAt = after(now, PAYOUT_TAKES_MS);
      const booked = await books.transaction().execute(async (books) => {
        const { token } = await books
          .selectFrom("providerInstruments")
          .select("token")
          .where((where) => where.and({ id: instrumentId, customerId: ownerId, isForPayouts: true }))
          .executeTakeFirstOrThrow(() => new Error(`There is no payout account ${instrumentId}.`));
        const transfer = { key, request, kind: "payout", customerId: ownerId, instrumentId, token, amount } as const;
        if (token === "bank_balance_short" && !(await hasBeenTried(books, ownerId, instrumentId))) {
          return book(books, { ...transfer, refusal: "The marketplace's balance is too low.", cause: "balance_short" });
        }
        const returnsAt =
          token === "bank_closed" ? settlesAt : token === "bank_returned" ? after(settlesAt, RETURN_WINDOW_MS) : null;
        return book(books, { ...transfer, settlesAt, returnsAt });
      });
      return replyTo(request, booked, now);
    },
  };
}
