import { noticeRoutes } from "@peer-rental/core/notices";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useReadAllNotices = () => useApiMutation(noticeRoutes.readAll);
