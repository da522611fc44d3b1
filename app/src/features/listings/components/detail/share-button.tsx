import { listingPagePath } from "@peer-rental/core/storefronts";

import { IconAction } from "@/components/ui/icon-action";
import { absoluteUrl } from "@/lib/server-address";
import { shareLink } from "@/lib/share";
import { useColors } from "@/lib/theme";

export const ShareButton = ({ listingId }: { listingId: string }) => (
  <IconAction
    icon="share-variant-outline"
    label="Share"
    color={useColors().onHeader}
    onPress={() => shareLink(absoluteUrl(listingPagePath(listingId)))}
  />
);
