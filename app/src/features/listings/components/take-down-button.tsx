import { useState } from "react";

import { PillButton } from "@/components/ui/pill-button";

import { useListing } from "../api/listings";
import { TakedownSheet, staffMoveFor } from "./takedown-sheet";

/** For support staff. Once the listing is down, it restores it. */
export function TakeDownButton({ listingId }: { listingId: string }) {
  const { data: listing } = useListing(listingId);
  const [isOpen, setIsOpen] = useState(false);
  if (!listing) return null;
  const { route, icon, label } = staffMoveFor(listing);
  return (
    <>
      <PillButton
        kind={route === "takeDown" ? "danger" : "outlined"}
        icon={icon}
        label={`${label} the listing`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TakedownSheet listing={listing} onClose={() => setIsOpen(false)} />}
    </>
  );
}
