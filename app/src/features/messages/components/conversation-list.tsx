import { ScrollView, StyleSheet, View } from "react-native";
import { Avatar, Text, TouchableRipple } from "react-native-paper";

import { appLink } from "@peer-rental/core/links";
import { type Conversation, summariseMessage } from "@peer-rental/core/messages";

import { PagedList } from "@/components/screens/paged-list";
import { CountBadge } from "@/components/ui/count-badge";
import { Portrait } from "@/components/ui/portrait";
import { Fill, Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { useGo, useOpenLink } from "@/hooks/use-go";
import { GUTTER, useColors } from "@/lib/theme";
import { describeInstant } from "@/utils/instants";

import { useConversations } from "../api/conversations";
import { type Unsent, useOutbox } from "../outbox";
import { ConversationsSkeleton } from "../skeleton/conversations-skeleton";
import { useUnsentLabel } from "./bubble";

function ConversationRow({ conversation }: { conversation: Conversation }) {
  const { id, other, title, bookingId, lastMessage, unread } = conversation;
  const colors = useColors();
  const go = useGo();
  const unsentLabel = useUnsentLabel(useOutbox(({ queue }) => queue.find((unsent) => unsent.conversationId === id)));
  const lastWords = lastMessage
    ? `${lastMessage.senderId === other.id ? "" : "You: "}${summariseMessage(lastMessage)}`
    : "No messages yet";

  return (
    <TouchableRipple role="button" onPress={() => go.navigate("Conversation", { id })}>
      <Row gap={12} style={[styles.row, { borderBottomColor: colors.outlineVariant }]}>
        <Portrait person={other} size={44} />
        <Fill gap={0}>
          <Row>
            <Text variant="titleSmall" numberOfLines={1} style={[styles.line, styles.bold]}>
              {other.displayName}
            </Text>
            {lastMessage && <Muted variant="bodySmall">{describeInstant(lastMessage.createdAt)}</Muted>}
          </Row>
          <Text variant="bodySmall" numberOfLines={1} style={{ color: colors.primary }}>
            {bookingId ? `Booking · ${title}` : title}
          </Text>
          <Row>
            <Muted numberOfLines={1} style={[styles.line, unread > 0 && [styles.bold, { color: colors.onSurface }]]}>
              {unsentLabel ?? lastWords}
            </Muted>
            {unread > 0 && (
              <View accessible role="img" aria-label={`${unread} unread`}>
                <CountBadge>{unread}</CountBadge>
              </View>
            )}
          </Row>
        </Fill>
      </Row>
    </TouchableRipple>
  );
}

/** Stands in for a conversation that the list doesn't have: a first question, or any at all after an offline start. */
function UnsentRow({ unsent }: { unsent: Unsent }) {
  const colors = useColors();
  const go = useGo();
  return (
    <TouchableRipple role="button" onPress={() => go.navigate("Conversation", { id: unsent.conversationId })}>
      <Row gap={12} style={[styles.row, { borderBottomColor: colors.outlineVariant }]}>
        <Avatar.Icon icon="send-clock-outline" size={44} />
        <Fill gap={0}>
          <Text variant="titleSmall" numberOfLines={1} style={styles.bold}>
            You: {summariseMessage(unsent)}
          </Text>
          <Muted numberOfLines={2}>{useUnsentLabel(unsent)}</Muted>
        </Fill>
      </Row>
    </TouchableRipple>
  );
}

export function ConversationList() {
  const openLink = useOpenLink();
  const conversations = useConversations();
  const listedIds = new Set(conversations.data?.map(({ id }) => id));
  const latestUnsent = new Map(useOutbox(({ queue }) => queue).map((unsent) => [unsent.conversationId, unsent]));
  const unlisted = [...latestUnsent.values()]
    .filter(({ conversationId }) => !listedIds.has(conversationId))
    .map((unsent) => <UnsentRow key={unsent.conversationId} unsent={unsent} />);
  if (unlisted.length > 0 && listedIds.size === 0) return <ScrollView>{unlisted}</ScrollView>;

  return (
    <PagedList
      flush
      query={conversations}
      header={unlisted.length > 0 ? <View>{unlisted}</View> : undefined}
      renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      skeleton={<ConversationsSkeleton />}
      empty={{
        icon: "chat-outline",
        title: "No messages yet",
        message: "Open a listing or a booking to write to the person behind it.",
        action: { label: "Find equipment", onPress: () => openLink(appLink("Explore")) },
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: 10, borderBottomWidth: StyleSheet.hairlineWidth },
  line: { flex: 1 },
  bold: { fontWeight: "700" },
});
