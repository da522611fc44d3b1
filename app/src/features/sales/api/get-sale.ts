import { saleRoutes } from "@peer-rental/core/sales";

import { useApiQuery } from "@/hooks/use-api-query";

export const useSale = (id: string) => useApiQuery(saleRoutes.read, { params: { id } });
