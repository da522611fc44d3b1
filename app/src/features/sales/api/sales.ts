import { type SaleAction, saleRoutes } from "@peer-rental/core/sales";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";

export const useSales = () => useApiPages(saleRoutes.list, {});

export const useSale = (id: string) => useApiQuery(saleRoutes.read, { params: { id } });

export const useSalePrice = (id: string, enabled: boolean) =>
  useApiQuery(saleRoutes.price, { params: { id } }, { enabled });

export const useBuyItem = () =>
  useApiMutation(saleRoutes.buy, { quiet: true, refreshes: ["listings", "search", "payments"] });

export const useSaleAction = <Action extends SaleAction>(action: Action, { quiet = false } = {}) =>
  useApiMutation(saleRoutes[action], { quiet, refreshes: ["listings", "search", "payments", "payouts", "moderation"] });
