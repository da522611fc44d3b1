import { Icon, Text } from "react-native-paper";

import { type CalendarSource, FEED_READ_MINUTES } from "@peer-rental/core/calendar";
import { countOf } from "@peer-rental/core/text";
import { describeSpan } from "@peer-rental/core/time";

import { ButtonPair } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import type { PillButtonProps } from "@/components/ui/pill-button";
import { Fill, Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { useColors } from "@/lib/theme";
import { describeInstant } from "@/utils/instants";

import { useConfirmEmptySource, useRefreshSource, useUnlinkSource } from "../api/feeds";
import { useUnits } from "../api/units";
import { nameItem } from "../labels";

export function SourceCard({ source }: { source: CalendarSource }) {
  const { id, kind, name, lastReadAt, blockCount, warning, awaitsConfirmation, clashes } = source;
  const go = useGo();
  const colors = useColors();
  const refresh = useRefreshSource();
  const confirmEmpty = useConfirmEmptySource();
  const unlink = useUnlinkSource();
  const unit = useUnits(source.listingId).data?.items.find(({ id }) => id === source.unitId);
  const isLink = kind === "link";

  async function remove() {
    const message = "The dates that it blocks will be free to book.";
    if (await askToConfirm({ title: `Remove ${name}?`, message, confirmLabel: "Remove", destructive: true })) {
      unlink.mutate({ params: { id } });
    }
  }

  const readNow: PillButtonProps = {
    kind: "tonal",
    label: "Read now",
    spokenLabel: `Read now: ${name}`,
    busy: refresh.isPending,
    onPress: () => refresh.mutate({ params: { id } }),
  };

  return (
    <TintedCard>
      <Row gap={12}>
        <Icon source={isLink ? "link-variant" : "file-outline"} size={24} color={colors.primary} />
        <Fill gap={0}>
          <Text variant="titleMedium">{nameItem(name, unit?.name)}</Text>
          <Muted>
            {countOf(blockCount, "block")} · {lastReadAt ? `Last read ${describeInstant(lastReadAt)}` : "Not read yet"}
          </Muted>
          <Muted variant="bodySmall">
            {isLink ? `Read every ${FEED_READ_MINUTES} minutes` : "A new upload replaces it"}
          </Muted>
        </Fill>
      </Row>
      {awaitsConfirmation ? (
        <Callout
          tone="warning"
          title="It came back empty"
          message="Its dates stay blocked, in case that was a fault. If it really has no events, free them."
          action={{
            label: "Free its dates",
            busy: confirmEmpty.isPending,
            onPress: () => confirmEmpty.mutate({ params: { id } }),
          }}
        />
      ) : warning ? (
        <Callout tone="warning" title="Check this calendar" message={warning} />
      ) : null}
      {clashes.map((clash) => (
        <Callout
          key={`${clash.bookingId} ${clash.start}`}
          tone="danger"
          title="Clash"
          message={`One of its events overlaps the booking of ${clash.renterName}, ${describeSpan(clash)}.`}
          action={{ label: "Open booking", onPress: () => go.navigate("Booking", { id: clash.bookingId }) }}
        />
      ))}
      <ButtonPair
        secondary={{
          label: "Remove",
          spokenLabel: `Remove ${name}`,
          busy: unlink.isPending,
          onPress: () => void remove(),
        }}
        primary={isLink ? readNow : undefined}
      />
    </TintedCard>
  );
}
