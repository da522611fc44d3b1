import { IconAction } from "@/components/ui/icon-action";
import { useAccountAction } from "@/features/accounts/visit";
import { useColors } from "@/lib/theme";

import { useSaved } from "../api/saved";

export function SaveButton({ listingId }: { listingId: string }) {
  const { isSaved, save, forget } = useSaved(listingId);
  const saveIt = useAccountAction(`save:${listingId}`, "Sign in to save this for later.", save);
  return (
    <IconAction
      icon={isSaved ? "heart" : "heart-outline"}
      label={isSaved ? "Remove from saved" : "Save for later"}
      color={useColors().onHeader}
      onPress={isSaved ? forget : saveIt}
    />
  );
}
