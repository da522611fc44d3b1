import { type ItemChoice, projectRoutes } from "@peer-rental/core/projects";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiQuery } from "@/hooks/use-api-query";

/** Asks nothing until there is a choice to price. */
export const useListingPrice = (id: string, choice: ItemChoice | null | undefined) =>
  useApiQuery(
    projectRoutes.price,
    { params: { id }, query: choice ?? { start: "", end: "" } },
    { enabled: Boolean(choice) },
  );

export const useAddItem = () => useApiMutation(projectRoutes.addItem, { quiet: true });

export const useChangeItem = () => useApiMutation(projectRoutes.changeItem, { quiet: true });

export const useRemoveItem = () => useApiMutation(projectRoutes.removeItem);
