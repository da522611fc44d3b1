import type { Generated, Selectable } from "kysely";

import type { BlockReason, RentalRules } from "@peer-rental/core/calendar";
import type { WallTime } from "@peer-rental/core/time";

export interface BlockRow {
  /** For a booking, the id of its line. */
  id: string;
  listingId: string;
  reason: BlockReason;
  /** The booking, service record or imported calendar behind it. The pieces of a weekly block share one too. */
  originId: string;
  /** Of a weekly block, these are its first occurrence. */
  starts: WallTime;
  ends: WallTime;
  /**
   * When it stops mattering: its end, the end of its last repeat, or a late return. Null while that is unknown, as for
   * an endless repeat or an item that is out. One index on `starts` to `reach` thus finds every kind of block.
   */
  reach: WallTime | null;
  weekly: boolean;
  note: string;
  renterId: string | null;
  pickup: WallTime | null;
  due: WallTime | null;
  stage: "reserved" | "out" | "returned" | null;
}

interface CalendarSourcesTable {
  id: string;
  listingId: string;
  name: string;
  /** Null for the listing's one upload. */
  url: string | null;
  /** Of the blocks last stored, so that a read that finds no change writes none. */
  fingerprint: string | null;
  blockCount: Generated<number>;
  lastReadAt: Date | null;
  nextReadAt: Date | null;
  warning: string | null;
  awaitsConfirmation: Generated<boolean>;
  /** Those that the owner has been told of. */
  clashingBookings: Generated<string[]>;
}
export type SourceRow = Selectable<CalendarSourcesTable>;

declare module "../../db/schema.ts" {
  interface Tables {
    /** A listing without a row has the default rules. */
    rentalRules: RentalRules & { listingId: string };
    blocks: BlockRow;
    /** Each owner's last edit, kept for undo. */
    calendarEdits: { ownerId: string; id: string; added: BlockRow[]; removed: BlockRow[] };
    calendarSources: CalendarSourcesTable;
    /** The subject is a listing, or its owner for the whole fleet. */
    feedAddresses: { subjectId: string; ownerId: string; secret: string };
  }
}
