import { Screen } from "@/components/screens/screen";
import { AgentMenu } from "@/features/assistant/components/agent-menu";
import { OwnersOnly } from "@/features/listings/components/owners-only";

export default function AgentsScreen() {
  return (
    <Screen title="AI agents">
      <OwnersOnly>
        <AgentMenu />
      </OwnersOnly>
    </Screen>
  );
}
