import { rulesRoutes } from "@peer-rental/core/calendar";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useChangeRules = () => useApiMutation(rulesRoutes.changeMany, { quiet: true });
