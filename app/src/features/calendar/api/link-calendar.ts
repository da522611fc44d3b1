import { feedRoutes } from "@peer-rental/core/calendar";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useLinkCalendar = () => useApiMutation(feedRoutes.link, { quiet: true, timeoutMs: 45_000 });
