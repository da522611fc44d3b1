import { conflict, invalid, notFound } from "@peer-rental/core/api";
import { type Cents, formatCents } from "@peer-rental/core/money";
import type { Debt } from "@peer-rental/core/payments";

import { type Context, inTransaction } from "../../kernel/context.ts";
import { lockMoney } from "../ledger/index.ts";
import { lockDebt, standingPayment, toDebt } from "./debts.ts";
import { recordCharge } from "./holds.ts";
import { assertMayTry } from "./methods.ts";
import { assertSucceeded } from "./operations.ts";
import { performOperations } from "./perform.ts";

interface DebtPayment {
  userId: string;
  debtId: string;
  paymentMethodId: string;
  expectedTotal: Cents;
}

/** A debt has one payment at a time, so a second tap, under any key and with any card, carries on with the first. */
export async function payDebt(ctx: Context, request: DebtPayment): Promise<Debt> {
  const { userId, debtId, paymentMethodId, expectedTotal } = request;
  const { debt, payment } = await inTransaction(ctx, async (ctx) => {
    await lockMoney(ctx, [debtId]);
    const debt = await lockDebt(ctx, debtId);
    if (debt.userId !== userId) throw notFound("debt");
    const standing = await standingPayment(ctx, debt);
    if (standing) return { debt, payment: standing };

    if (debt.outstanding === 0) throw conflict("There is nothing left to pay.");
    if (debt.outstanding !== expectedTotal) {
      throw conflict(`The amount owed is now ${formatCents(debt.outstanding)}.`, "amount_changed");
    }
    const method = await assertMayTry(ctx, userId, paymentMethodId);
    if (method.kind !== "card") throw invalid("paymentMethodId", "Pay this by card, so that it clears at once.");
    const payment = await recordCharge(ctx, method, {
      key: `debt/${debtId}/after/${debt.paymentId}`,
      subject: { type: "debt", id: debtId },
      purpose: "debt",
      amount: debt.outstanding,
      title: debt.title,
    });
    await ctx.db.updateTable("debts").set({ paymentId: payment.id }).where("id", "=", debtId).execute();
    return { debt, payment };
  });
  for (const charge of await performOperations(ctx, [payment])) assertSucceeded(charge);
  return toDebt({ ...debt, outstanding: 0 });
}
