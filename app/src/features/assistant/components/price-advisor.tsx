import { useState } from "react";
import { Text } from "react-native-paper";

import { type ItemToPrice, MARKET_DAYS, MARKET_MILES, type Market } from "@peer-rental/core/assistant";
import { type Rates, priceLine } from "@peer-rental/core/listings";
import { formatPrice } from "@peer-rental/core/money";
import { countOf } from "@peer-rental/core/text";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { ButtonPair } from "@/components/ui/action-bar";
import { BarRow } from "@/components/ui/bar-row";
import { Callout } from "@/components/ui/callout";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { messageOf } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

import { useMarket, useSuggestPrice } from "../api/assistant";
import { SourceTag } from "./source-tag";

interface PriceAdvisorProps {
  /** Undefined until the listing has a category. */
  item: ItemToPrice | undefined;
  /** The daily rate that the form holds now. */
  current?: number;
  onApply: (rates: Rates) => void;
}

/** The "Suggest price" button and its panel. The form's rates change only when the owner taps Apply. */
export function PriceAdvisor({ item, current, onApply }: PriceAdvisorProps) {
  const [isOpen, setIsOpen] = useState(false);
  const advice = useSuggestPrice();
  const rates = advice.data?.rates;
  const close = () => setIsOpen(false);

  function ask() {
    if (!item) return showToast("Choose a category first.");
    setIsOpen(true);
    advice.mutate({ body: item });
  }

  function apply(chosen: Rates) {
    onApply(chosen);
    close();
  }

  return (
    <>
      <PillButton kind="tonal" icon="creation" label="Suggest price" onPress={ask} />
      {isOpen && item && (
        <BottomSheet
          title="Price advice"
          onClose={close}
          footer={
            <ButtonPair
              secondary={{ label: "Set my own rates", onPress: close }}
              primary={rates ? { label: "Apply", onPress: () => apply(rates) } : undefined}
            />
          }
        >
          <MarketCard item={item} current={current} suggested={rates?.rateDay} />
          {advice.isPending && <CardSkeletons count={1} lines={2} />}
          {advice.error && (
            <Callout
              tone="warning"
              title={messageOf(advice.error)}
              message="You can still set your rates yourself."
              action={{ label: "Ask again", kind: "outlined", onPress: ask }}
            />
          )}
          {advice.data && (
            <TintedCard>
              <SourceTag madeWithAi={advice.data.madeWithAi} />
              {rates && <Text variant="titleMedium">{priceLine({ ...rates, forRent: true })}</Text>}
              <Text variant="bodyMedium">{advice.data.explanation}</Text>
            </TintedCard>
          )}
        </BottomSheet>
      )}
    </>
  );
}

interface ComparedRates {
  current?: number;
  suggested?: number;
}

const MarketCard = ({ item, ...rates }: ComparedRates & { item: ItemToPrice }) => (
  <Loaded query={useMarket(item)} skeleton={<CardSkeletons count={1} />}>
    {(market) => <MarketChart market={market} {...rates} />}
  </Loaded>
);

function MarketChart({
  market: { count, basis, figures },
  current = 0,
  suggested = 0,
}: ComparedRates & { market: Market }) {
  if (!figures)
    return (
      <Callout
        message={`There are too few comparable listings within ${MARKET_MILES} mi to show a market (${count} found).`}
      />
    );

  const scale = Math.max(figures.high, current, suggested);
  const bar = (label: string, rate: number, quiet = true) => (
    <BarRow label={label} figure={formatPrice(rate)} share={rate / scale} quiet={quiet} />
  );
  return (
    <TintedCard title="Daily rates nearby">
      {bar("Lowest", figures.low)}
      {bar("Median", figures.median)}
      {bar("Highest", figures.high)}
      {current > 0 && bar("Yours now", current, false)}
      {suggested > 0 && bar("Suggested", suggested, false)}
      <Muted>
        {basis === "similar" ? countOf(count, "similar listing") : `${countOf(count, "listing")} in this category`}{" "}
        within {MARKET_MILES} mi, booked {Math.round(figures.bookedShare * 100)}% of the next {MARKET_DAYS} days.
      </Muted>
    </TintedCard>
  );
}
