import { quoteRoutes } from "@peer-rental/core/quotes";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";

export const useQuotes = () => useApiPages(quoteRoutes.list, {});

export const useQuote = (id: string) => useApiQuery(quoteRoutes.get, { params: { id } });

export const useRequestQuote = () => useApiMutation(quoteRoutes.request, { quiet: true });

export const useSendQuote = () => useApiMutation(quoteRoutes.send, { quiet: true });

export const useAcceptQuote = () => useApiMutation(quoteRoutes.accept, { refreshes: ["projects"] });

export const useDeclineQuote = () => useApiMutation(quoteRoutes.decline);
