import { useState } from "react";
import { Text } from "react-native-paper";

import { type Point, milesBetween } from "@peer-rental/core/places";
import { type TrackedItem, isStale } from "@peer-rental/core/tracking";

import type { MapPin } from "@/components/map/map-props";
import { MapView } from "@/components/map/map-view";
import { PagedList } from "@/components/screens/paged-list";
import { Callout } from "@/components/ui/callout";
import { Column, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { useServerNow } from "@/hooks/use-server-now";
import { describeInstant } from "@/utils/instants";

import { useTrackedItems } from "../api/tracking";
import { TrackerSheet } from "./tracker-sheet";

const PIN_LETTERS = 14;
/** The map zooms in steps of this, so that it doesn't jump at every ping. */
const ZOOM_STEP_MILES = 5;
const MARGIN_MILES = 1;

const homeOf = (item: TrackedItem): Point => ({ lat: item.pickupLat, lng: item.pickupLng });

export function TrackingBoard() {
  const go = useGo();
  const query = useTrackedItems();
  const now = useServerNow();
  const [openId, setOpenId] = useState<string>();

  // An item goes stale by staying silent, which no ping reports.
  const aged = (item: TrackedItem) => ({
    ...item,
    stale: item.stale || (item.at !== null && now !== undefined && isStale(item.at, now)),
  });
  const items = (query.data ?? []).map(aged);
  const open = items.find((item) => item.id === openId);

  return (
    <>
      <PagedList
        query={query}
        header={items[0] && <Overview items={items} centre={homeOf(items[0])} onOpen={setOpenId} />}
        renderItem={(item) => <TrackerCard item={aged(item)} onPress={() => setOpenId(item.id)} />}
        empty={{
          icon: "crosshairs-gps",
          title: "Nothing is tracked yet",
          message: "Edit a listing and enter its GPS tracker's device ID.",
          action: { label: "Go to My Listings", onPress: () => go.popToTop() },
        }}
      />
      {open && <TrackerSheet item={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

function Overview({ items, centre, onOpen }: { items: TrackedItem[]; centre: Point; onOpen: (id: string) => void }) {
  const pins = items.flatMap(({ id, title, lat, lng, stale, outsideGeofence }): MapPin[] => {
    const label = [...title].length > PIN_LETTERS ? `${[...title].slice(0, PIN_LETTERS).join("").trim()}…` : title;
    const look = outsideGeofence ? "alert" : stale ? "faded" : "selected";
    return lat === null || lng === null ? [] : [{ id, lat, lng, label, spokenLabel: `${label} on the map`, look }];
  });
  const fences = items.flatMap((item) =>
    item.geofenceMiles ? [{ id: item.id, ...homeOf(item), miles: item.geofenceMiles, hollow: true }] : [],
  );
  const farthest = Math.max(0, ...pins.map((pin) => milesBetween(centre, pin)));

  return (
    <Column>
      {items
        .filter((item) => item.outsideGeofence)
        .map((item) => (
          <Callout key={item.id} tone="danger" message={`${item.title} is outside its geofence.`} />
        ))}
      <MapView
        label="Map of your tracked items"
        height={280}
        centre={centre}
        miles={Math.ceil((farthest + MARGIN_MILES) / ZOOM_STEP_MILES) * ZOOM_STEP_MILES}
        pins={pins}
        circles={fences}
        onPinPress={onOpen}
      />
    </Column>
  );
}

function TrackerCard({ item, onPress }: { item: TrackedItem; onPress: () => void }) {
  const { lat, lng, at, speedMph } = item;
  const hasPing = lat !== null && lng !== null && at !== null;
  return (
    <TintedCard onPress={onPress}>
      <Text variant="titleMedium">{item.title}</Text>
      <Muted>
        {hasPing
          ? `Last seen ${describeInstant(at)}, ${milesBetween(homeOf(item), { lat, lng }).toFixed(1)} mi from pickup${speedMph ? `, at ${Math.round(speedMph)} mph` : ""}`
          : `Waiting for the first position from ${item.trackerId}`}
      </Muted>
      <Row wrap>
        {hasPing &&
          (item.stale ? (
            <Tag tone="warning" icon="clock-alert-outline" label="stale" />
          ) : (
            <Tag tone="success" icon="access-point" label="live" />
          ))}
        {item.outsideGeofence && <Tag tone="danger" icon="alert-outline" label="Outside geofence" />}
        {item.shared && <Tag icon="eye-outline" label="Shown on listing" />}
      </Row>
    </TintedCard>
  );
}
