import type { RentalTimes } from "@peer-rental/core/calendar";
import type { Cents } from "@peer-rental/core/money";
import type { Span } from "@peer-rental/core/time";

/** Its block, which has the same id, holds its unit. */
export interface OutsideRentalRow extends Span, RentalTimes {
  id: string;
  listingId: string;
  ownerId: string;
  name: string;
  phone: string;
  note: string;
  paid: Cents | null;
  handedOverAt: Date | null;
  returnedAt: Date | null;
}

declare module "../../db/schema.ts" {
  interface Tables {
    outsideRentals: OutsideRentalRow;
  }
}
