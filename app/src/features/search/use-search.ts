import { MAX_SEARCH_LENGTH } from "@peer-rental/core/search";

import { useSettledSearch } from "@/hooks/use-search-text";
import { useServerStatus } from "@/hooks/use-server-status";
import { deviceDateOf } from "@/utils/instants";

import { type KeptSearch, useKeptSearch } from "./kept-search";

/** The kept search as it applies today. Dates that began before today would match nothing, so they are set aside. */
export function useSearch() {
  const kept = useKeptSearch();
  const q = useSettledSearch(kept.text, MAX_SEARCH_LENGTH);
  const status = useServerStatus();
  const today = status.data && deviceDateOf(status.data.now);

  const { start, end, ...undated } = kept.refinements;
  const passed = start && end && today && start < today ? { start, end } : undefined;
  const refinements: KeptSearch["refinements"] = passed ? undated : kept.refinements;

  return {
    ...kept,
    q,
    refinements,
    /** The dates that were set aside. The next change forgets them. */
    passed,
    startsToday: start !== undefined && start === today,
    /** The server has yet to say what day it is. */
    isCheckingDates: start !== undefined && !status.isFetched,
    change: (change: Partial<KeptSearch>) => void useKeptSearch.setState({ refinements, ...change }),
  };
}
