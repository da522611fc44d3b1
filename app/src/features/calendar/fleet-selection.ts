import type { LocalDate } from "@peer-rental/core/time";

import { type Selection, oneDay, selectBetween, selectByTap } from "@/components/dates/selection";

/** Some days on some listings. */
export interface FleetSelection extends Selection {
  listingIds: string[];
}

/** A day in one listing's row, or in the heading, which stands for every row. */
export interface FleetCell {
  date: LocalDate;
  listingId?: string;
}

/** The rows from the first to the last of those named. */
function rowsAcross(all: string[], named: (string | undefined)[]): string[] {
  if (named.includes(undefined)) return all;
  const wanted = new Set(named);
  const isWanted = (id: string) => wanted.has(id);
  return all.slice(all.findIndex(isWanted), all.findLastIndex(isWanted) + 1);
}

export function tapFleetCell(
  all: string[],
  current: FleetSelection | null,
  { date, listingId }: FleetCell,
): FleetSelection {
  const chosen = current?.isOpen ? current.listingIds : [];
  const isChosen = listingId !== undefined && chosen.includes(listingId);
  return {
    ...selectByTap(current, oneDay(date)),
    listingIds: isChosen ? chosen : rowsAcross(all, [...chosen, listingId]),
  };
}

export const dragFleetCells = (all: string[], from: FleetCell, to: FleetCell): FleetSelection => ({
  ...selectBetween(oneDay(from.date), oneDay(to.date)),
  listingIds: rowsAcross(all, [from.listingId, to.listingId]),
});
