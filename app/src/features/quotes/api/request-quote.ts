import { quoteRoutes } from "@peer-rental/core/quotes";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useRequestQuote = () => useApiMutation(quoteRoutes.request, { quiet: true });
