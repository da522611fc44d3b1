import { moderationRoutes } from "@peer-rental/core/moderation";

import { useApiQuery } from "@/hooks/use-api-query";

export const useFlag = (id: string) => useApiQuery(moderationRoutes.flag, { params: { id } });
