import type { Generated } from "kysely";

import type { Side } from "@peer-rental/core/bookings";

declare module "../../db/schema.ts" {
  interface Tables {
    reviews: {
      id: string;
      bookingId: string;
      authorId: string;
      /** The person reviewed. */
      subjectId: string;
      side: Side;
      stars: number;
      text: string;
      /** Null once others can read it, and it counts in ratings. */
      hiddenUntil: Date | null;
      /** Support staff took it down. */
      isRemoved: Generated<boolean>;
      createdAt: Date;
    };
    /** A renter's review counts for each listing in the booking. */
    listingReviews: { listingId: string; reviewId: string };
  }
}
