import type { Booking, Change, Extension } from "@peer-rental/core/bookings";

import { effectOf } from "./change-effects.ts";
import { type ChangeRow, openChange } from "./change-records.ts";
import type { BookingRecord } from "./records.ts";
import type { ExtensionRow } from "./tables.ts";

export const toChange = (row: ChangeRow): Change => ({ ...row, expiresAt: row.expiresAt.toISOString() });

export function showOpenChange(booking: BookingRecord, now: Date): Booking["change"] {
  const change = openChange(booking);
  return change ? { ...effectOf(booking, change, now), ...toChange(change) } : null;
}

const lastOf = (ends: string[]) => ends.reduce((last, end) => (end > last ? end : last), "");

export const toExtension = (row: ChangeRow): Extension => ({
  ...toChange(row),
  kind: "asked",
  lineIds: row.moves.map((move) => move.lineId),
  newEnd: lastOf(row.moves.map((move) => move.end)),
  status: row.status === "withdrawn" ? "expired" : row.status,
});

const lateBillToExtension = (row: ExtensionRow): Extension => ({
  ...row,
  lineIds: row.changes.map((change) => change.lineId),
  newEnd: lastOf(row.changes.map((change) => change.newEnd)),
  expiresAt: row.expiresAt.toISOString(),
});

/** The API lists the changes that are extensions together with the bills for late time, oldest first. */
export const showExtensions = ({ changes, extensions }: BookingRecord): Extension[] =>
  [...changes.filter((change) => change.isExtension).map(toExtension), ...extensions.map(lateBillToExtension)].sort(
    (a, b) => (a.id < b.id ? -1 : 1),
  );
