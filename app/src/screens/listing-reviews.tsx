import { Screen } from "@/components/screens/screen";

export default function ListingReviewsScreen() {
  return <Screen title="ListingReviews">{null}</Screen>;
}
