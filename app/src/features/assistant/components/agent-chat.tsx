import { FlatList, StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { AGENT_QUESTIONS, type Agent, type AgentMessage, questionSchema } from "@peer-rental/core/assistant";

import { Loaded } from "@/components/screens/loaded";
import { HeaderActions } from "@/components/screens/screen";
import { ScrollBody } from "@/components/screens/scroll-body";
import { NothingHere } from "@/components/screens/states";
import { ActionBar } from "@/components/ui/action-bar";
import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { IconAction } from "@/components/ui/icon-action";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { PillButton } from "@/components/ui/pill-button";
import { Column, Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { GAP, GUTTER, useColors } from "@/lib/theme";

import { useAgentHistory, useAskAgent, useClearAgentHistory } from "../api/assistant";
import { AGENT_PROFILES } from "../profiles";
import { DraftCard } from "./draft-card";
import { SourceTag } from "./source-tag";

export function AgentChat({ agent }: { agent: Agent }) {
  const { icon, job } = AGENT_PROFILES[agent];
  const history = useAgentHistory(agent);
  const asking = useAskAgent();
  // Apart from the form, so that tapping a suggestion leaves a half-typed question alone.
  const suggestion = useAskAgent({ quiet: false });
  const isAsking = asking.isPending || suggestion.isPending;
  const { control, submit, reset } = useSchemaForm(questionSchema, {
    draft: `agent:${agent}`,
    defaultValues: { text: "" },
  });
  const ask = submit((body) => asking.mutateAsync({ params: { agent }, body }).then(() => reset()));

  const suggestions = (
    <Row wrap style={styles.suggestions}>
      {Object.values<string>(AGENT_QUESTIONS[agent]).map((text) => (
        <PillButton
          key={text}
          kind="tonal"
          label={text}
          disabled={isAsking}
          onPress={() => suggestion.mutate({ params: { agent }, body: { text } })}
        />
      ))}
    </Row>
  );

  return (
    <>
      {history.data?.[0] && <ClearChat agent={agent} />}
      <Column style={styles.fill}>
        <Loaded query={history}>
          {(messages) =>
            messages.length === 0 ? (
              <ScrollBody>
                <NothingHere icon={icon} title={job} />
                {suggestions}
              </ScrollBody>
            ) : (
              <FlatList
                inverted
                tabIndex={0}
                data={messages}
                // The list is upside down, so its header is below the newest message.
                ListHeaderComponent={messages[0]?.madeWithAi ? null : suggestions}
                keyExtractor={(message) => message.id}
                renderItem={({ item }) => <Turn message={item} />}
                onEndReached={() => history.hasNextPage && void history.fetchNextPage()}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.turns}
              />
            )
          }
        </Loaded>
      </Column>
      <ActionBar primary={{ label: "Ask", busy: isAsking, onPress: ask }}>
        <TextField
          control={control}
          name="text"
          label="Your question"
          enterKeyHint="send"
          readOnly={asking.isPending}
          onSubmitEditing={ask}
        />
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}

function ClearChat({ agent }: { agent: Agent }) {
  const colors = useColors();
  const clearing = useClearAgentHistory();
  async function clear() {
    const question = {
      title: "Clear this chat?",
      message: "Its messages and drafts will be deleted.",
      confirmLabel: "Clear",
      destructive: true,
    };
    if (await askToConfirm(question)) clearing.mutate({ params: { agent } });
  }
  return (
    <HeaderActions>
      <IconAction icon="delete-outline" label="Clear this chat" color={colors.onHeader} onPress={() => void clear()} />
    </HeaderActions>
  );
}

function Turn({ message: { role, text, drafts, madeWithAi } }: { message: AgentMessage }) {
  const colors = useColors();
  if (role === "owner")
    return (
      <Text
        variant="bodyLarge"
        style={[styles.question, { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer }]}
      >
        {text}
      </Text>
    );
  return (
    <TintedCard>
      <SourceTag madeWithAi={madeWithAi} />
      <Text variant="bodyMedium" selectable>
        {text}
      </Text>
      {drafts.map((draft) => (
        <DraftCard key={JSON.stringify(draft)} draft={draft} />
      ))}
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  suggestions: { justifyContent: "center" },
  turns: { padding: GUTTER, gap: GAP },
  question: { alignSelf: "flex-end", maxWidth: "85%", borderRadius: 16, paddingHorizontal: 14, paddingVertical: GAP },
});
