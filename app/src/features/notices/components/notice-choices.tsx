import { View } from "react-native";
import { Text } from "react-native-paper";

import { CHANNELS, type Channel } from "@peer-rental/core/accounts";
import { NOTICE_KINDS, type NoticeKind } from "@peer-rental/core/notices";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { Callout } from "@/components/ui/callout";
import { ToggleRow } from "@/components/ui/form/toggle";
import { LinkRow } from "@/components/ui/rows";
import { Heading } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";

import { useChangeChoices, useNoticeChoices } from "../api/notices";

const WAYS: Record<Channel, string> = { email: "By email", sms: "By text message" };

const KINDS: Record<NoticeKind, { label: string; hint: string }> = {
  action: { label: "Things that need you", hint: "Requests, quotes, claims and failed payments." },
  reminder: { label: "Reminders", hint: "Before a pickup or a return." },
  message: { label: "Unread messages", hint: "When one has waited 15 minutes." },
  update: { label: "Other updates", hint: "Handovers, refunds, payouts and reviews." },
};

function Choice({ channel, kind, isOn }: { channel: Channel; kind: NoticeKind; isOn: boolean }) {
  const change = useChangeChoices();
  return (
    <ToggleRow
      {...KINDS[kind]}
      spokenLabel={`${KINDS[kind].label}, ${WAYS[channel].toLowerCase()}`}
      value={change.isPending ? !isOn : isOn}
      disabled={change.isPending}
      onChange={(on) => change.mutate({ body: { [channel]: { [kind]: on } } })}
    />
  );
}

export function NoticeChoices() {
  const go = useGo();
  return (
    <Loaded query={useNoticeChoices()}>
      {(choices) => (
        <ScrollBody>
          <Text variant="bodyLarge">Every notice goes to your Inbox. Choose which also reach you outside the app.</Text>
          {!choices.email && !choices.sms && (
            <Callout
              tone="neutral"
              message="This marketplace can't reach you by email or text message, so check your Inbox."
            />
          )}
          {CHANNELS.map((channel) => {
            const kinds = choices[channel];
            return (
              kinds && (
                <View key={channel}>
                  <Heading>{WAYS[channel]}</Heading>
                  {NOTICE_KINDS.map((kind) => (
                    <Choice key={kind} channel={channel} kind={kind} isOn={kinds[kind]} />
                  ))}
                </View>
              )
            );
          })}
          <LinkRow icon="card-account-mail-outline" label="Email and phone" onPress={() => go.navigate("Contacts")} />
        </ScrollBody>
      )}
    </Loaded>
  );
}
