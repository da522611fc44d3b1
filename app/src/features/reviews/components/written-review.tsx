import { Text } from "react-native-paper";

import type { Review } from "@peer-rental/core/reviews";

import { IconAction } from "@/components/ui/icon-action";
import { PersonLine } from "@/components/ui/portrait";
import { Fill, Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useMeQuery } from "@/features/accounts/api/account";
import { useGo } from "@/hooks/use-go";
import { describeDay } from "@/utils/instants";

import { Stars } from "./stars";

export function WrittenReview({ review, title }: { review: Review; title?: string }) {
  const { id, author, hiddenUntil } = review;
  const go = useGo();
  const me = useMeQuery().data;
  return (
    <TintedCard title={title}>
      <PersonLine person={author}>
        <Stars stars={review.stars} />
      </PersonLine>
      {review.text ? <Text variant="bodyLarge">{review.text}</Text> : null}
      {hiddenUntil ? (
        <Muted>Only you can see this until they write theirs, or until {describeDay(hiddenUntil)}.</Muted>
      ) : null}
      <Row>
        <Fill>
          <Muted variant="bodySmall">
            {review.side === "renter" ? "Renter" : "Owner"} · {describeDay(review.createdAt)}
          </Muted>
        </Fill>
        {me && me.id !== author.id && (
          <IconAction
            icon="flag-outline"
            label={`Report the review by ${author.displayName}`}
            onPress={() => go.navigate("Report", { subject: "review", id })}
          />
        )}
      </Row>
    </TintedCard>
  );
}
