import { type Flag, moderationRoutes } from "@peer-rental/core/moderation";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";

export const useQueueCounts = () => useApiQuery(moderationRoutes.queues, {});

export const useFlags = (status: Flag["status"], userId?: string) =>
  useApiPages(moderationRoutes.flags, { query: { status, userId } });

export const useFlag = (id: string) => useApiQuery(moderationRoutes.flag, { params: { id } });

export const useCloseFlag = () => useApiMutation(moderationRoutes.closeFlag, { quiet: true });

export const useSendReport = () => useApiMutation(moderationRoutes.report, { quiet: true });

export const useAuditLog = (userId?: string) => useApiPages(moderationRoutes.auditLog, { query: { userId } });
