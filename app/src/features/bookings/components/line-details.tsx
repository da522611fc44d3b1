import { useState } from "react";
import { Linking, Platform } from "react-native";
import { Text } from "react-native-paper";

import { setStringAsync } from "expo-clipboard";

import type { Booking, BookingLine } from "@peer-rental/core/bookings";
import { describeSpan, describeWhen } from "@peer-rental/core/time";

import { IconAction } from "@/components/ui/icon-action";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { FactRow, LinkRow } from "@/components/ui/rows";
import { Fill, Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { MoveUnit } from "@/features/calendar/components/move-unit";
import { nameItem } from "@/features/calendar/labels";
import { ItemLine } from "@/features/projects/components/item-line";
import { useGo } from "@/hooks/use-go";
import { showToast } from "@/lib/toast";

import { LINE_LABELS } from "../labels";

/** In a browser there is no scheme for the phone's own maps, but this address opens a maps app where there is one. */
const MAPS_SEARCH = Platform.select({
  ios: "maps:0,0?q=",
  android: "geo:0,0?q=",
  default: "https://www.google.com/maps/search/?api=1&query=",
});

function AddressActions({ address }: { address: string }) {
  const copy = () => void setStringAsync(address).then(() => showToast("Address copied"));
  const openMaps = () => void Linking.openURL(MAPS_SEARCH + encodeURIComponent(address)).catch(copy);
  return (
    <>
      <IconAction icon="content-copy" label="Copy the address" onPress={copy} />
      <IconAction icon="directions" label="Open in Maps" onPress={openMaps} />
    </>
  );
}

function AcceptedTerms({ text }: { text: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon="file-document-outline"
        label="Rental terms"
        note="As accepted at checkout"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="Rental terms" onClose={() => setIsOpen(false)}>
          <Text variant="bodyLarge">{text}</Text>
        </BottomSheet>
      )}
    </>
  );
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
        title={nameItem(line.title, line.unitName)}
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
            <Row gap={0}>
              <Fill>
                <FactRow icon="map-marker-outline">
                  {address ??
                    (deliveryLabel ? "Agree the address in a message" : "You get the address once it is approved")}
                </FactRow>
              </Fill>
              {address ? <AddressActions address={address} /> : null}
            </Row>
          )}
          {!deliveryLabel && line.pickup?.instructions ? (
            <FactRow icon="sign-direction">{line.pickup.instructions}</FactRow>
          ) : null}
        </>
      )}
      {line.rentalTerms ? <AcceptedTerms text={line.rentalTerms} /> : null}
      {status === "waiting" && line.unitName ? (
        <MoveUnit rentalId={line.id} unitName={line.unitName} trouble={line.unitTrouble} />
      ) : null}
    </TintedCard>
  );
}
