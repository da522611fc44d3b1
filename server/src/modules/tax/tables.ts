import type { Cents } from "@peer-rental/core/money";
import type { TaxRate } from "@peer-rental/core/tax";

/** The rate that applies to a listing, and that a booking's line or a sale then keeps. */
export interface TaxTerms {
  /** The state or ZIP code whose rate it is. Null where there is none. */
  taxPlace: string | null;
  taxPercent: number;
}

export interface PlaceTax extends TaxRate {
  taxable: Cents;
  tax: Cents;
}

declare module "../../db/schema.ts" {
  interface Tables {
    taxRates: TaxRate;
    /** Each change to the ledger's tax account, split by place. */
    taxMovements: PlaceTax & { subjectId: string; bySupport: boolean; createdAt: Date };
  }
}
