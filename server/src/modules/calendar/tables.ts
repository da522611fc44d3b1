import type { Generated, Selectable } from "kysely";

import type { BlockReason, RentalRules } from "@peer-rental/core/calendar";
import type { WallTime } from "@peer-rental/core/time";

export interface BlockRow {
  /** For a booking, the id of its line. */
  id: string;
  listingId: string;
  /** Null if it takes every unit. A rental always has one. */
  unitId: string | null;
  reason: BlockReason;
  /** The booking, service record or imported calendar behind it. The pieces of a weekly block share one too. */
  originId: string;
  /** Of a weekly block, these are its first occurrence. */
  starts: WallTime;
  ends: WallTime;
  /**
   * When it stops mattering: its end, the end of its last repeat, or a late return. Null while that is unknown, as for
   * an endless repeat, an item that is out or service that isn't done. One index on `starts` to `reach` thus finds every kind of block.
   */
  reach: WallTime | null;
  weekly: boolean;
  note: string;
  renterId: string | null;
  pickup: WallTime | null;
  due: WallTime | null;
  stage: "reserved" | "out" | "returned" | null;
}

interface UnitsTable {
  /** A listing's first unit has the listing's id. */
  id: string;
  listingId: string;
  /** Its place among the listing's units. A number is never used twice. */
  number: number;
  name: string;
  /** A removed unit stays for the sake of its past rentals and service. */
  removed: Generated<boolean>;
}

interface CalendarSourcesTable {
  id: string;
  listingId: string;
  /** Null if its events take every unit. */
  unitId: string | null;
  name: string;
  /** Null for the listing's one upload. */
  url: string | null;
  /** Of the blocks last stored, so that a read that finds no change writes none. */
  fingerprint: string | null;
  blockCount: Generated<number>;
  lastReadAt: Date | null;
  nextReadAt: Date | null;
  warning: string | null;
  /** Names the events that the last good read skipped. */
  skipped: string | null;
  /** Of an upload that has repeats: its lines about time, from which later occurrences are found. */
  timetable: string | null;
  awaitsConfirmation: Generated<boolean>;
  /** Those that the owner has been told of. */
  clashingBookings: Generated<string[]>;
}
export type SourceRow = Selectable<CalendarSourcesTable>;

declare module "../../db/schema.ts" {
  interface Tables {
    /** A listing without a row has the default rules. */
    rentalRules: RentalRules & { listingId: string };
    units: UnitsTable;
    blocks: BlockRow;
    /** Each owner's last edit, kept for undo. */
    calendarEdits: { ownerId: string; id: string; added: BlockRow[]; removed: BlockRow[] };
    calendarSources: CalendarSourcesTable;
    /** The subject is a listing, or its owner for the whole fleet. */
    feedAddresses: { subjectId: string; ownerId: string; secret: string };
  }
}
