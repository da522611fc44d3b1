import { moderationRoutes } from "@peer-rental/core/moderation";

import { useApiQuery } from "@/hooks/use-api-query";

export const useQueueCounts = () => useApiQuery(moderationRoutes.queues, {});
