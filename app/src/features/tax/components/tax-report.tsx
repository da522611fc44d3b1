import { useState } from "react";
import { Divider } from "react-native-paper";

import { formatCents } from "@peer-rental/core/money";
import { wall } from "@peer-rental/core/time";

import { Stepper } from "@/components/dates/stepper";
import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { NothingHere } from "@/components/screens/states";
import { ActionBar } from "@/components/ui/action-bar";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";

import { useSaveTaxReport, useTaxReport } from "../api/tax";

export function TaxReport() {
  const [chosenMonth, setChosenMonth] = useState<string>();
  const saving = useSaveTaxReport();
  return (
    <Loaded query={useTaxReport(chosenMonth)}>
      {({ month, places, tax }) => (
        <>
          <ScrollBody>
            <Stepper
              unit="month"
              title={wall(month).format("MMMM YYYY")}
              onStep={(by) => setChosenMonth(wall(month).add(by, "month").format("YYYY-MM"))}
            />
            {places.length === 0 ? (
              <NothingHere icon="percent-outline" title="No tax in this month" message="Step to another month." />
            ) : (
              <TintedCard title="Tax by place">
                {places.map(({ place, percent, ...sums }) => (
                  <FigureRow
                    key={`${place} ${percent}`}
                    label={`${place} at ${percent}%`}
                    note={`On ${formatCents(sums.taxable)}`}
                    value={formatCents(sums.tax)}
                  />
                ))}
                <Divider />
                <FigureRow strong label="Total" value={formatCents(tax)} />
                <Muted variant="bodySmall">What was charged in this month, less what was refunded in it.</Muted>
              </TintedCard>
            )}
          </ScrollBody>
          {places.length > 0 && (
            <ActionBar
              primary={{
                label: "Download as CSV",
                icon: "tray-arrow-down",
                busy: saving.isPending,
                onPress: () => saving.mutate({ query: { month } }),
              }}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
