import { noticeRoutes } from "@peer-rental/core/notices";

import { useApiPages } from "@/hooks/use-api-query";

export const useNotices = () => useApiPages(noticeRoutes.list, {});
