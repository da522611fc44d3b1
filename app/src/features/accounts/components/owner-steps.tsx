import type { ReactNode } from "react";
import { Text } from "react-native-paper";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Heading } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";

import { useMe } from "../api/account";
import { useIdentityCheck } from "../api/identity";
import { IdentityStep } from "./identity-step";

export function OwnerSteps({ payoutAccount }: { payoutAccount: ReactNode }) {
  const { idVerified } = useMe();
  const go = useGo();
  return (
    <Loaded query={useIdentityCheck()}>
      {({ check }) => (
        <>
          <ScrollBody>
            <Text variant="bodyLarge">Listing is free, and you commit to nothing until you approve a booking.</Text>
            <Heading>1. Verify your identity</Heading>
            <IdentityStep check={check} purpose="owning" />
            <Heading>2. Choose where you’re paid</Heading>
            {payoutAccount}
          </ScrollBody>
          <ActionBar
            secondary={{
              label: idVerified || check?.status === "pending" ? "Done" : "Finish later",
              onPress: () => go.goBack(),
            }}
            primary={idVerified ? { label: "List an item", onPress: () => go.replace("ListingEditor") } : undefined}
          />
        </>
      )}
    </Loaded>
  );
}
