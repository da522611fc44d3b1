import { type Flag, moderationRoutes } from "@peer-rental/core/moderation";

import { useApiPages } from "@/hooks/use-api-query";

export const useFlags = (status: Flag["status"], userId?: string) =>
  useApiPages(moderationRoutes.flags, { query: { status, userId } });
