import { useState } from "react";
import { StyleSheet } from "react-native";

import { leadPrice } from "@peer-rental/core/listings";
import { formatCents } from "@peer-rental/core/money";
import type { SearchResult } from "@peer-rental/core/search";
import { countOf } from "@peer-rental/core/text";
import type { Span } from "@peer-rental/core/time";

import { DateRangeInput } from "@/components/dates/date-fields";
import { CardSkeletons } from "@/components/screens/card-skeletons";
import { ScrollBody } from "@/components/screens/scroll-body";
import { LoadFailed } from "@/components/screens/states";
import { ActionBar } from "@/components/ui/action-bar";
import { ToggleRow } from "@/components/ui/form/toggle";
import { FigureRow } from "@/components/ui/rows";
import { Column } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useMe } from "@/features/accounts/api/account";
import { useStartProject } from "@/features/projects/api/projects";
import { ItemLine } from "@/features/projects/components/item-line";
import { useGo } from "@/hooks/use-go";
import { GAP } from "@/lib/theme";
import { toggled } from "@/utils/toggled";

import { usePicks } from "../api/search";
import type { Starter } from "../starters";
import { type Origin, useOrigin } from "../use-origin";
import { useSearch } from "../use-search";

function PickCard({ listing, span }: { listing: SearchResult; span: Span | null }) {
  const go = useGo();
  const { id, title, photos, total } = listing;
  return (
    <TintedCard onPress={() => go.navigate("Listing", { id, ...span })}>
      <ItemLine title={title} photo={photos[0]}>
        <Muted>{total === undefined ? leadPrice(listing) : `${formatCents(total)} with fees`}</Muted>
      </ItemLine>
    </TintedCard>
  );
}

function Picks({ starter: { name, needs }, origin }: { starter: Starter; origin: Origin }) {
  const { radius, start, end } = useSearch().refinements;
  const [span, setSpan] = useState(start && end ? { start, end } : null);
  const [unwanted, setUnwanted] = useState<string[]>([]);
  const picks = usePicks(needs, useMe().id, { lat: origin.lat, lng: origin.lng, radius, ...span });
  const project = useStartProject("Project");

  const rows = needs.map((need, position) => ({ need, listing: picks.data?.[position] }));
  const missing = rows.filter(({ listing }) => !listing).map(({ need }) => need);
  // One listing, such as "tables and chairs", can meet two needs.
  const ids = new Set(rows.flatMap(({ need, listing }) => (listing && !unwanted.includes(need) ? listing.id : [])));
  const add = () =>
    span &&
    project.start(
      name,
      [...ids].map((listingId) => ({ listingId, ...span })),
    );

  return (
    <>
      <ScrollBody gap={GAP}>
        <DateRangeInput label="Dates" value={span} onChange={setSpan} />
        <Muted>
          The cheapest of each{span ? " that is free" : ""} within {radius} mi of {origin.name}.
        </Muted>
        {picks.data ? (
          <>
            {rows.map(
              ({ need, listing }) =>
                listing && (
                  <Column key={need} gap={0}>
                    <ToggleRow
                      label={need}
                      value={!unwanted.includes(need)}
                      onChange={() => setUnwanted(toggled(unwanted, need))}
                    />
                    <PickCard listing={listing} span={span} />
                  </Column>
                ),
            )}
            {missing.length > 0 && (
              <Column style={styles.missing}>
                {missing.map((need) => (
                  <FigureRow key={need} label={need} value={span ? "None free nearby" : "None nearby"} />
                ))}
              </Column>
            )}
          </>
        ) : picks.error ? (
          <LoadFailed error={picks.error} onRetry={() => void picks.refetch()} />
        ) : (
          <CardSkeletons count={3} lines={2} />
        )}
      </ScrollBody>
      <ActionBar
        primary={{
          label: ids.size > 0 ? `Start a project with ${countOf(ids.size, "item")}` : "Start a project",
          disabled: !span || ids.size === 0,
          busy: project.isStarting,
          onPress: add,
        }}
      >
        {!span && <Muted>Choose the dates to see what is free, and the whole price.</Muted>}
      </ActionBar>
    </>
  );
}

/** What one job needs, each with the cheapest listing nearby. */
export function StarterPicks({ starter }: { starter: Starter }) {
  const { origin } = useOrigin({ asks: false });
  return origin ? <Picks starter={starter} origin={origin} /> : null;
}

const styles = StyleSheet.create({ missing: { marginTop: GAP } });
