import type { Generated, Selectable } from "kysely";

import type { IdentityCheck, IdentityDocuments } from "@peer-rental/core/accounts";

interface UsersTable {
  id: string;
  /** A lower-case email address or an E.164 phone number. */
  contact: string | null;
  /** Of the other kind. No contact is on two accounts, in either column. */
  secondContact: string | null;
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

interface SignInCodesTable {
  id: string;
  contact: string;
  /** The network address that asked for it. */
  address: string;
  codeHash: string;
  /** Only a code that was sent replaces the one before it, and one that failed is not counted against its contact. */
  delivery: "sending" | "sent" | "failed";
  triesLeft: number;
  isUsed: Generated<boolean>;
  createdAt: Date;
}

interface IdentityChecksTable {
  id: string;
  userId: string;
  legalName: string;
  photos: string[];
  status: Generated<IdentityCheck["status"]>;
  reason: string | null;
  purpose: IdentityDocuments["purpose"];
  createdAt: Date;
}
export type IdentityCheckRow = Selectable<IdentityChecksTable>;

declare module "../../db/schema.ts" {
  interface Tables {
    users: UsersTable;
    signInCodes: SignInCodesTable;
    identityChecks: IdentityChecksTable;
    consents: { userId: string; version: string; acceptedAt: Date };
    blockedPeople: { userId: string; blockedId: string };
    sessions: { id: string; userId: string; tokenHash: string; expiresAt: Date | null; createdAt: Date };
  }
}
