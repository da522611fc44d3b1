import type { FleetRow, UnitLabel } from "@peer-rental/core/calendar";

import type { Target } from "./drafts";
import { type Entry, entriesOf, entriesOfListing, entriesOfUnit } from "./entries";

/** In the fleet view, an entry also names its listing. */
export type ShownEntry = Entry & { listingTitle?: string };

/** A row of the fleet's table: a listing, or under one that has several, a unit. */
export interface FleetLine {
  key: string;
  listing: FleetRow;
  unit?: UnitLabel;
  /** All that bears on it, and the part of that which is drawn as bars. */
  entries: ShownEntry[];
  drawn: Entry[];
}

export function linesOf(listing: FleetRow): FleetLine[] {
  const { listingId, title, units } = listing;
  const entries = entriesOf(listing).map((entry) => ({ ...entry, listingTitle: title }));
  const unitLines = (units.length > 1 ? units : []).map((unit) => {
    const own = entriesOfUnit(entries, unit.id);
    return { key: `${listingId} ${unit.id}`, listing, unit, entries: own, drawn: own };
  });
  return [{ key: listingId, listing, entries, drawn: entriesOfListing(entries) }, ...unitLines];
}

/** The lines with these keys. A listing's own line stands for its units too. */
export function linesIn(lines: FleetLine[], keys: string[]): FleetLine[] {
  const wanted = new Set(keys);
  return lines.filter(({ key, listing }) => wanted.has(key) || wanted.has(listing.listingId));
}

/** The keys once a line's checkbox has been tapped. Taking a unit out takes out its listing's own line too. */
export function toggleLine(lines: FleetLine[], keys: string[], line: FleetLine): string[] {
  const checked = linesIn(lines, keys);
  if (!checked.includes(line)) return [...keys, line.key];
  const goesToo = (other: FleetLine) => other.listing === line.listing && (other === line || !line.unit || !other.unit);
  return checked.filter((other) => !goesToo(other)).map(({ key }) => key);
}

export function targetOf(checked: FleetLine[]): Required<Target> {
  const whole = new Set(checked.filter(({ unit }) => !unit).map(({ listing }) => listing));
  return {
    listingIds: [...new Set(checked.map(({ listing }) => listing.listingId))],
    unitIds: checked.flatMap(({ listing, unit }) => (unit && !whole.has(listing) ? unit.id : [])),
  };
}
