import { storefrontRoutes } from "@peer-rental/core/storefronts";
import { useApiQuery } from "@/hooks/use-api-query";
import { useApiMutation } from "@/hooks/use-api-mutation";


export const useOwnStorefront = () => useApiQuery(storefrontRoutes.own, {});



export const useSaveStorefront = () => useApiMutation(storefrontRoutes.save, { quiet: true });
