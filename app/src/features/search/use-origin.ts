import { useQuery } from "@tanstack/react-query";

import type { Point } from "@peer-rental/core/places";

import { useMeQuery } from "@/features/accounts/api/account";
import { explainNoPosition } from "@/features/listings/explain-no-position";
import { readDevicePosition } from "@/lib/location";

import { useKeptSearch } from "./kept-search";

export interface Origin extends Point {
  name: string;
}

/**
 * Where distances are measured from: a ZIP code that was chosen, or else the profile's at once, and the device's position
 * if and when that is given. A visitor may have none of them. Only a caller that `asks` brings up the permission prompt.
 */
export function useOrigin({ asks }: { asks: boolean }) {
  const me = useMeQuery().data;
  const prefersHome = useKeptSearch((search) => search.prefersHome);
  const elsewhere = useKeptSearch((search) => search.elsewhere);
  const { data: position, refetch } = useQuery({
    queryKey: ["device-position"],
    queryFn: () => readDevicePosition("rough"),
    // A visitor is asked only when they choose their location.
    enabled: asks && me !== undefined,
    // Asking again at every return to the app would nag someone who has said no.
    staleTime: ({ state }) => (state.data === "denied" ? Infinity : 5 * 60_000),
  });

  async function switchToDevice() {
    useKeptSearch.setState({ prefersHome: false });
    const { data } = await refetch();
    if (typeof data === "string") explainNoPosition(data);
  }

  if (elsewhere) {
    const origin: Origin = { lat: elsewhere.lat, lng: elsewhere.lng, name: elsewhere.city };
    const searchNearMe = () => {
      useKeptSearch.setState({ elsewhere: undefined });
      if (!me) void switchToDevice();
    };
    return { origin, other: { label: "Search near me", onPress: searchNearMe } };
  }
  const isAtDevice = typeof position === "object" && !prefersHome;
  // Profile Setup comes before any tab, so the profile has a place.
  const home = me && { lat: me.lat ?? 0, lng: me.lng ?? 0, name: me.city ?? "home" };
  const origin: Origin | undefined = isAtDevice ? { ...position, name: "you" } : home;
  const other = isAtDevice
    ? me && { label: `Use ZIP ${me.zip}`, onPress: () => void useKeptSearch.setState({ prefersHome: true }) }
    : { label: "Use my location", onPress: () => void switchToDevice() };
  return { origin, other };
}
