import { Text } from "react-native-paper";

import { type QuoteStatus, type QuoteSummary, isOpenQuote } from "@peer-rental/core/quotes";
import { describeSpan } from "@peer-rental/core/time";

import { PersonLine } from "@/components/ui/portrait";
import { FactRow } from "@/components/ui/rows";
import { StarsTag, Tag } from "@/components/ui/tag";
import type { Tone } from "@/components/ui/tone";
import { describeInstant } from "@/utils/instants";

export const isAskedOfMe = (quote: QuoteSummary): boolean => quote.other.id === quote.renterId;

const STATUS_TAGS: Record<QuoteStatus, { renter: string; owner?: string; tone: Tone }> = {
  requested: { renter: "Waiting for the owner", owner: "Needs your answer", tone: "warning" },
  sent: { renter: "Ready for you", owner: "Waiting for the renter", tone: "info" },
  accepted: { renter: "Accepted", tone: "success" },
  declined: { renter: "Declined", tone: "neutral" },
  expired: { renter: "Expired", tone: "neutral" },
};

/** Who asked for what, and where it stands. `brief` cuts a long request short. */
export function QuoteHead({ quote, brief }: { quote: QuoteSummary; brief?: boolean }) {
  const { other, request, start, end, status, expiresAt } = quote;
  const { renter, owner = renter, tone } = STATUS_TAGS[status];
  return (
    <>
      <Tag tone={tone} label={isAskedOfMe(quote) ? owner : renter} />
      <PersonLine person={other}>
        <StarsTag {...other} />
      </PersonLine>
      <Text variant="bodyLarge" numberOfLines={brief ? 2 : undefined}>
        {request}
      </Text>
      {start && end ? <FactRow icon="calendar-month-outline">Wanted {describeSpan({ start, end })}</FactRow> : null}
      {isOpenQuote(status) && <FactRow icon="clock-outline">Open until {describeInstant(expiresAt)}</FactRow>}
    </>
  );
}
