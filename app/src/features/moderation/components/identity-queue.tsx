import { useState } from "react";
import { Text } from "react-native-paper";

import type { WaitingIdentity } from "@peer-rental/core/moderation";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { PagedList } from "@/components/screens/paged-list";
import { ButtonPair } from "@/components/ui/action-bar";
import { IconAction } from "@/components/ui/icon-action";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { PersonLine } from "@/components/ui/portrait";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { PhotoStrip } from "@/features/media/components/photo-strip";
import { useWideGrid } from "@/hooks/use-card-columns";
import { useGo } from "@/hooks/use-go";
import { describeInstant } from "@/utils/instants";

import { useApproveIdentity, useRefuseIdentity, useWaitingIdentities } from "../api/accounts";
import { ReasonSheet } from "./reason-sheet";

function IdentityCard({ check, onRefuse }: { check: WaitingIdentity; onRefuse: () => void }) {
  const { id, user, legalName } = check;
  const go = useGo();
  const approve = useApproveIdentity();

  async function confirmApproval() {
    const message = "The ID is valid, in date and in this name. They will be able to list equipment.";
    if (await askToConfirm({ title: `Verify ${legalName}?`, message, confirmLabel: "Verify" })) {
      approve.mutate({ params: { id } });
    }
  }

  return (
    <TintedCard>
      <PersonLine person={user}>
        <IconAction
          icon="account-search-outline"
          label={`Account of ${user.displayName}`}
          onPress={() => go.navigate("AdminUser", { id: user.id })}
        />
      </PersonLine>
      <Text variant="titleMedium">{legalName}</Text>
      <Muted>Sent {describeInstant(check.createdAt)}</Muted>
      <PhotoStrip urls={check.photos} label="ID photo" width={168} height={112} />
      <ButtonPair
        secondary={{ label: "Refuse", spokenLabel: `Refuse ${legalName}`, onPress: onRefuse }}
        primary={{
          label: "Approve",
          spokenLabel: `Approve ${legalName}`,
          busy: approve.isPending,
          onPress: () => void confirmApproval(),
        }}
      />
    </TintedCard>
  );
}

export function IdentityQueue() {
  const [refused, setRefused] = useState<WaitingIdentity>();
  const refuse = useRefuseIdentity();
  return (
    <>
      <PagedList
        query={useWaitingIdentities()}
        columns={useWideGrid()}
        renderItem={(check) => <IdentityCard check={check} onRefuse={() => setRefused(check)} />}
        skeleton={<CardSkeletons lines={4} />}
        empty={{
          icon: "check-all",
          title: "Nobody is waiting",
          message: "Documents appear here as soon as they are sent.",
        }}
      />
      {refused && (
        <ReasonSheet
          title={`Refuse ${refused.legalName}`}
          message="They will read your reason and can send new photos, so say what to put right."
          confirmLabel="Refuse documents"
          draft={`refuse-identity:${refused.id}`}
          onSend={(reason) => refuse.mutateAsync({ params: { id: refused.id }, body: { reason } })}
          onClose={() => setRefused(undefined)}
        />
      )}
    </>
  );
}
