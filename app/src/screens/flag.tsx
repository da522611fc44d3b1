import { Screen } from "@/components/screens/screen";
import { TakeDownButton } from "@/features/listings/components/take-down-button";
import { FlagDetail } from "@/features/moderation/components/flag-detail";
import { RemoveReviewButton } from "@/features/reviews/components/remove-review-button";
import type { ScreenProps } from "@/hooks/use-go";

export default function FlagScreen({ route }: ScreenProps<"Flag">) {
  return (
    <Screen title="Flag">
      <FlagDetail
        id={route.params.id}
        listingAction={(id) => <TakeDownButton listingId={id} />}
        reviewAction={(id) => <RemoveReviewButton reviewId={id} />}
      />
    </Screen>
  );
}
