import { saleRoutes } from "@peer-rental/core/sales";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useBuyItem = () =>
  useApiMutation(saleRoutes.buy, { quiet: true, refreshes: ["listings", "search", "payments"] });
