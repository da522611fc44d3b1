import type { PaymentMethod } from "@peer-rental/core/payments";

import { useAddMethod } from "../api/methods";
import { type TokenOption, TokenSheet } from "./token-sheet";

const OPTIONS: TokenOption[] = [
  { token: "card_ok", label: "Debit card", note: "Works every time" },
  { token: "bank_ok", label: "Checking account", note: "Clears in four business days" },
  { token: "card_declined", label: "Card that is declined", note: "Refuses every payment" },
  { token: "card_timeout", label: "Card with a slow bank", note: "Times out, then works when you try again" },
  { token: "card_capture_fails", label: "Card that fails at approval", note: "Takes a hold, refuses the charge" },
  { token: "bank_returned", label: "Account that bounces", note: "Pays, then the bank takes it back" },
  { token: "bank_unverified", label: "Account that needs verifying", note: "Can pay after two days" },
  { token: "card_dispute_won", label: "Card that disputes half", note: "Disputes after 3 days, and loses after 30" },
];
const CARD_OPTIONS = OPTIONS.filter(({ token }) => token.startsWith("card_"));

interface AddMethodSheetProps {
  cardsOnly?: boolean;
  onAdded?: (method: PaymentMethod) => void;
  onClose: () => void;
}

export function AddMethodSheet({ cardsOnly, onAdded, onClose }: AddMethodSheetProps) {
  const add = useAddMethod();
  function onSuccess(method: PaymentMethod) {
    onAdded?.(method);
    onClose();
  }
  return (
    <TokenSheet
      title={cardsOnly ? "Add a card" : "Add a payment method"}
      purpose="payment"
      options={cardsOnly ? CARD_OPTIONS : OPTIONS}
      saving={add}
      onSave={(token) => add.mutate({ body: { token } }, { onSuccess })}
      onClose={onClose}
    />
  );
}
