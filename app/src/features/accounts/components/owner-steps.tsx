import type { ReactNode } from "react";
import { Text } from "react-native-paper";

import type { IdentityCheck } from "@peer-rental/core/accounts";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { Heading } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { useServerStatus } from "@/hooks/use-server-status";

import { useMe } from "../api/account";
import { useIdentityCheck } from "../api/identity";
import { IdentityForm } from "./identity-form";

const NOBODY_REVIEWS =
  "In the demo, you are support too. Switch to the admin in the demo panel, approve this in the identity queue, and come back.";

function IdentityStep({ check, isVerified }: { check: IdentityCheck | null; isVerified: boolean }) {
  const isDemo = useServerStatus().data?.mode === "demo";
  if (isVerified) return <Callout tone="success" title="Verified" message="You can list equipment." />;
  if (check?.status === "pending") {
    return (
      <Callout
        icon="clock-outline"
        title="In review"
        message={isDemo ? NOBODY_REVIEWS : "Our support staff have your documents. Their answer will be in your inbox."}
      />
    );
  }
  return (
    <>
      {check?.reason ? <Callout tone="warning" title="We couldn't verify that" message={check.reason} /> : null}
      <IdentityForm legalName={check?.legalName ?? ""} />
    </>
  );
}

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
            <IdentityStep check={check} isVerified={idVerified} />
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
