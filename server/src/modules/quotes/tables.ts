import type { Generated, Selectable } from "kysely";

import type { OfferedLine, QuoteStatus } from "@peer-rental/core/quotes";

interface QuotesTable {
  id: string;
  renterId: string;
  ownerId: string;
  request: string;
  start: string | null;
  end: string | null;
  status: QuoteStatus;
  lines: Generated<OfferedLine[]>;
  note: Generated<string>;
  projectId: string | null;
  expiresAt: Date;
  createdAt: Date;
}
export type QuoteRow = Selectable<QuotesTable>;

declare module "../../db/schema.ts" {
  interface Tables {
    quotes: QuotesTable;
  }
}
