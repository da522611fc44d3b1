import { View } from "react-native";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { LinkRow } from "@/components/ui/rows";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { useGo } from "@/hooks/use-go";

import { useQueueCounts } from "../api/flags";

const QUEUES = [
  { key: "identities", screen: "IdentityQueue", icon: "card-account-details-outline", label: "Identity queue" },
  { key: "claims", screen: "ClaimQueue", icon: "shield-alert-outline", label: "Claims queue" },
  { key: "flags", screen: "FlagQueue", icon: "flag-outline", label: "Flag queue" },
] as const;

const RECORDS = [
  {
    screen: "AdminSearch",
    icon: "account-search-outline",
    label: "Find a person or booking",
    note: "See where their money is",
  },
  {
    screen: "MoneyReport",
    icon: "chart-box-outline",
    label: "Money report",
    note: "Bookings, fees and costs by month",
  },
  { screen: "Reconciliation", icon: "scale-balance", label: "Reconciliation", note: "The ledger against the provider" },
  { screen: "TaxRates", icon: "percent-outline", label: "Sales tax", note: "Rates, and the monthly report" },
  { screen: "AuditLog", icon: "history", label: "Audit log", note: "What admins did, and why" },
] as const;

const Waiting = ({ count }: { count: number }) => (
  <View>{count > 0 ? <Tag tone="warning" label={`${count} waiting`} /> : <Tag tone="success" label="Clear" />}</View>
);

export function AdminHome() {
  const go = useGo();
  return (
    <Loaded query={useQueueCounts()}>
      {(counts) => (
        <ScrollBody>
          <TintedCard title="Queues">
            {QUEUES.map(({ key, screen, ...row }) => (
              <LinkRow
                key={key}
                {...row}
                trailing={<Waiting count={counts[key]} />}
                onPress={() => go.navigate(screen)}
              />
            ))}
          </TintedCard>
          <TintedCard title="Records">
            {RECORDS.map(({ screen, ...row }) => (
              <LinkRow key={screen} {...row} onPress={() => go.navigate(screen)} />
            ))}
          </TintedCard>
        </ScrollBody>
      )}
    </Loaded>
  );
}
