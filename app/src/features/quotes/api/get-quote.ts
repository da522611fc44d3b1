import { quoteRoutes } from "@peer-rental/core/quotes";

import { useApiQuery } from "@/hooks/use-api-query";

export const useQuote = (id: string) => useApiQuery(quoteRoutes.get, { params: { id } });
