import { rulesRoutes } from "@peer-rental/core/calendar";

import { useApiQuery } from "@/hooks/use-api-query";

export const useRules = (id: string) => useApiQuery(rulesRoutes.read, { params: { id } });
