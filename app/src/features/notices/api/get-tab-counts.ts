import type { TabName } from "@peer-rental/core/links";

export const useTabCounts = (): Partial<Record<TabName, number>> => ({});
