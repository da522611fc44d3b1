import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { summariseMessage } from "@peer-rental/core/messages";

import { PillButton } from "@/components/ui/pill-button";
import { Column, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { Muted, ProblemText } from "@/components/ui/typography";
import { PhotoStrip } from "@/features/media/components/photo-strip";
import { useSocket } from "@/lib/socket";
import { GAP, GUTTER, useColors } from "@/lib/theme";
import { describeTimeOfDay } from "@/utils/instants";

import { type Unsent, discard, setProblem } from "../outbox";
import type { Entry } from "../transcript";
import { useShowableUrls } from "../unsent-photos";

export function useUnsentLabel(unsent: Unsent | undefined): string | undefined {
  const isReady = useSocket((socket) => socket.isReady);
  if (!unsent) return undefined;
  if (unsent.problem) return `Not sent. ${unsent.problem}`;
  return isReady ? "Sending…" : "Waiting for connection";
}

interface BubbleProps {
  entry: Entry;
  readUpTo: string | null | undefined;
  /** Set while the user is choosing a message to report. */
  onReport?: (messageId: string) => void;
}

export function Bubble({ entry, readUpTo, onReport }: BubbleProps) {
  const { day, text, photoUrls, isMine, stored, unsent } = entry;
  const colors = useColors();
  const unsentLabel = useUnsentLabel(unsent);
  const shownUrls = useShowableUrls(photoUrls);
  const receipt = stored && isMine ? (readUpTo && stored.id <= readUpTo ? " · Read" : " · Sent") : "";
  const look = isMine
    ? { backgroundColor: colors.secondaryContainer, borderBottomRightRadius: 4 }
    : { backgroundColor: colors.card, borderBottomLeftRadius: 4 };

  return (
    <Column gap={2} style={[styles.entry, { alignItems: isMine ? "flex-end" : "flex-start" }]}>
      {day ? (
        <View style={styles.day}>
          <Tag tone="neutral" label={day} />
        </View>
      ) : null}
      <View style={styles.narrow}>
        <PhotoStrip urls={shownUrls} width={photoUrls.length === 1 ? 200 : 112} />
      </View>
      {text || photoUrls.length === 0 ? (
        <Text selectable variant="bodyLarge" style={[styles.narrow, styles.words, look]}>
          {summariseMessage(entry)}
        </Text>
      ) : null}
      {unsent?.problem ? (
        <>
          <ProblemText>{unsentLabel}</ProblemText>
          <Row wrap>
            <PillButton kind="text" label="Delete" onPress={() => discard(unsent)} />
            <PillButton kind="text" label="Send again" onPress={() => setProblem(unsent.clientId, undefined)} />
          </Row>
        </>
      ) : (
        <Muted variant="bodySmall">{stored ? describeTimeOfDay(stored.createdAt) + receipt : unsentLabel}</Muted>
      )}
      {onReport && stored && !isMine && (
        <PillButton kind="outlined" icon="flag-outline" label="Report this" onPress={() => onReport(stored.id)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: GUTTER, paddingBottom: GAP },
  day: { alignSelf: "center", paddingVertical: GAP },
  narrow: { maxWidth: "85%" },
  words: { borderRadius: 18, paddingHorizontal: 14, paddingVertical: GAP, overflow: "hidden" },
});
