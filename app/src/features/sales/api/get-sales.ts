import { saleRoutes } from "@peer-rental/core/sales";

import { useApiPages } from "@/hooks/use-api-query";

export const useSales = () => useApiPages(saleRoutes.list, {});
