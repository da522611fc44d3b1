import { Text } from "react-native-paper";

import { formatCents } from "@peer-rental/core/money";
import type { Payout, PayoutSummary } from "@peer-rental/core/payouts";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { PagedList } from "@/components/screens/paged-list";
import { FigureRow } from "@/components/ui/rows";
import { Column, Fill, Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Heading, Muted } from "@/components/ui/typography";
import { TestModeTag } from "@/features/payments/components/token-sheet";
import { useOpenSubject } from "@/features/payments/components/use-open-subject";
import { GUTTER } from "@/lib/theme";

import { usePayoutSummary, usePayouts } from "../api/payouts";
import { EarningsCard } from "./earnings-card";
import { BankAccount } from "./payout-account-card";
import { PayoutLine, subjectOfPayout } from "./payout-line";
import { UpcomingCard } from "./upcoming-card";

const BalanceCard = ({ summary: { balance, inTransit, paid, upcomingTotal } }: { summary: PayoutSummary }) => (
  <TintedCard>
    <Row>
      <Fill>
        <Heading>Balance</Heading>
      </Fill>
      <TestModeTag />
    </Row>
    <Column gap={0}>
      <Text variant="displaySmall">{formatCents(balance + inTransit)}</Text>
      <Muted>Earned, and not in your bank yet</Muted>
    </Column>
    <FigureRow label="On its way to your bank" value={formatCents(inTransit)} />
    {balance > 0 && <FigureRow label="Waiting to be sent" value={formatCents(balance)} />}
    <FigureRow label="Still to be earned" value={formatCents(upcomingTotal)} />
    <FigureRow label="Paid so far" value={formatCents(paid)} />
  </TintedCard>
);

function Summary({ summary }: { summary: PayoutSummary }) {
  const { account, upcoming } = summary;
  const needsAttention = account.status !== "ready";
  return (
    <Column gap={GUTTER}>
      {needsAttention && <BankAccount account={account} />}
      <BalanceCard summary={summary} />
      <UpcomingCard title="Held" earnings={upcoming.filter(({ heldBecause }) => heldBecause)} />
      <UpcomingCard title="Coming up" earnings={upcoming.filter(({ heldBecause }) => !heldBecause)} />
      <EarningsCard months={summary.months} statementYears={summary.statementYears} />
      {!needsAttention && <BankAccount account={account} />}
      <Heading>Transfers</Heading>
    </Column>
  );
}

function PayoutCard({ payout }: { payout: Payout }) {
  const open = useOpenSubject()(subjectOfPayout(payout));
  return (
    <TintedCard onPress={open}>
      <PayoutLine payout={payout} />
    </TintedCard>
  );
}

export function PayoutsOverview() {
  const payouts = usePayouts();
  const skeleton = <CardSkeletons lines={4} />;
  return (
    <Loaded query={usePayoutSummary()} skeleton={skeleton}>
      {(summary) => (
        <PagedList
          query={payouts}
          skeleton={skeleton}
          header={<Summary summary={summary} />}
          empty={{
            icon: "bank-transfer-in",
            title: "No payouts yet",
            message: "A payout starts 48 hours after a rental is returned, and arrives two days later.",
          }}
          renderItem={(payout) => <PayoutCard payout={payout} />}
        />
      )}
    </Loaded>
  );
}
