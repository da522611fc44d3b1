import { useEffect } from "react";

import type { TabName } from "@peer-rental/core/links";
import { noticeRoutes } from "@peer-rental/core/notices";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useIsWatched } from "@/hooks/use-is-watched";

import { useBadges } from "./get-badges";

/** Takes a tab's notices off its badge while someone is looking at that tab. */
export function useSeeTab(tab: TabName): void {
  const { mutate } = useApiMutation(noticeRoutes.seeTab, { quiet: true });
  const badges = useBadges().data;
  const isWatched = useIsWatched();
  useEffect(() => {
    if (isWatched && badges?.unseenTabs.includes(tab)) mutate({ body: { tab } });
  }, [isWatched, badges, tab, mutate]);
}
