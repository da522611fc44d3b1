import type { ReactNode } from "react";
import { View } from "react-native";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { FactRow, LinkRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { useMe } from "@/features/accounts/api/account";
import { PhotoStrip } from "@/features/media/components/photo-strip";
import { useGo } from "@/hooks/use-go";
import { describeDay } from "@/utils/instants";

import { useAccountRecord } from "../api/accounts";
import { AccountSummary } from "./account-summary";
import { SuspensionButton } from "./suspension-button";

const IDENTITY_WORDS = { pending: "waiting for review", approved: "approved", refused: "refused" };

/** All that support staff know of one user. Children are the user's money and bookings. */
export function AccountFile({ id, children }: { id: string; children: ReactNode }) {
  const go = useGo();
  const isMine = useMe().id === id;
  return (
    <Loaded query={useAccountRecord(id)}>
      {({ identity, ...account }) => (
        <ScrollBody>
          <TintedCard>
            <AccountSummary account={account} />
            <FactRow icon="calendar-outline">Joined {describeDay(account.createdAt)}</FactRow>
          </TintedCard>
          {children}
          {identity && (
            <TintedCard title="Identity documents">
              <FactRow icon="card-account-details-outline">
                {identity.legalName}, {IDENTITY_WORDS[identity.status]}
              </FactRow>
              <PhotoStrip urls={identity.photos} label="ID photo" />
            </TintedCard>
          )}
          <View>
            <LinkRow
              icon="flag-outline"
              label="Disputes and flags"
              onPress={() => go.push("FlagQueue", { userId: id })}
            />
            <LinkRow
              icon="history"
              label="Refunds and other admin actions"
              onPress={() => go.push("AuditLog", { userId: id })}
            />
          </View>
          {account.standing !== "deleted" && !isMine && <SuspensionButton account={account} />}
        </ScrollBody>
      )}
    </Loaded>
  );
}
