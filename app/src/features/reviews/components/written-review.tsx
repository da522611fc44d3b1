import { Text } from "react-native-paper";

import type { Review } from "@peer-rental/core/reviews";

import { PersonLine } from "@/components/ui/portrait";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { describeDay } from "@/utils/instants";

import { Stars } from "./stars";

export const WrittenReview = ({ review, title }: { review: Review; title?: string }) => (
  <TintedCard title={title}>
    <PersonLine person={review.author}>
      <Stars stars={review.stars} />
    </PersonLine>
    {review.text ? <Text variant="bodyLarge">{review.text}</Text> : null}
    <Muted variant="bodySmall">
      {review.side === "renter" ? "Renter" : "Owner"} · {describeDay(review.createdAt)}
    </Muted>
  </TintedCard>
);
