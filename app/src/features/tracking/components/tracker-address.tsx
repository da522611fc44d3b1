import { useState } from "react";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { HeaderActions } from "@/components/screens/screen";
import { IconAction } from "@/components/ui/icon-action";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { SecretAddressCard } from "@/components/ui/secret-address-card";
import { Muted } from "@/components/ui/typography";
import { useColors } from "@/lib/theme";

import { useReplaceTrackerAddress, useTrackerAddress } from "../api/tracking";

function TrackerAddress() {
  const replacement = useReplaceTrackerAddress();
  return (
    <Loaded query={useTrackerAddress()} skeleton={<CardSkeletons count={1} />}>
      {({ url }) => (
        <SecretAddressCard
          title="Your trackers"
          address={url}
          users="Your trackers"
          isReplacing={replacement.isPending}
          onReplace={() => replacement.mutate({})}
        />
      )}
    </Loaded>
  );
}

export function LinkTrackerButton() {
  const [isOpen, setIsOpen] = useState(false);
  const color = useColors().onHeader;
  return (
    <>
      <HeaderActions>
        <IconAction icon="link-variant" label="Link a tracker" color={color} onPress={() => setIsOpen(true)} />
      </HeaderActions>
      {isOpen && (
        <BottomSheet title="Link a tracker" onClose={() => setIsOpen(false)}>
          <Muted>
            Enter the device&apos;s ID in its listing. Then give this address to the tracker as its OsmAnd server, or to
            your Traccar server as the address to forward JSON to. Keep it secret: anyone who has it can report
            positions for your items.
          </Muted>
          <TrackerAddress />
        </BottomSheet>
      )}
    </>
  );
}
