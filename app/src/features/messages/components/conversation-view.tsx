import { useMemo, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import type { Conversation } from "@peer-rental/core/messages";
import { countOf } from "@peer-rental/core/text";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { NothingHere } from "@/components/screens/states";
import { Callout } from "@/components/ui/callout";
import { PillButton } from "@/components/ui/pill-button";
import { useMe } from "@/features/accounts/api/account";
import { isOutcomeUnknown } from "@/lib/api-client";
import { GAP } from "@/lib/theme";

import { useHistory, useMarkRead } from "../api/messages";
import { useOutbox } from "../outbox";
import { isStandIn } from "../stand-in";
import { type Entry, buildTranscript } from "../transcript";
import { Bubble } from "./bubble";
import { Composer } from "./composer";
import { SubjectBar } from "./subject-bar";

/** Scrolled back no further than this, a new message comes into view by itself. */
const NEAR_NEWEST = 24;

interface ConversationViewProps {
  id: string;
  /** Missing while it loads, and offline. Writing needs only the id. */
  conversation: Conversation | undefined;
  /** Set while the user is choosing a message to report. */
  reporting?: { onChoose: (messageId: string) => void; onCancel: () => void };
  suggestion?: string;
  onSuggestionTaken: () => void;
}

export function ConversationView({ id, conversation, reporting, ...composer }: ConversationViewProps) {
  const myId = useMe().id;
  const history = useHistory(id);
  const outbox = useOutbox();
  const list = useRef<FlatList<Entry>>(null);
  // The list of conversations has each one's last message, which shows until the rest arrives.
  const listed = history.isPending ? conversation?.lastMessage : undefined;
  const newestFirst = useMemo(() => {
    const known = history.data ?? (listed ? [listed] : []);
    return buildTranscript({ ...outbox, conversationId: id, myId, history: known }).reverse();
  }, [outbox, id, myId, history.data, listed]);
  const [isAtNewest, setIsAtNewest] = useState(true);
  const newestOfTheirs = history.data && newestFirst.find((entry) => !entry.isMine)?.stored?.id;
  useMarkRead(id, isAtNewest ? newestOfTheirs : undefined);
  const showNewest = () => list.current?.scrollToOffset({ offset: 0 });

  function loadEarlier() {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  }

  const top =
    history.hasNextPage || listed ? (
      <PillButton
        kind="text"
        label="Earlier messages"
        busy={history.isFetchingNextPage || history.isPending}
        onPress={loadEarlier}
      />
    ) : history.error && !history.data ? (
      <View style={styles.note}>
        <Callout
          tone="neutral"
          message="Earlier messages didn't load."
          action={{ kind: "text", label: "Try again", onPress: () => void history.refetch() }}
        />
      </View>
    ) : null;

  return (
    <>
      {conversation && <SubjectBar conversation={conversation} />}
      <View style={styles.fill}>
        {newestFirst.length > 0 ? (
          <FlatList
            ref={list}
            inverted
            tabIndex={0}
            data={newestFirst}
            renderItem={({ item }) => (
              <Bubble entry={item} readUpTo={conversation?.readByOtherUpTo} onReport={reporting?.onChoose} />
            )}
            extraData={reporting}
            onScroll={({ nativeEvent }) => setIsAtNewest(nativeEvent.contentOffset.y <= NEAR_NEWEST)}
            scrollEventThrottle={100}
            ListFooterComponent={top}
            onEndReached={loadEarlier}
            maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_NEWEST }}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
          />
        ) : isStandIn(id) ? (
          <NothingHere
            icon="cloud-off-outline"
            title="Write now, send later"
            message="Your message is sent as soon as you are back online."
          />
        ) : (
          <Loaded query={history} skeleton={<CardSkeletons lines={1} />}>
            {() => (
              <NothingHere
                icon="chat-outline"
                title="Say hello"
                message="Ask about the item, pickup or delivery. Only the two of you can see this conversation."
              />
            )}
          </Loaded>
        )}
        {!isAtNewest && conversation && conversation.unread > 0 && (
          <PillButton
            icon="arrow-down"
            label={countOf(conversation.unread, "new message")}
            onPress={showNewest}
            style={styles.news}
          />
        )}
      </View>
      {reporting ? (
        <View style={styles.note}>
          <Callout
            message="Choose the message to report."
            action={{ kind: "text", label: "Cancel", onPress: reporting.onCancel }}
          />
        </View>
      ) : conversation?.closedBecause ? (
        <View style={styles.note}>
          <Callout tone="neutral" message={conversation.closedBecause} />
        </View>
      ) : (
        (!history.error || isOutcomeUnknown(history.error)) && (
          <Composer {...composer} conversationId={id} onSend={showNewest} />
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
  note: { padding: GAP },
  news: { position: "absolute", bottom: GAP, alignSelf: "center" },
});
