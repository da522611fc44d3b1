import { Linking } from "react-native";

import { CHANNELS } from "@peer-rental/core/accounts";
import { type PageName, pageRoute } from "@peer-rental/core/pages";
import { DEFAULT_MARKETPLACE_NAME, systemRoutes } from "@peer-rental/core/system";

import { useApiQuery } from "@/hooks/use-api-query";
import { keepOnDevice } from "@/lib/kept-queries";
import { absoluteUrl } from "@/lib/server-address";

keepOnDevice(systemRoutes.marketplace);

const UNTIL_KNOWN = {
  name: DEFAULT_MARKETPLACE_NAME,
  supportContact: null,
  signInBy: [...CHANNELS],
  isTestMode: false,
  hasEntryPage: false,
};

/** The operator's settings. The defaults stand in while they load. */
export const useMarketplace = () =>
  useApiQuery(systemRoutes.marketplace, {}, { staleTime: 10 * 60_000 }).data ?? UNTIL_KNOWN;

export const openPage = (name: PageName): void => void Linking.openURL(absoluteUrl(pageRoute(name).path));
