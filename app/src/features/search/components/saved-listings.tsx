import { PagedList } from "@/components/screens/paged-list";
import { ListingCard } from "@/features/listings/components/listing-card";
import { useCardColumns } from "@/hooks/use-card-columns";
import { useGo } from "@/hooks/use-go";
import { useWholeWindow } from "@/hooks/use-whole-window";

import { useSavedListings } from "../api/saved";
import { useOrigin } from "../use-origin";
import { ResultsSkeleton } from "./results";

export function SavedListings() {
  useWholeWindow();
  const go = useGo();
  const { origin } = useOrigin({ asks: false });
  return (
    <PagedList
      query={useSavedListings()}
      columns={useCardColumns()}
      renderItem={(listing) => (
        <ListingCard listing={listing} from={origin} onPress={() => go.navigate("Listing", { id: listing.id })} />
      )}
      skeleton={<ResultsSkeleton />}
      empty={{
        icon: "heart-outline",
        title: "Nothing is saved yet",
        message: "Tap the heart on a listing to keep it here.",
        action: { label: "Find equipment", onPress: () => go.popToTop() },
      }}
    />
  );
}
