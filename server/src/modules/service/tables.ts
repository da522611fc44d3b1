import type { Span } from "@peer-rental/core/time";

export interface ServiceRow extends Span {
  id: string;
  listingId: string;
  /** Null if the work takes every unit. */
  unitId: string | null;
  ownerId: string;
  title: string;
  notes: string;
  doneAt: Date | null;
}

declare module "../../db/schema.ts" {
  interface Tables {
    serviceRecords: ServiceRow;
  }
}
