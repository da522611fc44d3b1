import { useMemo, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import type { Conversation } from "@peer-rental/core/messages";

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

interface ConversationViewProps {
  id: string;
  /** Missing while it loads, and offline. Writing needs only the id. */
  conversation: Conversation | undefined;
  suggestion?: string;
  onSuggestionTaken: () => void;
}

export function ConversationView({ id, conversation, ...composer }: ConversationViewProps) {
  const myId = useMe().id;
  const history = useHistory(id);
  const outbox = useOutbox();
  const list = useRef<FlatList<Entry>>(null);
  const newestFirst = useMemo(
    () => buildTranscript({ ...outbox, conversationId: id, myId, history: history.data ?? [] }).reverse(),
    [outbox, id, myId, history.data],
  );
  useMarkRead(id, history.data && newestFirst.find((entry) => !entry.isMine)?.stored?.id);

  function loadEarlier() {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  }

  const top = history.hasNextPage ? (
    <PillButton kind="text" label="Earlier messages" busy={history.isFetchingNextPage} onPress={loadEarlier} />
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
            renderItem={({ item }) => <Bubble entry={item} readUpTo={conversation?.readByOtherUpTo} />}
            ListFooterComponent={top}
            onEndReached={loadEarlier}
            maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 120 }}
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
      </View>
      {(!history.error || isOutcomeUnknown(history.error)) && (
        <Composer {...composer} conversationId={id} onSend={() => list.current?.scrollToOffset({ offset: 0 })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: "hidden" }, note: { padding: GAP } });
