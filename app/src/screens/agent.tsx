import { agentSchema } from "@peer-rental/core/assistant";

import { Screen } from "@/components/screens/screen";
import { AgentChat } from "@/features/assistant/components/agent-chat";
import { AgentMenu } from "@/features/assistant/components/agent-menu";
import { AGENT_PROFILES } from "@/features/assistant/profiles";
import { OwnersOnly } from "@/features/listings/components/owners-only";
import type { ScreenProps } from "@/hooks/use-go";

export default function AgentScreen({ route }: ScreenProps<"Agent">) {
  const agent = agentSchema.safeParse(route.params.agent).data;
  return (
    <Screen title={agent ? `${AGENT_PROFILES[agent].name} agent` : "AI agents"}>
      <OwnersOnly>{agent ? <AgentChat agent={agent} /> : <AgentMenu />}</OwnersOnly>
    </Screen>
  );
}
