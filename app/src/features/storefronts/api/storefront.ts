import { storefrontRoutes } from "@peer-rental/core/storefronts";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiQuery } from "@/hooks/use-api-query";

export const useOwnStorefront = () => useApiQuery(storefrontRoutes.own, {});

export const useSaveStorefront = () => useApiMutation(storefrontRoutes.save, { quiet: true });

export const useShop = (slug: string) => useApiQuery(storefrontRoutes.find, { params: { slug } });
