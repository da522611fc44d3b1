import { type Cents, formatPrice } from "@peer-rental/core/money";
import type { PayoutSummary } from "@peer-rental/core/payouts";
import { wall } from "@peer-rental/core/time";

import { ColumnChart } from "@/components/charts/column-chart";
import { PillButton } from "@/components/ui/pill-button";
import { TintedCard } from "@/components/ui/tinted-card";
import { useSaveStatement } from "@/features/reports/api/reports";
import { useGo } from "@/hooks/use-go";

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

/** The last few months, with the latest statement. Every other year is in the full report. */
export function EarningsCard({ months, statementYears: [year] }: Pick<PayoutSummary, "months" | "statementYears">) {
  const go = useGo();
  const reportButton = (
    <PillButton
      kind="tonal"
      icon="chart-box-outline"
      label="By month and by item"
      onPress={() => go.navigate("Earnings")}
    />
  );
  if (year === undefined) return reportButton;
  return (
    <TintedCard
      title="Earnings by month"
      footer={
        <>
          {reportButton}
          <StatementButton year={year} />
        </>
      }
    >
      <ColumnChart
        title="Earnings by month"
        bars={months.map(({ month, earned }) => ({ label: wall(month).format("MMM"), value: earned }))}
        describeValue={inWholeDollars}
      />
    </TintedCard>
  );
}
