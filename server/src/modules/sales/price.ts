import { conflict } from "@peer-rental/core/api";
import { percentHalfUp } from "@peer-rental/core/pricing";

import type { Context } from "../../kernel/context.ts";
import type { ListingRow } from "../listings/index.ts";
import { withTaxRates } from "../tax/index.ts";

export async function priceSale(ctx: Context, listing: ListingRow) {
  const [taxed] = await withTaxRates(ctx, [listing]);
  if (!taxed?.active || !taxed.forSale || taxed.salePrice === null)
    throw conflict("This item isn't for sale just now.");
  const { salePrice: price, taxPlace, taxPercent } = taxed;
  return { price, tax: percentHalfUp(price, taxPercent), taxPlace, taxPercent };
}
