import { moderationRoutes, type Flag } from "@peer-rental/core/moderation";
import { useApiQuery, useApiPages } from "@/hooks/use-api-query";
import { useApiMutation } from "@/hooks/use-api-mutation";


export const useQueueCounts = () => useApiQuery(moderationRoutes.queues, {});



export const useFlags = (status: Flag["status"], userId?: string) =>
  useApiPages(moderationRoutes.flags, { query: { status, userId } });



export const useFlag = (id: string) => useApiQuery(moderationRoutes.flag, { params: { id } });



export const useCloseFlag = () => useApiMutation(moderationRoutes.closeFlag, { quiet: true });



export const useSendReport = () => useApiMutation(moderationRoutes.report, { quiet: true });



export const useAuditLog = (userId?: string) => useApiPages(moderationRoutes.auditLog, { query: { userId } });
