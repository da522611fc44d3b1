import { useState } from "react";
import { StyleSheet } from "react-native";

import { PagedList } from "@/components/screens/paged-list";
import { ChoiceChips } from "@/components/ui/form/choices";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useWideGrid } from "@/hooks/use-card-columns";
import { useGo } from "@/hooks/use-go";
import { GUTTER } from "@/lib/theme";

import { useClaimQueue } from "../api/claims";
import { ClaimHead } from "./claim-record";

const VIEWS = [
  { value: false, label: "Open" },
  { value: true, label: "Decided" },
];

export function ClaimQueue() {
  const go = useGo();
  const [decided, setDecided] = useState(false);
  return (
    <>
      <ChoiceChips label="Claims to show" choices={VIEWS} value={decided} onChange={setDecided} style={styles.filter} />
      <PagedList
        query={useClaimQueue(decided)}
        columns={useWideGrid()}
        empty={{
          icon: "shield-check-outline",
          title: decided ? "No decided claims" : "No claims are waiting",
          message: decided ? "A claim moves here once it is approved or denied." : "New ones show here, oldest first.",
        }}
        renderItem={(claim) => (
          <TintedCard onPress={() => go.navigate("ClaimDecision", { id: claim.id })}>
            <ClaimHead claim={claim} />
            <Muted numberOfLines={2}>
              {claim.owner.displayName}: {claim.description}
            </Muted>
          </TintedCard>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: GUTTER, paddingTop: GUTTER } });
