import { IconAction } from "@/components/ui/icon-action";
import { useColors } from "@/lib/theme";

import { useSaved } from "../api/saved";

export function SaveButton({ listingId }: { listingId: string }) {
  const { isSaved, toggle } = useSaved(listingId);
  return (
    <IconAction
      icon={isSaved ? "heart" : "heart-outline"}
      label={isSaved ? "Remove from saved" : "Save for later"}
      color={useColors().onHeader}
      onPress={toggle}
    />
  );
}
