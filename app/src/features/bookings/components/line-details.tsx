import { Linking, Platform } from "react-native";

import { setStringAsync } from "expo-clipboard";

import type { Booking, BookingLine } from "@peer-rental/core/bookings";
import { describeSpan, describeWhen } from "@peer-rental/core/time";

import { IconAction } from "@/components/ui/icon-action";
import { FactRow } from "@/components/ui/rows";
import { Fill, Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { ItemLine } from "@/features/projects/components/item-line";
import { useGo } from "@/hooks/use-go";
import { showToast } from "@/lib/toast";

import { LINE_LABELS } from "../labels";

function AddressAction({ address }: { address: string }) {
  const copy = () => void setStringAsync(address).then(() => showToast("Address copied"));
  const mapsScheme = Platform.select({ ios: "maps", android: "geo" });
  if (!mapsScheme) return <IconAction icon="content-copy" label="Copy the address" onPress={copy} />;
  const openMaps = () => void Linking.openURL(`${mapsScheme}:0,0?q=${encodeURIComponent(address)}`).catch(copy);
  return <IconAction icon="directions" label="Open in Maps" onPress={openMaps} />;
}

export function LineDetails({ booking, line }: { booking: Booking; line: BookingLine }) {
  const go = useGo();
  const { deliveryLabel, status } = line;
  const address = deliveryLabel ? line.deliveryAddress : line.pickup?.address;
  const showsOwnStatus =
    booking.lines.length > 1 && (booking.status === "active" || status === "dropped" || status === "lost");
  const isAhead = ["requested", "approved", "active"].includes(booking.status) && ["waiting", "out"].includes(status);

  return (
    <TintedCard>
      <ItemLine
        title={line.title}
        photo={line.photo}
        trailing={
          <IconAction
            icon="chevron-right"
            label={`View ${line.title}`}
            onPress={() => go.navigate("Listing", { id: line.listingId })}
          />
        }
      >
        <Muted>{describeSpan(line)}</Muted>
        {showsOwnStatus && <Muted>{line.overdue ? "Overdue" : LINE_LABELS[status]}</Muted>}
      </ItemLine>
      {isAhead && (
        <>
          {status === "waiting" && (
            <FactRow icon={deliveryLabel ? "truck-outline" : "calendar-arrow-right"}>
              {deliveryLabel ? `Delivery (${deliveryLabel})` : "Pickup"} {describeWhen(line.pickupTime)}
            </FactRow>
          )}
          <FactRow icon="calendar-arrow-left">Due back {describeWhen(line.dueTime)}</FactRow>
          {(address || booking.side) && (
            <Row>
              <Fill>
                <FactRow icon="map-marker-outline">
                  {address ??
                    (deliveryLabel ? "Agree the address in a message" : "You get the address once it is approved")}
                </FactRow>
              </Fill>
              {address ? <AddressAction address={address} /> : null}
            </Row>
          )}
        </>
      )}
    </TintedCard>
  );
}
