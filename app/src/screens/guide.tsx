import { Screen } from "@/components/screens/screen";
import { GuidePage } from "@/features/marketing/components/guide-page";
import type { ScreenProps } from "@/hooks/use-go";

export default function GuideScreen({ route }: ScreenProps<"Guide">) {
  return (
    <Screen title="Guide">
      <GuidePage slug={route.params.slug} />
    </Screen>
  );
}
