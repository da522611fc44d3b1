import { storefrontRoutes } from "@peer-rental/core/storefronts";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useSaveStorefront = () => useApiMutation(storefrontRoutes.save, { quiet: true });
