import { unitRoutes } from "@peer-rental/core/calendar";
import { trackingRoutes } from "@peer-rental/core/tracking";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiQuery } from "@/hooks/use-api-query";

export const useUnits = (listingId: string) =>
  useApiQuery(unitRoutes.list, { params: { id: listingId } }, { enabled: Boolean(listingId) });

export const useChangeUnit = ({ quiet = false } = {}) =>
  useApiMutation(unitRoutes.change, { quiet, refreshes: ["bookings", "service", "tracking"] });

export const useUnitTrackers = (listingId: string) =>
  useApiQuery(trackingRoutes.ofUnits, { params: { id: listingId } });

export const useAttachTracker = () => useApiMutation(trackingRoutes.attach, { quiet: true, refreshes: ["listings"] });

export const useRemoveUnit = () =>
  useApiMutation(unitRoutes.remove, { refreshes: ["listings", "bookings", "service"] });

export const useFreeUnits = (rentalId: string) => useApiQuery(unitRoutes.choices, { params: { id: rentalId } });

export const useMoveRental = () => useApiMutation(unitRoutes.move, { quiet: true, refreshes: ["bookings"] });
