import { type ReactNode, useState } from "react";

import type { Listing } from "@peer-rental/core/listings";

import { HeaderActions } from "@/components/screens/screen";
import { type MenuChoice, MoreMenu } from "@/components/ui/overlay/more-menu";
import { useMeQuery } from "@/features/accounts/api/account";
import { useGo } from "@/hooks/use-go";
import { useColors } from "@/lib/theme";

import { TakedownSheet, staffMoveFor } from "../takedown-sheet";

/** The header's `…`, for anyone but the owner. Its children go beside it. */
export function ListingMenu({ listing, children }: { listing: Listing; children?: ReactNode }) {
  const { id, ownerId, title } = listing;
  const go = useGo();
  const [isAskingReason, setIsAskingReason] = useState(false);
  const { icon, label } = staffMoveFor(listing);

  const choices: MenuChoice[] = [
    {
      icon: "file-document-edit-outline",
      label: "Request a quote",
      onPress: () => go.navigate("RequestQuote", { id: ownerId }),
    },
    { icon: "flag-outline", label: "Report", onPress: () => go.navigate("Report", { subject: "listing", id }) },
    ...(useMeQuery().data?.isAdmin ? [{ icon, label, onPress: () => setIsAskingReason(true) }] : []),
  ];

  return (
    <>
      <HeaderActions>
        {children}
        <MoreMenu subject={title} choices={choices} color={useColors().onHeader} />
      </HeaderActions>
      {isAskingReason && <TakedownSheet listing={listing} onClose={() => setIsAskingReason(false)} />}
    </>
  );
}
