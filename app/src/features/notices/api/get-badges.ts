import { noticeRoutes } from "@peer-rental/core/notices";

import { useApiQuery } from "@/hooks/use-api-query";

/** The socket says when these change, so mounting another header doesn't ask again. */
export const useBadges = () => useApiQuery(noticeRoutes.badges, {}, { staleTime: 60_000 });
