import { Fragment } from "react";
import { Divider, Text } from "react-native-paper";

import { formatCents } from "@peer-rental/core/money";
import { type Quote, isOpenQuote } from "@peer-rental/core/quotes";
import { describeSpan } from "@peer-rental/core/time";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import type { PillButtonProps } from "@/components/ui/pill-button";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { ProblemText } from "@/components/ui/typography";
import { FeeRows } from "@/features/projects/components/fee-rows";
import { useGo } from "@/hooks/use-go";
import { describeInstant } from "@/utils/instants";

import { useAcceptQuote, useQuote } from "../api/quotes";
import { useDeclineButton } from "../use-decline-button";
import { MessageButton } from "./message-button";
import { OfferForm } from "./offer-form";
import { QuoteHead, isAskedOfMe } from "./quote-head";

const Offer = ({ quote }: { quote: Quote }) => (
  <TintedCard title="The quote">
    {quote.note ? <Text variant="bodyLarge">{quote.note}</Text> : null}
    {quote.lines.map((line) => (
      <Fragment key={line.listingId + line.start}>
        <FigureRow label={line.title} note={describeSpan(line)} value={formatCents(line.price)} />
        {line.problem ? <ProblemText>{line.problem}</ProblemText> : null}
      </Fragment>
    ))}
    {isAskedOfMe(quote) ? (
      <>
        <Divider />
        <FigureRow strong label="You earn" value={formatCents(quote.total)} />
      </>
    ) : (
      <FeeRows totals={quote.bill} />
    )}
  </TintedCard>
);

function useNextStep(quote: Quote): PillButtonProps | undefined {
  const go = useGo();
  const accept = useAcceptQuote();
  const openProject = ({ projectId }: Quote) => projectId && go.navigate("Project", { id: projectId });

  if (isAskedOfMe(quote) || quote.status === "requested") return undefined;
  if (quote.status === "sent") {
    const onPress = () => accept.mutate({ params: { id: quote.id } }, { onSuccess: openProject });
    return { label: "Accept and fill cart", busy: accept.isPending, onPress };
  }
  if (quote.projectId) return { label: "Open the cart", onPress: () => openProject(quote) };
  return { label: "Ask for a new quote", onPress: () => go.navigate("RequestQuote", { id: quote.ownerId }) };
}

function QuoteSheet({ quote }: { quote: Quote }) {
  const declineButton = useDeclineButton(quote);
  const primary = useNextStep(quote);
  const secondary = isOpenQuote(quote.status) ? declineButton : undefined;
  return (
    <>
      <ScrollBody>
        <TintedCard>
          <QuoteHead quote={quote} />
          <MessageButton quote={quote} />
        </TintedCard>
        {quote.lines.length > 0 && <Offer quote={quote} />}
        {(quote.status === "sent" || quote.status === "accepted") && (
          <Callout
            message={`These prices are for all the items together, on these dates, checked out by ${describeInstant(quote.expiresAt)}. The dates are not reserved until the booking is approved.`}
          />
        )}
      </ScrollBody>
      {(primary ?? secondary) && <ActionBar primary={primary} secondary={secondary} />}
    </>
  );
}

export const QuoteDetail = ({ id }: { id: string }) => (
  <Loaded query={useQuote(id)}>
    {(quote) =>
      isAskedOfMe(quote) && quote.status === "requested" ? <OfferForm quote={quote} /> : <QuoteSheet quote={quote} />
    }
  </Loaded>
);
