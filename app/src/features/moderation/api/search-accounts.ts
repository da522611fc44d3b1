import { moderationRoutes } from "@peer-rental/core/moderation";

import { useApiPages } from "@/hooks/use-api-query";

export const useAccountSearch = (q: string) =>
  useApiPages(moderationRoutes.accounts, { query: { q } }, { keepPrevious: true });
