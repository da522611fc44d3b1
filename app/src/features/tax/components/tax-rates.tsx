import { useState } from "react";

import type { TaxRate } from "@peer-rental/core/tax";

import { PagedList } from "@/components/screens/paged-list";
import { ActionBar } from "@/components/ui/action-bar";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { useGo } from "@/hooks/use-go";

import { useTaxRates } from "../api/tax";
import { RateSheet } from "./rate-sheet";

export function TaxRates() {
  const go = useGo();
  const rates = useTaxRates();
  const [edited, setEdited] = useState<Partial<TaxRate>>();
  return (
    <>
      <PagedList
        query={rates}
        empty={{
          icon: "percent-outline",
          title: "No sales tax is charged",
          message: "Add a rate for a state or a ZIP code. It is taken on rentals, delivery and sales picked up there.",
        }}
        renderItem={(rate) => (
          <TintedCard onPress={() => setEdited(rate)} spokenLabel={`${rate.place}, ${rate.name}, ${rate.percent}%`}>
            <FigureRow strong label={rate.place} note={rate.name} value={`${rate.percent}%`} />
          </TintedCard>
        )}
      />
      {rates.data && (
        <ActionBar
          secondary={{ label: "Monthly report", onPress: () => go.navigate("TaxReport") }}
          primary={{ label: "Add a rate", onPress: () => setEdited({}) }}
        />
      )}
      {edited && <RateSheet rate={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
