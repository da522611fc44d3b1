import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { type Listing, type ListingChanges, leadPrice } from "@peer-rental/core/listings";
import type { Whereabouts } from "@peer-rental/core/today";

import { DateSheet } from "@/components/dates/date-sheets";
import { BareToggle } from "@/components/ui/form/toggle";
import { IconAction } from "@/components/ui/icon-action";
import { type MenuChoice, MoreMenu } from "@/components/ui/overlay/more-menu";
import { askToConfirm, showOutcome } from "@/components/ui/overlay/prompts";
import { Photo } from "@/components/ui/photo";
import { Fill, Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { messageOf } from "@/lib/api-client";
import { GAP, RADIUS, TARGET, useColors } from "@/lib/theme";
import { showToast } from "@/lib/toast";

import { useArchiveListing, useEditListing } from "../../api/listings";
import { describeOff, describeWhereabouts } from "../../labels";

export function OwnListingCard({ listing, whereabouts }: { listing: Listing; whereabouts?: Whereabouts | null }) {
  const { id, title, photos, active, offUntil } = listing;
  const go = useGo();
  const colors = useColors();
  const edit = useEditListing();
  const archive = useArchiveListing();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const change = (body: ListingChanges) => edit.mutate({ params: { id }, body });

  async function confirmArchiving() {
    const isSure = await askToConfirm({
      title: `Archive ${title}?`,
      message: "It leaves your listings, calendar and storefront for good. Past bookings and receipts stay.",
      confirmLabel: "Archive",
      destructive: true,
    });
    if (!isSure) return;
    await archive.mutateAsync({ params: { id } }).then(
      () => showToast(`${title} is archived.`),
      (error) => showOutcome({ icon: "alert-circle-outline", title: "Not archived", message: messageOf(error) }),
    );
  }

  const canSwitch = !listing.sold && !listing.takedownReason;
  const isOn = edit.isPending ? edit.variables.body?.active === true : active;
  const view = () => go.navigate("Listing", { id });
  const pause = { icon: "calendar-clock", label: "Turn off until a date", onPress: () => setIsChoosingDate(true) };
  const copy = { icon: "content-copy", label: "Copy", onPress: () => go.navigate("ListingEditor", { copyOf: id }) };
  const choices: MenuChoice[] = [
    { icon: "pencil-outline", label: "Edit", onPress: () => go.navigate("ListingEditor", { id }) },
    ...(listing.takedownReason ? [] : [copy]),
    ...(listing.quantity > 1 ? [{ icon: "numeric", label: "Units", onPress: () => go.navigate("Units", { id }) }] : []),
    { icon: "eye-outline", label: "View", onPress: view },
    ...(canSwitch ? [pause] : []),
    { icon: "archive-outline", label: "Archive", onPress: () => void confirmArchiving() },
  ];

  const status = describeWhereabouts(listing, whereabouts);
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <TouchableRipple role="button" onPress={view}>
        <Row gap={12} style={styles.body}>
          {photos[0] ? <Photo thumbnail url={photos[0]} style={[styles.photo, !isOn && styles.faded]} /> : null}
          <Fill gap={0}>
            <Row style={styles.heading}>
              <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <Text variant="labelLarge">{leadPrice(listing)}</Text>
            </Row>
            <View style={styles.status}>
              {!active && <Muted variant="bodySmall">{describeOff(listing)}</Muted>}
              {listing.forRent && listing.forSale && (
                <Muted variant="bodySmall">{leadPrice({ ...listing, forRent: false })}</Muted>
              )}
              {status.map((line, index) => (
                <Muted
                  key={line}
                  variant="bodySmall"
                  style={index === 0 && whereabouts?.overdue ? { color: colors.error } : null}
                >
                  {line}
                </Muted>
              ))}
            </View>
          </Fill>
        </Row>
      </TouchableRipple>
      {/* They lie over the card's corner and not inside it, as a button must not hold another. */}
      <Row gap={0} style={styles.controls}>
        <BareToggle
          label={`${title} is active`}
          value={isOn}
          disabled={!canSwitch}
          onChange={(on) => change({ active: on })}
        />
        <IconAction
          icon="calendar-month-outline"
          label={`Calendar of ${title}`}
          color={colors.primary}
          onPress={() => go.navigate("Calendar", { id })}
        />
        <MoreMenu subject={title} choices={choices} />
      </Row>
      {isChoosingDate && (
        <DateSheet
          title="Back on"
          value={offUntil}
          minDaysAhead={1}
          onChoose={(date) => change({ offUntil: date })}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </View>
  );
}

const CONTROLS_WIDTH = 3 * TARGET + 6;

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: "hidden" },
  body: { paddingLeft: GAP },
  photo: { width: 60, height: 60, borderRadius: GAP },
  faded: { opacity: 0.45 },
  // In large text, the price goes below the title.
  heading: { flexWrap: "wrap", rowGap: 0, alignItems: "baseline", paddingTop: GAP, paddingRight: 12 },
  title: { flexGrow: 1, flexBasis: 140, fontWeight: "700" },
  status: { minHeight: TARGET, justifyContent: "center", paddingRight: CONTROLS_WIDTH + GAP, paddingVertical: 4 },
  controls: { position: "absolute", right: 0, bottom: 0 },
});
