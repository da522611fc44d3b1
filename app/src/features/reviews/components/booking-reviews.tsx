import type { Booking } from "@peer-rental/core/bookings";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { NothingHere } from "@/components/screens/states";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { useGo } from "@/hooks/use-go";

import { useBookingReviews } from "../api/reviews";
import { VerdictForm } from "./verdict-form";
import { WrittenReview } from "./written-review";

/** The form while the viewer may still write, and otherwise what the two sides wrote. */
export function BookingReviews({ booking }: { booking: Booking }) {
  const go = useGo();
  const reviews = useBookingReviews(booking.id);
  const isMine = ({ side }: { side: string }) => side === booking.side;
  if (booking.actions.includes("review") && !reviews.data?.some(isMine)) return <VerdictForm booking={booking} />;

  return (
    <Loaded query={reviews}>
      {(written) => (
        <>
          <ScrollBody>
            {written.map((review) => (
              <WrittenReview key={review.id} review={review} title={isMine(review) ? "Your review" : "Their review"} />
            ))}
            {written.length > 0 && !booking.reviewed && !written.some(isMine) && (
              <Callout tone="neutral" message="The time to write your own review has passed." />
            )}
            {written.length === 0 && !booking.reviewed && (
              <NothingHere
                icon="star-outline"
                title="Nothing to review yet"
                message="You can write a review once the booking is completed, usually two days after the return."
              />
            )}
          </ScrollBody>
          <ActionBar
            primary={{ label: "Back to the booking", onPress: () => go.popTo("Booking", { id: booking.id }) }}
          />
        </>
      )}
    </Loaded>
  );
}
