import { View } from "react-native";
import { Text } from "react-native-paper";

import { BADGE, type ListingPerformance, type Promotion } from "@peer-rental/core/marketing";

import { PagedList } from "@/components/screens/paged-list";
import { BarRow } from "@/components/ui/bar-row";
import { ToggleRow } from "@/components/ui/form/toggle";
import { LinkRow } from "@/components/ui/rows";
import { Column } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Heading, Muted } from "@/components/ui/typography";
import { StorefrontCode } from "@/features/storefronts/components/storefront-code";
import { useGo } from "@/hooks/use-go";

import { useListingPerformance, usePromoteListing } from "../api/marketing";
import { GUIDES } from "../guides";

export function MarketingBoard() {
  const go = useGo();
  const query = useListingPerformance();
  // One scale for every bar, so that listings can be compared down the page.
  const scale = Math.max(1, ...(query.data ?? []).flatMap(({ views, bookings }) => [views, bookings]));

  const header = (
    <Column>
      <StorefrontCode />
      <TintedCard title="Guides">
        <View>
          {GUIDES.map(({ slug, icon, title }) => (
            <LinkRow key={slug} icon={icon} label={title} onPress={() => go.navigate("Guide", { slug })} />
          ))}
        </View>
      </TintedCard>
      <Heading>How your listings are doing</Heading>
      <Muted>A person counts as one view a day. Promotions are free, and search stays in order of price.</Muted>
    </Column>
  );

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={(listing) => <PerformanceCard listing={listing} scale={scale} />}
      empty={{
        icon: "chart-bar",
        title: "No listings yet",
        action: { label: "New listing", onPress: () => go.navigate("ListingEditor") },
      }}
    />
  );
}

function PerformanceCard({ listing, scale }: { listing: ListingPerformance; scale: number }) {
  const { mutate, isPending } = usePromoteListing();
  const toggle = (name: keyof Promotion, label: string) => (
    <ToggleRow
      label={label}
      spokenLabel={`${label}: ${listing.title}`}
      value={listing[name]}
      disabled={isPending}
      onChange={(value) => mutate({ params: { id: listing.id }, body: { [name]: value } })}
    />
  );
  return (
    <TintedCard>
      <Text variant="titleMedium">
        {listing.title}
        {!listing.active && " (off)"}
      </Text>
      <BarRow quiet label="Views" figure={String(listing.views)} share={listing.views / scale} />
      <BarRow label="Bookings" figure={String(listing.bookings)} share={listing.bookings / scale} />
      <View>
        {toggle("featured", "Feature on the storefront")}
        {toggle("badged", `“${BADGE}” badge`)}
      </View>
    </TintedCard>
  );
}
