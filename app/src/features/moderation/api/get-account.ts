import { moderationRoutes } from "@peer-rental/core/moderation";

import { useApiQuery } from "@/hooks/use-api-query";

export const useAccountRecord = (id: string) => useApiQuery(moderationRoutes.account, { params: { id } });
