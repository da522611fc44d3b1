import { Screen } from "@/components/screens/screen";
import { ListingReviews } from "@/features/reviews/components/listing-reviews";
import type { ScreenProps } from "@/hooks/use-go";

export default function ListingReviewsScreen({ route }: ScreenProps<"ListingReviews">) {
  return (
    <Screen title="Reviews">
      <ListingReviews id={route.params.id} />
    </Screen>
  );
}
