import { useEffect } from "react";

import type { TabName } from "@peer-rental/core/links";
import { type TabCounts, noticeChoiceRoutes, noticeRoutes } from "@peer-rental/core/notices";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { apiQueryOptions, useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { useIsWatched } from "@/hooks/use-is-watched";
import { queryClient } from "@/lib/query-client";

export const useNotices = () => useApiPages(noticeRoutes.list, {});

export const useReadNotice = () => useApiMutation(noticeRoutes.read, { quiet: true });

export const useReadAllNotices = () => useApiMutation(noticeRoutes.readAll);

/** The socket says when these change, so mounting another header doesn't ask again. */
export const useBadges = () => useApiQuery(noticeRoutes.badges, {}, { staleTime: 60_000 });

export const useTabCounts = (): TabCounts => useBadges().data?.tabs ?? {};

/** Takes a tab's notices off its badge while someone is looking at that tab. */
export function useSeeTab(tab: TabName): void {
  const { mutate } = useApiMutation(noticeRoutes.seeTab, { quiet: true });
  const badges = useBadges().data;
  const isWatched = useIsWatched();
  useEffect(() => {
    if (isWatched && badges?.unseenTabs.includes(tab)) mutate({ body: { tab } });
  }, [isWatched, badges, tab, mutate]);
}

export const useNoticeChoices = () => useApiQuery(noticeChoiceRoutes.read, {});

export const useChangeChoices = () =>
  useApiMutation(noticeChoiceRoutes.change, {
    onSuccess: (choices) => queryClient.setQueryData(apiQueryOptions(noticeChoiceRoutes.read, {}).queryKey, choices),
  });
