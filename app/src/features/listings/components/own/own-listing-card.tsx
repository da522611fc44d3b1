import { useState } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { CATEGORY_LABELS, type Listing, type ListingChanges, priceLine } from "@peer-rental/core/listings";

import { DateSheet } from "@/components/dates/date-sheets";
import { ToggleRow } from "@/components/ui/form/toggle";
import { type MenuChoice, MoreMenu } from "@/components/ui/overlay/more-menu";
import { Photo } from "@/components/ui/photo";
import { PillButton } from "@/components/ui/pill-button";
import { Fill, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { GAP } from "@/lib/theme";

import { useEditListing } from "../../api/listings";
import { describeOff } from "../../labels";

export function OwnListingCard({ listing }: { listing: Listing }) {
  const { id, title, photos, active, offUntil } = listing;
  const go = useGo();
  const edit = useEditListing();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const change = (body: ListingChanges) => edit.mutate({ params: { id }, body });

  const canSwitch = !listing.sold && !listing.takedownReason;
  const isOn = edit.isPending ? edit.variables.body?.active === true : active;
  const view = () => go.navigate("Listing", { id });
  const pause = { icon: "calendar-clock", label: "Turn off until a date", onPress: () => setIsChoosingDate(true) };
  const choices: MenuChoice[] = [
    { icon: "pencil-outline", label: "Edit", onPress: () => go.navigate("ListingEditor", { id }) },
    { icon: "content-copy", label: "Copy", onPress: () => go.navigate("ListingEditor", { copyOf: id }) },
    { icon: "eye-outline", label: "View", onPress: view },
    ...(canSwitch ? [pause] : []),
  ];

  const controls = (
    <>
      <ToggleRow
        label="Active"
        spokenLabel={`${title} is active`}
        hint={active ? "Renters can find it." : describeOff(listing)}
        value={isOn}
        disabled={!canSwitch}
        onChange={(on) => change({ active: on })}
      />
      <Row>
        <PillButton
          kind="tonal"
          icon="calendar-month-outline"
          label="Calendar"
          spokenLabel={`Calendar of ${title}`}
          onPress={() => go.navigate("Calendar", { id })}
          style={styles.calendar}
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
    </>
  );

  return (
    <TintedCard onPress={view} footer={controls}>
      <Row gap={12}>
        {photos[0] ? <Photo thumbnail url={photos[0]} style={[styles.photo, !isOn && styles.faded]} /> : null}
        <Fill gap={4}>
          <Tag tone={isOn ? "info" : "neutral"} label={CATEGORY_LABELS[listing.category]} />
          <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Muted>{priceLine(listing)}</Muted>
        </Fill>
      </Row>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  photo: { width: 84, height: 84, borderRadius: GAP },
  faded: { opacity: 0.45 },
  title: { fontWeight: "700" },
  calendar: { flex: 1 },
});
