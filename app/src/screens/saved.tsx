import { Screen } from "@/components/screens/screen";
import { SavedListings } from "@/features/search/components/saved-listings";

export default function SavedScreen() {
  return (
    <Screen title="Saved">
      <SavedListings />
    </Screen>
  );
}
