import { Callout } from "@/components/ui/callout";
import { useGo } from "@/hooks/use-go";

import { usePayoutAccount } from "../api/payouts";
import { BankAccount } from "./payout-account-card";

/** Shows only while the owner can't be paid. */
export function BankReminder() {
  const go = useGo();
  const account = usePayoutAccount().data;
  if (account?.status === "failed") return <BankAccount account={account} />;
  if (account?.status !== "missing") return null;
  return (
    <Callout
      icon="bank-outline"
      message="Your earnings wait until we know where to send them."
      action={{ label: "Set up payouts", kind: "outlined", onPress: () => go.navigate("Payouts") }}
    />
  );
}
