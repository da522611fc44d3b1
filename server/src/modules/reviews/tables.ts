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
      createdAt: Date;
    };
    /** A renter's review counts for each listing in the booking. */
    listingReviews: { listingId: string; reviewId: string };
  }
}
