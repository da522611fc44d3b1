import { ScrollBody } from "@/components/screens/scroll-body";
import { LinkRow } from "@/components/ui/rows";
import { useGo } from "@/hooks/use-go";

import { STARTERS } from "../starters";

export function StarterList() {
  const go = useGo();
  return (
    <ScrollBody gap={0}>
      {STARTERS.map(({ slug, name, icon, needs }) => (
        <LinkRow
          key={slug}
          icon={icon}
          label={name}
          note={needs.join(", ")}
          onPress={() => go.navigate("Starter", { slug })}
        />
      ))}
    </ScrollBody>
  );
}
