import { moderationRoutes } from "@peer-rental/core/moderation";

import { useApiPages } from "@/hooks/use-api-query";

export const useAuditLog = (userId?: string) => useApiPages(moderationRoutes.auditLog, { query: { userId } });
