import { useState } from "react";
import { Text } from "react-native-paper";

import { formatCents } from "@peer-rental/core/money";
import { type Earnings, INCOME_KINDS, INCOME_LABELS, type OwnerFigures } from "@peer-rental/core/reports";
import { countOf } from "@peer-rental/core/text";

import { Loaded } from "@/components/screens/loaded";
import { NothingHere } from "@/components/screens/states";
import { FirstFew } from "@/components/ui/more";
import { FigureRow } from "@/components/ui/rows";
import { Column } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";

import { useEarnings, useSaveStatement } from "../api/reports";
import { type FigureColumn, FigureTable, useHasTableRoom } from "./figure-table";
import { monthRows } from "./month-rows";
import { RentalsElsewhere } from "./rentals-elsewhere";
import { YearReport } from "./year-report";

const ITEMS_AT_FIRST = 25;

const describeShare = (share: number) => (share > 0 && share < 0.005 ? "under 1%" : `${Math.round(share * 100)}%`);

const COLUMNS: FigureColumn<OwnerFigures>[] = [
  ...INCOME_KINDS.map((kind) => ({
    label: INCOME_LABELS[kind],
    valueOf: (figures: OwnerFigures) => formatCents(figures[kind]),
  })),
  { label: "Earned", valueOf: ({ earned }) => formatCents(earned) },
  { label: "Days rented", valueOf: ({ daysRented }) => String(daysRented) },
  { label: "Days elsewhere", valueOf: ({ daysElsewhere }) => String(daysElsewhere) },
  { label: "In use", valueOf: ({ daysOffered, shareInUse }) => (daysOffered > 0 ? describeShare(shareInUse) : "–") },
];

function describeUse({ daysRented, daysElsewhere, daysOffered, shareInUse }: OwnerFigures): string | null {
  if (daysOffered === 0) return null;
  const elsewhere = daysElsewhere > 0 ? `, ${daysElsewhere} elsewhere` : "";
  return `${countOf(daysRented, "day")} rented${elsewhere} · ${describeShare(shareInUse)} in use`;
}

interface BreakdownProps {
  subject: string;
  rows: { key: string; name: string; figures: OwnerFigures }[];
  total?: OwnerFigures;
}

function Breakdown({ subject, rows, total }: BreakdownProps) {
  const hasTableRoom = useHasTableRoom();
  if (rows.length === 0) return null;
  return (
    <TintedCard title={`By ${subject.toLowerCase()}`}>
      <FirstFew items={rows} count={ITEMS_AT_FIRST}>
        {(shown) =>
          hasTableRoom ? (
            <FigureTable subject={subject} columns={COLUMNS} rows={shown} total={total} />
          ) : (
            shown.map(({ key, name, figures }) => (
              <FigureRow key={key} label={name} note={describeUse(figures)} value={formatCents(figures.earned)} />
            ))
          )
        }
      </FirstFew>
    </TintedCard>
  );
}

function YearFigures({ earnings: { year, total, months, items, elsewhere } }: { earnings: Earnings }) {
  const hasTableRoom = useHasTableRoom();
  if (total.earned === 0 && items.length === 0 && elsewhere.count === 0) {
    const message = "What you earn shows here once a rental or sale is over.";
    return <NothingHere icon="chart-box-outline" title={`Nothing earned in ${year}`} message={message} />;
  }
  const parts = hasTableRoom ? [] : INCOME_KINDS.filter((kind) => total[kind] > 0);
  return (
    <>
      <TintedCard title={`Earned in ${year}`}>
        <Column gap={0}>
          <Text variant="displaySmall">{formatCents(total.earned)}</Text>
          {total.daysOffered > 0 && <Muted>{describeUse(total)}</Muted>}
        </Column>
        {parts.map((kind) => (
          <FigureRow key={kind} label={INCOME_LABELS[kind]} value={formatCents(total[kind])} />
        ))}
      </TintedCard>
      <Breakdown
        subject="Month"
        rows={monthRows(months.filter(({ earned, daysOffered }) => earned > 0 || daysOffered > 0))}
        total={total}
      />
      <Breakdown
        subject="Item"
        rows={items.map(({ listingId, title, quantity, ...figures }) => ({
          key: listingId,
          name: quantity > 1 ? `${title} (${quantity} units)` : title,
          figures,
        }))}
      />
      {elsewhere.count > 0 && <RentalsElsewhere year={year} elsewhere={elsewhere} />}
      <Muted variant="bodySmall">
        Money counts when it is earned, 48 hours after a return. “In use” is the share of days so far on which each unit
        was out, here or elsewhere.
      </Muted>
    </>
  );
}

/** An owner's year, by month and by item. */
export function EarningsReport() {
  const [chosenYear, setChosenYear] = useState<number>();
  const query = useEarnings(chosenYear);
  const saving = useSaveStatement();
  return (
    <Loaded query={query}>
      {(earnings) => (
        <YearReport
          report={earnings}
          isLoading={query.isPlaceholderData}
          onChooseYear={setChosenYear}
          download={{ busy: saving.isPending, onPress: () => saving.mutate({ query: { year: earnings.year } }) }}
        >
          <YearFigures earnings={earnings} />
        </YearReport>
      )}
    </Loaded>
  );
}
