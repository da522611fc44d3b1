import { moderationRoutes } from "@peer-rental/core/moderation";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useSendReport = () => useApiMutation(moderationRoutes.report, { quiet: true });
