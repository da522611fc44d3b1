import { type ReactNode, useState } from "react";

import { type Cents, formatCents } from "@peer-rental/core/money";

import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { Muted, ProblemText } from "@/components/ui/typography";
import { useIsOnline } from "@/lib/network";

import { MethodChooser } from "./method-chooser";
import { TestModeTag } from "./token-sheet";

interface PaySheetProps {
  /** The chosen method is remembered while the sheet is hidden, so that a retry is the same request. */
  visible: boolean;
  title: string;
  amount: Cents;
  /** The button's words before the amount. */
  actionLabel?: string;
  methodsLabel?: string;
  cardsOnly?: boolean;
  busy: boolean;
  problem?: string | null;
  onPay: (methodId: string) => void;
  onClose: () => void;
  /** Shown below the methods. As a function, it is given the chosen one. */
  children?: ReactNode | ((methodId: string | undefined) => ReactNode);
}

export function PaySheet(props: PaySheetProps) {
  const { visible, title, amount, actionLabel = "Pay", cardsOnly, busy, problem, onPay, onClose, children } = props;
  const [methodId, setMethodId] = useState<string>();
  const [triedId, setTriedId] = useState<string>();
  const isOnline = useIsOnline();
  if (!visible) return null;

  function pay() {
    setTriedId(methodId);
    if (methodId) onPay(methodId);
  }

  // One method's refusal must not stand under another.
  const isProblemCurrent = !busy && (triedId ?? methodId) === methodId;
  const footer = (
    <>
      {problem && isProblemCurrent ? <ProblemText>{problem}</ProblemText> : null}
      {!isOnline && <Muted>You can pay once you are back online.</Muted>}
      <PillButton
        icon="lock"
        label={`${actionLabel} ${formatCents(amount)}`}
        busy={busy}
        disabled={!methodId || !isOnline}
        onPress={pay}
      />
    </>
  );
  return (
    <BottomSheet title={title} eyebrow={<TestModeTag />} footer={footer} onClose={onClose}>
      <MethodChooser value={methodId} onChange={setMethodId} label={props.methodsLabel} cardsOnly={cardsOnly} />
      {typeof children === "function" ? children(methodId) : children}
    </BottomSheet>
  );
}
