import type { Generated, Selectable } from "kysely";

interface UsersTable {
  id: string;
  /** A lower-case email address or an E.164 phone number. */
  contact: string | null;
  displayName: Generated<string>;
  avatarUrl: string | null;
  zip: string | null;
  city: string | null;
  lat: number | null;
  lng: number | null;
  isOwner: Generated<boolean>;
  isAdmin: Generated<boolean>;
  idVerified: Generated<boolean>;
  payoutAccountId: string | null;
  paymentCustomerId: string | null;
  rating: Generated<number>;
  reviewCount: Generated<number>;
  suspendedAt: Date | null;
  deletedAt: Date | null;
  createdAt: Date;
}
export type UserRow = Selectable<UsersTable>;

declare module "../../db/schema.ts" {
  interface Tables {
    users: UsersTable;
    sessions: { id: string; userId: string; tokenHash: string; expiresAt: Date | null; createdAt: Date };
  }
}
