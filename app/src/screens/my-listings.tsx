import { Screen } from "@/components/screens/screen";
import { OwnListings } from "@/features/listings/components/own/own-listings";
import { OwnersOnly } from "@/features/listings/components/owners-only";

export default function MyListingsScreen() {
  return (
    <Screen title="My Listings">
      <OwnersOnly>
        <OwnListings />
      </OwnersOnly>
    </Screen>
  );
}
