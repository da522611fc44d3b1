import { useState } from "react";
import { TouchableRipple } from "react-native-paper";

import type { UpcomingEarning } from "@peer-rental/core/payouts";

import { PillButton } from "@/components/ui/pill-button";
import { TintedCard } from "@/components/ui/tinted-card";
import { MoneyLine } from "@/features/payments/components/money-line";
import { useOpenSubject } from "@/features/payments/components/use-open-subject";
import { TARGET } from "@/lib/theme";
import { describeDay } from "@/utils/instants";

const SHOWN_AT_FIRST = 4;

export function UpcomingCard({ title, earnings }: { title: string; earnings: UpcomingEarning[] }) {
  const [showsAll, setShowsAll] = useState(false);
  const openSubject = useOpenSubject();
  if (earnings.length === 0) return null;

  const shown = showsAll ? earnings : earnings.slice(0, SHOWN_AT_FIRST);
  return (
    <TintedCard title={title}>
      {shown.map(({ subject, title, amount, expectedAt, heldBecause }) => (
        <TouchableRipple key={subject.id} role="button" style={{ minHeight: TARGET }} onPress={openSubject(subject)}>
          <MoneyLine
            label={title}
            amount={amount}
            notes={[
              heldBecause ?? (expectedAt ? `Payout on ${describeDay(expectedAt)}` : "Payout 48 hours after handover"),
            ]}
          />
        </TouchableRipple>
      ))}
      {shown.length < earnings.length && (
        <PillButton kind="text" label={`Show all ${earnings.length}`} onPress={() => setShowsAll(true)} />
      )}
    </TintedCard>
  );
}
