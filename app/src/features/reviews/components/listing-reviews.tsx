import { Text } from "react-native-paper";

import { countOf } from "@peer-rental/core/text";

import { Loaded } from "@/components/screens/loaded";
import { PagedList } from "@/components/screens/paged-list";
import { Fill, Row } from "@/components/ui/stack";
import { StarsTag } from "@/components/ui/tag";
import { Muted } from "@/components/ui/typography";
import { useListing } from "@/features/listings/api/listings";

import { useListingReviews } from "../api/reviews";
import { WrittenReview } from "./written-review";

export function ListingReviews({ id }: { id: string }) {
  const reviews = useListingReviews(id);
  return (
    <Loaded query={useListing(id)}>
      {(listing) => (
        <PagedList
          query={reviews}
          header={
            <Row>
              <Fill gap={0}>
                <Text variant="titleMedium">{listing.title}</Text>
                <Muted>{countOf(listing.reviewCount, "review")}</Muted>
              </Fill>
              <StarsTag {...listing} />
            </Row>
          }
          renderItem={(review) => <WrittenReview review={review} />}
          empty={{
            icon: "star-outline",
            title: "No reviews yet",
            message: "Renters can write one after their rental.",
          }}
        />
      )}
    </Loaded>
  );
}
