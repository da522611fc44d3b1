import { useState } from "react";

import { formatCents } from "@peer-rental/core/money";
import { OPERATOR_AMOUNTS, OPERATOR_COUNTS, type OperatorFigures } from "@peer-rental/core/reports";

import { Loaded } from "@/components/screens/loaded";
import { NothingHere } from "@/components/screens/states";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";

import { useMoneyReport, useSaveMoneyReport } from "../api/reports";
import { type FigureColumn, FigureTable, useHasTableRoom } from "./figure-table";
import { monthRows } from "./month-rows";
import { YearReport } from "./year-report";

const columnsOf = (labels: Partial<Record<keyof OperatorFigures, string>>, describe: (value: number) => string) =>
  (Object.entries(labels) as [keyof OperatorFigures, string][]).map(([key, label]) => ({
    key,
    label,
    valueOf: (figures: OperatorFigures) => describe(figures[key]),
  })) satisfies FigureColumn<OperatorFigures>[];

const COLUMNS = [...columnsOf(OPERATOR_COUNTS, String), ...columnsOf(OPERATOR_AMOUNTS, formatCents)];

const usedBy = (figures: OperatorFigures) => COLUMNS.filter(({ key }) => figures[key] !== 0);

const FiguresCard = ({
  title,
  figures,
  columns = usedBy(figures),
}: {
  title: string;
  figures: OperatorFigures;
  columns?: typeof COLUMNS;
}) => (
  <TintedCard title={title}>
    {columns.map(({ label, valueOf }) => (
      <FigureRow key={label} label={label} value={valueOf(figures)} />
    ))}
  </TintedCard>
);

/** For admins: the marketplace's year, from the ledger. */
export function MoneyReport() {
  const [chosenYear, setChosenYear] = useState<number>();
  const query = useMoneyReport(chosenYear);
  const saving = useSaveMoneyReport();
  const hasTableRoom = useHasTableRoom();
  return (
    <Loaded query={query}>
      {(report) => {
        const { year, total } = report;
        const months = monthRows(report.months);
        const busyMonths = months.filter(({ figures }) => usedBy(figures).length > 0);
        const download = { busy: saving.isPending, onPress: () => saving.mutate({ query: { year } }) };
        return (
          <YearReport
            report={report}
            isLoading={query.isPlaceholderData}
            onChooseYear={setChosenYear}
            download={busyMonths.length > 0 ? download : undefined}
          >
            {busyMonths.length === 0 ? (
              <NothingHere
                icon="chart-box-outline"
                title={`No money moved in ${year}`}
                message="Step to another year."
              />
            ) : (
              <>
                {hasTableRoom ? (
                  <TintedCard title="By month">
                    <FigureTable subject="Month" columns={COLUMNS} rows={months} total={total} />
                  </TintedCard>
                ) : (
                  <>
                    <FiguresCard title="The whole year" figures={total} columns={COLUMNS} />
                    {busyMonths.reverse().map(({ key, name, figures }) => (
                      <FiguresCard key={key} title={name} figures={figures} />
                    ))}
                  </>
                )}
                <Muted variant="bodySmall">
                  Gross value is all that was charged, with fees and tax, before refunds. Fees count when a booking or
                  sale ends. Plan costs and support&apos;s refunds are what the marketplace paid itself.
                </Muted>
              </>
            )}
          </YearReport>
        );
      }}
    </Loaded>
  );
}
