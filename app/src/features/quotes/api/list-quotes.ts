import { quoteRoutes } from "@peer-rental/core/quotes";

import { useApiPages } from "@/hooks/use-api-query";

export const useQuotes = () => useApiPages(quoteRoutes.list, {});
