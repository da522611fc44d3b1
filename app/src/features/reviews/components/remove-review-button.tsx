import { useState } from "react";

import { PillButton } from "@/components/ui/pill-button";
import { ReasonSheet } from "@/features/moderation/components/reason-sheet";

import { useRemoveReview } from "../api/reviews";

export function RemoveReviewButton({ reviewId: id }: { reviewId: string }) {
  const remove = useRemoveReview();
  const [isAskingReason, setIsAskingReason] = useState(false);
  return (
    <>
      <PillButton
        kind="danger"
        icon="eye-off-outline"
        label="Remove the review"
        onPress={() => setIsAskingReason(true)}
      />
      {isAskingReason && (
        <ReasonSheet
          title="Remove this review"
          message="It leaves every list and rating for good. Its author is told this reason."
          confirmLabel="Remove"
          destructive
          onSend={(reason) => remove.mutateAsync({ params: { id }, body: { reason } })}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </>
  );
}
