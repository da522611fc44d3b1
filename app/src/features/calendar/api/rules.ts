import { rulesRoutes } from "@peer-rental/core/calendar";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiQuery } from "@/hooks/use-api-query";

export const useRules = (id: string) => useApiQuery(rulesRoutes.read, { params: { id } });

export const useChangeRules = () => useApiMutation(rulesRoutes.changeMany, { quiet: true });
