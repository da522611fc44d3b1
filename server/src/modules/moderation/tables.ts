import type { Generated } from "kysely";

import type { Flag, FlagKind } from "@peer-rental/core/moderation";

/** The records that a flag or an admin's action concerns. */
export interface Subjects {
  userId?: string | null;
  bookingId?: string | null;
  saleId?: string | null;
  listingId?: string | null;
  /** The two sides of that booking or sale. The payer is its renter or its buyer. */
  payerId?: string | null;
  ownerId?: string | null;
}

interface FlagsTable extends Required<Subjects> {
  id: string;
  kind: FlagKind;
  reason: string;
  /** No two open flags share one. */
  fingerprint: string;
  reporterId: string | null;
  photos: Generated<string[]>;
  reviewId: string | null;
  status: Generated<Flag["status"]>;
  resolution: string | null;
  createdAt: Date;
}

interface AdminActionsTable extends Required<Subjects> {
  id: string;
  adminId: string;
  action: string;
  reason: string;
  createdAt: Date;
}

declare module "../../db/schema.ts" {
  interface Tables {
    flags: FlagsTable;
    adminActions: AdminActionsTable;
  }
}
