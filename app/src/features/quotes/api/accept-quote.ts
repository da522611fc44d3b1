import { quoteRoutes } from "@peer-rental/core/quotes";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useAcceptQuote = () => useApiMutation(quoteRoutes.accept, { refreshes: ["projects"] });
