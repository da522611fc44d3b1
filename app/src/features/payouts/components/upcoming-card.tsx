import { useState } from "react";

import type { UpcomingEarning } from "@peer-rental/core/payouts";

import { PillButton } from "@/components/ui/pill-button";
import { TintedCard } from "@/components/ui/tinted-card";
import { MoneyLine } from "@/features/payments/components/money-line";
import { SubjectLink } from "@/features/payments/components/subject-link";
import { describeDay } from "@/utils/instants";

const SHOWN_AT_FIRST = 4;

interface UpcomingCardProps {
  title: string;
  earnings: UpcomingEarning[];
  asAdmin?: boolean;
}

export function UpcomingCard({ title, earnings, asAdmin }: UpcomingCardProps) {
  const [showsAll, setShowsAll] = useState(false);
  if (earnings.length === 0) return null;

  const shown = showsAll ? earnings : earnings.slice(0, SHOWN_AT_FIRST);
  return (
    <TintedCard title={title}>
      {shown.map(({ subject, title, amount, expectedAt, heldBecause }) => (
        <SubjectLink key={subject.id} subject={subject} asAdmin={asAdmin}>
          <MoneyLine
            label={title}
            amount={amount}
            notes={[
              heldBecause ?? (expectedAt ? `Payout on ${describeDay(expectedAt)}` : "Payout 48 hours after handover"),
            ]}
          />
        </SubjectLink>
      ))}
      {shown.length < earnings.length && (
        <PillButton kind="text" label={`Show all ${earnings.length}`} onPress={() => setShowsAll(true)} />
      )}
    </TintedCard>
  );
}
