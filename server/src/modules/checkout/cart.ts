import { conflict, invalid, invalidFields } from "@peer-rental/core/api";
import type { Order } from "@peer-rental/core/checkout";
import { sumOf } from "@peer-rental/core/pricing";

import type { Context } from "../../kernel/context.ts";
import { assertAmountShown, readDepositCard } from "../bookings/index.ts";
import { listingsOf } from "../listings/index.ts";
import { type PaymentMethodRow, assertMayPay, defaultCard } from "../payments/index.ts";
import { type ItemRow, groupByOwner, orderTermsOf, priceItems } from "../projects/index.ts";

async function depositCardId(ctx: Context, renterId: string, method: PaymentMethodRow, chosenId: string | undefined) {
  if (chosenId) return (await readDepositCard(ctx, renterId, chosenId, "depositMethodId")).id;
  const card = method.kind === "card" ? method : await defaultCard(ctx, renterId);
  if (!card) throw invalid("depositMethodId", "A deposit can't be held on a bank account. Add a card for it as well.");
  return card.id;
}

function assertTermsAccepted(version: string | null, accepted: Order["acceptedTerms"]): void {
  if (version === null || accepted === version) return;
  if (accepted) throw conflict("The owner's rental terms have changed. Please read and accept them again.");
  throw invalid("acceptedTerms", "Read and accept the owner's rental terms first.", "terms_not_accepted");
}

/** Prices a locked project's items, and refuses them unless they can be booked for exactly what the renter was shown. */
export async function checkCart(ctx: Context, renterId: string, order: Order, items: ItemRow[]) {
  if (items.length === 0)
    throw invalid("projectId", "This project has nothing left to book. Look in Bookings.", "cart_empty");

  const [listings, method] = await Promise.all([
    listingsOf(ctx, items),
    assertMayPay(ctx, renterId, order.paymentMethodId),
  ]);
  const lines = await priceItems(ctx, renterId, items, listings);
  const problems = lines.flatMap(({ problem }, index) => (problem ? [{ path: `items.${index}`, ...problem }] : []));
  if (problems.length > 0) throw invalidFields(problems, problems[0]?.code);

  const bills = groupByOwner(lines);
  assertAmountShown("The total", sumOf(bills, "total"), order.expectedTotal);
  assertAmountShown("The deposit", sumOf(bills, "deposit"), order.expectedDeposit);

  const { chargedNow, termsVersion } = orderTermsOf(bills);
  assertAmountShown("What is charged now", chargedNow, order.expectedChargedNow);
  assertTermsAccepted(termsVersion, order.acceptedTerms);

  const needsCard = sumOf(bills, "deposit") > 0;
  return {
    bills,
    method,
    depositMethodId: needsCard ? await depositCardId(ctx, renterId, method, order.depositMethodId) : null,
  };
}
