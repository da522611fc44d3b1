import { feedRoutes } from "@peer-rental/core/calendar";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useRefreshSource = () => useApiMutation(feedRoutes.refresh, { timeoutMs: 45_000 });
