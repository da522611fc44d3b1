import { Text } from "react-native-paper";

import { ScrollBody } from "@/components/screens/scroll-body";
import { NothingHere } from "@/components/screens/states";
import { TintedCard } from "@/components/ui/tinted-card";
import { useGo } from "@/hooks/use-go";
import { GAP } from "@/lib/theme";

import { GUIDES } from "../guides";

export function GuidePage({ slug }: { slug: string }) {
  const go = useGo();
  const guide = GUIDES.find((candidate) => candidate.slug === slug);
  if (!guide)
    return (
      <NothingHere
        icon="book-open-outline"
        title="There is no such guide"
        action={{ label: "See all guides", onPress: () => go.replace("Marketing") }}
      />
    );
  return (
    <ScrollBody gap={GAP}>
      <Text variant="headlineSmall">{guide.title}</Text>
      {guide.steps.map(([heading, advice]) => (
        <TintedCard key={heading} title={heading}>
          <Text variant="bodyLarge">{advice}</Text>
        </TintedCard>
      ))}
    </ScrollBody>
  );
}
