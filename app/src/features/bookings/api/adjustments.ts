import { type ChangeWish, changeRoutes, discountRoutes } from "@peer-rental/core/bookings";

import { useApiQuery } from "@/hooks/use-api-query";

/** Asks nothing until there is an amount. */
export const useDiscountPrice = (id: string, amount: number | undefined) =>
  useApiQuery(discountRoutes.price, { params: { id }, query: { amount: amount ?? 0 } }, { enabled: Boolean(amount) });

/** Asks nothing until there is a wish. */
export const useChangePreview = (id: string, wish: ChangeWish | undefined) =>
  useApiQuery(changeRoutes.preview, { params: { id }, body: wish ?? {} }, { enabled: wish !== undefined });
