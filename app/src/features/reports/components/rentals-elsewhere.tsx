import { View } from "react-native";
import { Text } from "react-native-paper";

import { formatCents } from "@peer-rental/core/money";
import type { Earnings } from "@peer-rental/core/reports";
import { countOf } from "@peer-rental/core/text";
import { describeSpan } from "@peer-rental/core/time";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { NextPage } from "@/components/ui/more";
import { FigureRow, LinkRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { useGo } from "@/hooks/use-go";

import { useRentalsElsewhere } from "../api/reports";

export function RentalsElsewhere({ year, elsewhere: { count, paid } }: Pick<Earnings, "year" | "elsewhere">) {
  const go = useGo();
  const query = useRentalsElsewhere(year);
  return (
    <TintedCard title="Rented elsewhere">
      <FigureRow
        strong
        label={countOf(count, "rental")}
        note="Paid to you directly, so not in your earnings or the CSV"
        value={formatCents(paid)}
      />
      <Loaded query={query} skeleton={<CardSkeletons count={1} />}>
        {(rentals) => (
          <View>
            {rentals.map((rental) => (
              <LinkRow
                key={rental.id}
                icon="account-outline"
                label={rental.title}
                note={`${rental.name} · ${describeSpan(rental)}`}
                trailing={
                  rental.paid === null ? undefined : <Text variant="bodyMedium">{formatCents(rental.paid)}</Text>
                }
                onPress={() => go.navigate("OutsideRental", { id: rental.id })}
              />
            ))}
          </View>
        )}
      </Loaded>
      <NextPage of={query} label="More rentals" />
    </TintedCard>
  );
}
