import { placeRoutes, zipSchema } from "@peer-rental/core/places";

import { useApiQuery } from "@/hooks/use-api-query";

export function useZipPlace(typed: string) {
  const zip = zipSchema.safeParse(typed).data;
  return useApiQuery(
    placeRoutes.lookUp,
    { params: { zip: zip ?? "" } },
    { enabled: Boolean(zip), staleTime: Infinity },
  );
}
