import { type Listing, MAX_TITLE_LENGTH, priceLine } from "@peer-rental/core/listings";

import { Loaded } from "@/components/screens/loaded";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { LinkRow } from "@/components/ui/rows";
import { SearchPill } from "@/components/ui/search-pill";
import { Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { useOwnListings } from "@/features/listings/api/listings";
import { useSearchText } from "@/hooks/use-search-text";

interface SubstituteSheetProps {
  bookedListingId: string;
  onChoose: (listing: Listing) => void;
  onClose: () => void;
}

export function SubstituteSheet({ bookedListingId, onChoose, onClose }: SubstituteSheetProps) {
  const search = useSearchText(MAX_TITLE_LENGTH);
  const query = useOwnListings(search.q);
  return (
    <BottomSheet title="Offer another item" onClose={onClose}>
      <Muted>The renter pays the booked price, or the other item’s if that is less.</Muted>
      <Row>
        <SearchPill label="Search your listings" value={search.text} onChange={search.setText} />
      </Row>
      <Loaded query={query}>
        {(listings) => {
          const others = listings.filter(({ id, active, forRent }) => id !== bookedListingId && active && forRent);
          if (others.length === 0 && !query.hasNextPage)
            return <Muted>No other item of yours is on offer for rent.</Muted>;
          return others.map((listing) => (
            <LinkRow
              key={listing.id}
              icon="swap-horizontal"
              label={listing.title}
              note={priceLine(listing)}
              onPress={() => onChoose(listing)}
            />
          ));
        }}
      </Loaded>
      {query.hasNextPage && (
        <PillButton
          kind="text"
          label="Load more"
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </BottomSheet>
  );
}
