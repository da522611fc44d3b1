import { useState } from "react";

import type { PayoutAccount } from "@peer-rental/core/payouts";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { Callout } from "@/components/ui/callout";
import { PillButton } from "@/components/ui/pill-button";
import { FactRow } from "@/components/ui/rows";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { type TokenOption, TokenSheet } from "@/features/payments/components/token-sheet";
import { showToast } from "@/lib/toast";

import { usePayoutAccount, useSetPayoutAccount } from "../api/payouts";

const OPTIONS: TokenOption[] = [
  { token: "bank_ok", label: "Checking account", note: "Transfers arrive in two days" },
  { token: "bank_closed", label: "Closed account", note: "Transfers fail" },
  { token: "bank_returned", label: "Account that bounces", note: "Transfers arrive, then come back" },
];

function BankDetailsSheet({ hadFailed, onClose }: { hadFailed: boolean; onClose: () => void }) {
  const saving = useSetPayoutAccount(() => {
    showToast(hadFailed ? "Saved. We are sending your money again." : "Bank details saved.");
    onClose();
  });
  return (
    <TokenSheet
      purpose="payout"
      title="Where should we pay you?"
      options={OPTIONS}
      saving={saving}
      onSave={(token) => saving.mutate({ body: { token } })}
      onClose={onClose}
    />
  );
}

export function BankAccount({ account: { status, label, failure } }: { account: PayoutAccount }) {
  const [isEditing, setIsEditing] = useState(false);
  const onPress = () => setIsEditing(true);
  return (
    <>
      {status === "failed" && (
        <Callout
          tone="danger"
          title={`We couldn't pay into ${label}`}
          message={`${failure} Your money is safe, and is sent again once you update your details.`}
          action={{ label: "Update bank details", onPress }}
        />
      )}
      {status === "missing" && (
        <TintedCard title="Bank account" footer={<PillButton label="Add bank details" onPress={onPress} />}>
          <Muted>You are paid by bank transfer, 48 hours after each rental is returned.</Muted>
        </TintedCard>
      )}
      {status === "ready" && (
        <TintedCard
          title="Bank account"
          footer={<PillButton kind="outlined" label="Change bank account" onPress={onPress} />}
        >
          <FactRow icon="bank-outline">{label}</FactRow>
          <Tag tone="success" icon="check" label="Ready for payouts" />
        </TintedCard>
      )}
      {isEditing && <BankDetailsSheet hadFailed={status === "failed"} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function PayoutAccountCard() {
  return (
    <Loaded query={usePayoutAccount()} skeleton={<CardSkeletons count={1} />}>
      {(account) => <BankAccount account={account} />}
    </Loaded>
  );
}
