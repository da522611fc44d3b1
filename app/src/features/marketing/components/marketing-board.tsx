import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { BADGE } from "@peer-rental/core/marketing";

import { PagedList } from "@/components/screens/paged-list";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ChoiceChips } from "@/components/ui/form/choices";
import { LinkRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { StorefrontCode } from "@/features/storefronts/components/storefront-code";
import { useWideGrid } from "@/hooks/use-card-columns";
import { useGo } from "@/hooks/use-go";
import { GUTTER } from "@/lib/theme";

import { useListingPerformance } from "../api/marketing";
import { GUIDES } from "../guides";
import { PerformanceCard } from "./performance-card";

const VIEWS = [
  { value: "listings", label: "Your listings" },
  { value: "sharing", label: "Sharing and guides" },
] as const;

function Performance() {
  const go = useGo();
  return (
    <PagedList
      query={useListingPerformance()}
      columns={useWideGrid()}
      header={
        <Muted variant="bodySmall">
          Feature puts a listing first on your storefront, and Badge marks it “{BADGE}”. Both are free. A person counts
          as one view a day.
        </Muted>
      }
      renderItem={(listing) => <PerformanceCard listing={listing} />}
      empty={{
        icon: "chart-bar",
        title: "No listings yet",
        action: { label: "New listing", onPress: () => go.navigate("ListingEditor") },
      }}
    />
  );
}

function Sharing() {
  const go = useGo();
  return (
    <ScrollBody>
      <StorefrontCode />
      <TintedCard title="Guides">
        <View>
          {GUIDES.map(({ slug, icon, title }) => (
            <LinkRow key={slug} icon={icon} label={title} onPress={() => go.navigate("Guide", { slug })} />
          ))}
        </View>
      </TintedCard>
    </ScrollBody>
  );
}

export function MarketingBoard() {
  const [view, setView] = useState<(typeof VIEWS)[number]["value"]>("listings");
  return (
    <>
      <ChoiceChips label="Show" choices={VIEWS} value={view} onChange={setView} style={styles.views} />
      {view === "listings" ? <Performance /> : <Sharing />}
    </>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: GUTTER, paddingTop: GUTTER } });
