import type { Span } from "@peer-rental/core/time";

export interface ServiceRow extends Span {
  id: string;
  listingId: string;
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
