import { Screen } from "@/components/screens/screen";
import { FlagQueue } from "@/features/moderation/components/flag-queue";
import type { ScreenProps } from "@/hooks/use-go";

export default function FlagQueueScreen({ route }: ScreenProps<"FlagQueue">) {
  return (
    <Screen title="Flag queue">
      <FlagQueue userId={route.params?.userId} />
    </Screen>
  );
}
