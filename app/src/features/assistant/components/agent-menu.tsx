import { View } from "react-native";

import { AGENTS } from "@peer-rental/core/assistant";

import { ScrollBody } from "@/components/screens/scroll-body";
import { Callout } from "@/components/ui/callout";
import { LinkRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { useGo } from "@/hooks/use-go";

import { AGENT_PROFILES } from "../profiles";

export function AgentMenu() {
  const go = useGo();
  return (
    <ScrollBody>
      <TintedCard>
        <View>
          {AGENTS.map((agent) => {
            const { name, icon, job } = AGENT_PROFILES[agent];
            return (
              <LinkRow
                key={agent}
                icon={icon}
                label={name}
                note={job}
                onPress={() => go.navigate("Agent", { agent })}
              />
            );
          })}
        </View>
      </TintedCard>
      <Callout
        icon="lock-outline"
        message="Agents read your listings, bookings and unanswered messages. They only draft: nothing is sent or repriced until you tap."
      />
    </ScrollBody>
  );
}
