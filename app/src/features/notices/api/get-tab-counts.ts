import type { TabCounts } from "@peer-rental/core/notices";

import { useBadges } from "./get-badges";

export const useTabCounts = (): TabCounts => useBadges().data?.tabs ?? {};
