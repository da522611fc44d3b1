import { useState } from "react";
import { Text } from "react-native-paper";

import { type Point, milesBetween } from "@peer-rental/core/places";
import { type TrackedItem, isStale } from "@peer-rental/core/tracking";

import { type Cluster, useClusters, viewOf } from "@/components/map/clusters";
import type { MapPin } from "@/components/map/map-props";
import { MapView } from "@/components/map/map-view";
import { PagedList } from "@/components/screens/paged-list";
import { Callout } from "@/components/ui/callout";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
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
/** About this many pins across the map can each still be tapped. */
const PINS_ACROSS = 8;
/** The map moves in steps of these, so that it doesn't jump at every ping. */
const ZOOM_STEP_MILES = 2;
const PAN_STEP_DEGREES = 0.02;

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
        header={items[0] && <Overview items={items} onOpen={setOpenId} />}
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

type Placed = TrackedItem & Point;

const isPlaced = (item: TrackedItem): item is Placed => item.lat !== null && item.lng !== null;
const inSteps = (degrees: number) => Math.round(degrees / PAN_STEP_DEGREES) * PAN_STEP_DEGREES;

function pinFor(cluster: Cluster<Placed>): MapPin {
  const [{ id, title, lat, lng }] = cluster;
  const name = [...title].length > PIN_LETTERS ? `${[...title].slice(0, PIN_LETTERS).join("").trim()}…` : title;
  const label = cluster.length > 1 ? `${cluster.length} items` : name;
  const isAstray = cluster.some((item) => item.outsideGeofence);
  const look = isAstray ? "alert" : cluster.every((item) => item.stale) ? "faded" : "selected";
  return { id, lat, lng, label, spokenLabel: `${label} on the map`, look };
}

function Overview({ items, onOpen }: { items: TrackedItem[]; onOpen: (id: string) => void }) {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const placed = items.filter(isPlaced);
  const { clusters, onSpanChange } = useClusters(placed, PINS_ACROSS);
  const { centre, miles } = viewOf(placed.length > 0 ? placed : items.map(homeOf));
  const fences = items.flatMap((item) =>
    item.geofenceMiles ? [{ id: item.id, ...homeOf(item), miles: item.geofenceMiles, hollow: true }] : [],
  );
  const gathered = items.filter(({ id }) => openIds.includes(id));

  function openItem(id: string) {
    setOpenIds([]);
    onOpen(id);
  }

  function openPin(id: string) {
    const cluster = clusters.find(([first]) => first.id === id) ?? [];
    if (cluster.length > 1) setOpenIds(cluster.map((item) => item.id));
    else openItem(id);
  }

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
        centre={{ lat: inSteps(centre.lat), lng: inSteps(centre.lng) }}
        miles={Math.ceil(miles / ZOOM_STEP_MILES) * ZOOM_STEP_MILES}
        pins={clusters.map(pinFor)}
        circles={fences}
        onPinPress={openPin}
        onSpanChange={onSpanChange}
      />
      {gathered.length > 0 && (
        <BottomSheet title={`${gathered.length} items here`} onClose={() => setOpenIds([])}>
          {gathered.map((item) => (
            <TrackerCard key={item.id} item={item} onPress={() => openItem(item.id)} />
          ))}
        </BottomSheet>
      )}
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
