import { noticeRoutes } from "@peer-rental/core/notices";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useReadNotice = () => useApiMutation(noticeRoutes.read, { quiet: true });
