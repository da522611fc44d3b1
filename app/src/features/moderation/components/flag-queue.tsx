import { useState } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import type { Flag } from "@peer-rental/core/moderation";

import { PagedList } from "@/components/screens/paged-list";
import { ChoiceChips } from "@/components/ui/form/choices";
import { PersonLine } from "@/components/ui/portrait";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useWideGrid } from "@/hooks/use-card-columns";
import { useGo } from "@/hooks/use-go";
import { GUTTER } from "@/lib/theme";

import { useFlags } from "../api/flags";
import { FlagHeading } from "./flag-heading";

const STATUSES = [
  { value: "open", label: "Open" },
  { value: "closed", label: "Closed" },
] as const;

const EMPTY = {
  open: { icon: "check-all", title: "No open flags", message: "Reports, disputes and payment warnings appear here." },
  closed: { icon: "flag-outline", title: "No closed flags", message: "A flag moves here once it is dealt with." },
};

function FlagList({ status, userId }: { status: Flag["status"]; userId?: string }) {
  const go = useGo();
  return (
    <PagedList
      query={useFlags(status, userId)}
      columns={useWideGrid()}
      empty={EMPTY[status]}
      renderItem={(flag) => (
        <TintedCard onPress={() => go.navigate("Flag", { id: flag.id })}>
          <FlagHeading flag={flag} />
          <Text variant="bodyLarge" numberOfLines={3}>
            {flag.reason}
          </Text>
          {flag.payer && flag.owner ? (
            <>
              <PersonLine person={flag.payer}>
                <Muted>{flag.saleId ? "Buyer" : "Renter"}</Muted>
              </PersonLine>
              <PersonLine person={flag.owner}>
                <Muted>{flag.saleId ? "Seller" : "Owner"}</Muted>
              </PersonLine>
            </>
          ) : (
            flag.user && <PersonLine person={flag.user} />
          )}
        </TintedCard>
      )}
    />
  );
}

/** With `userId`, only the flags about that user. */
export function FlagQueue({ userId }: { userId?: string }) {
  const [status, setStatus] = useState<Flag["status"]>("open");
  return (
    <>
      <ChoiceChips label="Status" choices={STATUSES} value={status} onChange={setStatus} style={styles.filter} />
      <FlagList key={status} status={status} userId={userId} />
    </>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: GUTTER, paddingTop: GUTTER } });
