import { StyleSheet, useWindowDimensions } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  type Listing,
  type ListingSummary,
  leadPrice,
} from "@peer-rental/core/listings";
import { countOf } from "@peer-rental/core/text";

import { PillButton } from "@/components/ui/pill-button";
import { PersonLine } from "@/components/ui/portrait";
import { Column, Row } from "@/components/ui/stack";
import { StarsTag, Tag } from "@/components/ui/tag";
import { PhotoStrip } from "@/features/media/components/photo-strip";
import { useGo } from "@/hooks/use-go";
import { COLUMN_WIDTH, GUTTER, TARGET } from "@/lib/theme";

import { InstantTag } from "../instant-tag";
import { PriceText } from "../price-text";

interface ListingIntroProps {
  /** A list's summary has no description or condition. */
  listing: ListingSummary & Partial<Pick<Listing, "description" | "condition">>;
  isInstant?: boolean;
}

/** What the item is, and whose. */
export function ListingIntro({ listing, isInstant }: ListingIntroProps) {
  const { id, photos, owner, badge, condition, description, reviewCount } = listing;
  const go = useGo();
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * GUTTER;
  // The edge of the next photo shows that there are more.
  const width = photos.length > 1 ? room * 0.88 : room;
  return (
    <>
      <PhotoStrip urls={photos} width={width} height={Math.min(width * 0.7, 320)} />
      <Column>
        <Text variant="headlineSmall" role="heading" aria-level={2}>
          {listing.title}
        </Text>
        <PriceText large>{leadPrice(listing)}</PriceText>
        <Row wrap>
          <Tag label={CATEGORY_LABELS[listing.category]} />
          {condition && <Tag tone="neutral" label={`${CONDITION_LABELS[condition]} condition`} />}
          {isInstant && <InstantTag />}
          {badge ? <Tag tone="success" icon="tag-outline" label={badge} /> : null}
        </Row>
        <TouchableRipple role="button" onPress={() => go.navigate("Person", { id: owner.id })} style={styles.owner}>
          <PersonLine person={owner}>
            {owner.idVerified && <Tag tone="success" icon="check-decagram-outline" label="Verified" />}
            <StarsTag {...owner} />
          </PersonLine>
        </TouchableRipple>
        {description ? <Text variant="bodyLarge">{description}</Text> : null}
        {reviewCount > 0 && (
          <Row>
            <Column>
              <StarsTag {...listing} />
            </Column>
            <PillButton
              kind="text"
              label={`Read ${countOf(reviewCount, "review")}`}
              onPress={() => go.navigate("ListingReviews", { id })}
            />
          </Row>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ owner: { minHeight: TARGET, justifyContent: "center" } });
