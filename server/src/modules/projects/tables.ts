import type { Cents } from "@peer-rental/core/money";

export interface ProjectRow {
  id: string;
  renterId: string;
  name: string;
  createdAt: Date;
}

export interface ItemRow {
  id: string;
  projectId: string;
  listingId: string;
  start: string;
  end: string;
  /** The times of day that the renter chose for a rental by the day. */
  pickupTime: string | null;
  returnTime: string | null;
  deliveryLabel: string | null;
  deliveryZip: string | null;
  deliveryAddress: string | null;
  /** These three are set together, on every item of a quote, and cleared together. */
  quotedPrice: Cents | null;
  quoteId: string | null;
  quotedUntil: Date | null;
}

declare module "../../db/schema.ts" {
  interface Tables {
    projects: ProjectRow;
    projectItems: ItemRow;
  }
}
