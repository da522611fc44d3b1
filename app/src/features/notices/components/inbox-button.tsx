import { IconAction } from "@/components/ui/icon-action";
import { useGo } from "@/hooks/use-go";
import { useColors } from "@/lib/theme";

import { useBadges } from "../api/notices";

export function InboxButton() {
  const go = useGo();
  return (
    <IconAction
      icon="bell-outline"
      label="Inbox"
      color={useColors().onHeader}
      count={useBadges().data?.inbox}
      onPress={() => go.navigate("Inbox")}
    />
  );
}
