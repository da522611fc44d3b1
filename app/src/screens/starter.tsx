import { Screen } from "@/components/screens/screen";
import { StarterList } from "@/features/search/components/starter-list";
import { StarterPicks } from "@/features/search/components/starter-picks";
import { STARTERS } from "@/features/search/starters";
import type { ScreenProps } from "@/hooks/use-go";

export default function StarterScreen({ route }: ScreenProps<"Starter">) {
  const starter = STARTERS.find(({ slug }) => slug === route.params.slug);
  return (
    <Screen title={starter?.name ?? "Shop by project"}>
      {starter ? <StarterPicks key={starter.slug} starter={starter} /> : <StarterList />}
    </Screen>
  );
}
