import { useState } from "react";
import { Icon, Text } from "react-native-paper";

import type { PaymentMethod } from "@peer-rental/core/payments";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { NothingHere } from "@/components/screens/states";
import { ActionBar } from "@/components/ui/action-bar";
import { MoreMenu } from "@/components/ui/overlay/more-menu";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { Fill, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted, ProblemText } from "@/components/ui/typography";
import { messageOf } from "@/lib/api-client";
import { GAP, useColors } from "@/lib/theme";

import { useChooseDefault, usePaymentMethods, useRemoveMethod } from "../api/methods";
import { AddMethodSheet } from "./add-method-sheet";

function MethodCard({ method: { id, kind, label, isDefault, isWaiting } }: { method: PaymentMethod }) {
  const chooseDefault = useChooseDefault();
  const remove = useRemoveMethod();

  async function confirmRemoval() {
    const message = "Refunds of earlier payments still go back to it.";
    if (await askToConfirm({ title: `Remove ${label}?`, message, confirmLabel: "Remove", destructive: true })) {
      remove.mutate({ params: { id } });
    }
  }

  const makeDefault = {
    icon: "star-outline",
    label: "Make default",
    onPress: () => chooseDefault.mutate({ params: { id } }),
  };
  const removal = { icon: "delete-outline", label: "Remove", onPress: () => void confirmRemoval() };
  return (
    <TintedCard>
      <Row gap={12}>
        <Icon source={kind === "card" ? "credit-card-outline" : "bank-outline"} size={28} color={useColors().primary} />
        <Fill gap={4}>
          <Text variant="titleMedium">{label}</Text>
          {kind === "bank" && <Muted>A rental with a deposit also needs a card.</Muted>}
          {isWaiting && <Tag tone="warning" icon="clock-outline" label="Waiting to be verified" />}
          {isDefault && <Tag label="Default" />}
        </Fill>
        <MoreMenu subject={label} choices={isDefault ? [removal] : [makeDefault, removal]} />
      </Row>
      {remove.error && <ProblemText>{messageOf(remove.error)}</ProblemText>}
    </TintedCard>
  );
}

export function SavedMethods() {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Loaded query={usePaymentMethods()} skeleton={<CardSkeletons count={2} lines={2} />}>
      {({ items }) => (
        <>
          <ScrollBody gap={GAP}>
            {items.map((method) => (
              <MethodCard key={method.id} method={method} />
            ))}
            {items.length === 0 && (
              <NothingHere
                icon="credit-card-outline"
                title="No payment method yet"
                message="Add a debit card or a checking account to book. Refunds go back the same way."
              />
            )}
          </ScrollBody>
          <ActionBar primary={{ icon: "plus", label: "Add a payment method", onPress: () => setIsAdding(true) }} />
          {isAdding && <AddMethodSheet onClose={() => setIsAdding(false)} />}
        </>
      )}
    </Loaded>
  );
}
