import { type Cents, formatPrice } from "@peer-rental/core/money";
import type { PayoutSummary } from "@peer-rental/core/payouts";
import { wall } from "@peer-rental/core/time";

import { ColumnChart } from "@/components/charts/column-chart";
import { PillButton } from "@/components/ui/pill-button";
import { TintedCard } from "@/components/ui/tinted-card";

import { useSaveStatement } from "../api/payouts";

const inWholeDollars = (amount: Cents) => formatPrice(Math.round(amount / 100) * 100);

function StatementButton({ year }: { year: number }) {
  const statement = useSaveStatement();
  return (
    <PillButton
      kind="outlined"
      icon="tray-arrow-down"
      label={`${year} statement (CSV)`}
      busy={statement.isPending}
      onPress={() => statement.mutate({ query: { year } })}
    />
  );
}

export function EarningsCard({ months, statementYears }: Pick<PayoutSummary, "months" | "statementYears">) {
  if (statementYears.length === 0) return null;
  return (
    <TintedCard
      title="Earnings by month"
      footer={statementYears.map((year) => (
        <StatementButton key={year} year={year} />
      ))}
    >
      <ColumnChart
        title="Earnings by month"
        bars={months.map(({ month, earned }) => ({ label: wall(month).format("MMM"), value: earned }))}
        describeValue={inWholeDollars}
      />
    </TintedCard>
  );
}
