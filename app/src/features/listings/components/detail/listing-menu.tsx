import { useState } from "react";

import type { Listing } from "@peer-rental/core/listings";

import { HeaderActions } from "@/components/screens/screen";
import { type MenuChoice, MoreMenu } from "@/components/ui/overlay/more-menu";
import { useMe } from "@/features/accounts/api/get-me";
import { ReasonSheet } from "@/features/moderation/components/reason-sheet";
import { useGo } from "@/hooks/use-go";
import { useColors } from "@/lib/theme";

import { useModerateListing } from "../../api/moderate-listing";

const STAFF_MOVES = {
  takeDown: {
    icon: "eye-off-outline",
    label: "Take down",
    message: "It leaves the search and can't be booked. Its owner is told this reason. Approved bookings stand.",
  },
  restore: { icon: "restore", label: "Restore", message: "Its owner will be able to turn it on again." },
};

/** The header's `…`, for anyone but the owner. */
export function ListingMenu({ listing: { id, ownerId, title, takedownReason } }: { listing: Listing }) {
  const go = useGo();
  const [isAskingReason, setIsAskingReason] = useState(false);
  const move = takedownReason ? "restore" : "takeDown";
  const moderate = useModerateListing(move);
  const { icon, label, message } = STAFF_MOVES[move];

  const choices: MenuChoice[] = [
    {
      icon: "file-document-edit-outline",
      label: "Request a quote",
      onPress: () => go.navigate("RequestQuote", { id: ownerId }),
    },
    { icon: "flag-outline", label: "Report", onPress: () => go.navigate("Report", { subject: "listing", id }) },
    ...(useMe().isAdmin ? [{ icon, label, onPress: () => setIsAskingReason(true) }] : []),
  ];

  return (
    <>
      <HeaderActions>
        <MoreMenu subject={title} choices={choices} color={useColors().onHeader} />
      </HeaderActions>
      {isAskingReason && (
        <ReasonSheet
          title={`${label} this listing`}
          message={message}
          confirmLabel={label}
          onSend={(reason) => moderate.mutateAsync({ params: { id }, body: { reason } })}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </>
  );
}
