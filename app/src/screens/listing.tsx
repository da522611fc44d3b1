import { timedSpanSchema } from "@peer-rental/core/time";

import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { useListing } from "@/features/listings/api/listings";
import { ListingPreview } from "@/features/listings/components/detail/listing-preview";
import { ListingPage } from "@/features/search/components/listing-page";
import { SharedPosition } from "@/features/tracking/components/shared-position";
import type { ScreenProps } from "@/hooks/use-go";

export default function ListingScreen({ route: { params } }: ScreenProps<"Listing">) {
  return (
    <Screen title="Listing">
      <Loaded query={useListing(params.id)} skeleton={<ListingPreview id={params.id} />}>
        {(listing) => (
          <ListingPage
            key={listing.id}
            listing={listing}
            tracking={<SharedPosition listingId={listing.id} />}
            wanted={timedSpanSchema.safeParse(params).data}
          />
        )}
      </Loaded>
    </Screen>
  );
}
