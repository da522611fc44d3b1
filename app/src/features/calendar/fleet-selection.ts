import type { LocalDate } from "@peer-rental/core/time";

import { type Selection, oneDay, selectBetween, selectByTap } from "@/components/dates/selection";

/** Some days on some lines. */
export interface FleetSelection extends Selection {
  keys: string[];
}

/** A day in one line, or in the heading, which stands for every row. */
export interface FleetCell {
  date: LocalDate;
  lineKey?: string;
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
  { date, lineKey }: FleetCell,
): FleetSelection {
  const chosen = current?.isOpen ? current.keys : [];
  const isChosen = lineKey !== undefined && chosen.includes(lineKey);
  return {
    ...selectByTap(current, oneDay(date)),
    keys: isChosen ? chosen : rowsAcross(all, [...chosen, lineKey]),
  };
}

export const dragFleetCells = (all: string[], from: FleetCell, to: FleetCell): FleetSelection => ({
  ...selectBetween(oneDay(from.date), oneDay(to.date)),
  keys: rowsAcross(all, [from.lineKey, to.lineKey]),
});
