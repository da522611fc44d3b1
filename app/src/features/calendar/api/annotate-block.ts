import { blockRoutes } from "@peer-rental/core/calendar";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useAnnotateBlock = () => useApiMutation(blockRoutes.annotate, { quiet: true });
