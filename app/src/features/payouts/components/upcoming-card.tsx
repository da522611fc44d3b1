import type { UpcomingEarning } from "@peer-rental/core/payouts";

import { FirstFew } from "@/components/ui/more";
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

const describeWait = ({ heldBecause, expectedAt }: UpcomingEarning) =>
  heldBecause ?? (expectedAt ? `Payout on ${describeDay(expectedAt)}` : "Payout 48 hours after handover");

export function UpcomingCard({ title, earnings, asAdmin }: UpcomingCardProps) {
  if (earnings.length === 0) return null;
  return (
    <TintedCard title={title}>
      <FirstFew items={earnings} count={SHOWN_AT_FIRST}>
        {(shown) =>
          shown.map((earning) => (
            <SubjectLink key={earning.subject.id} subject={earning.subject} asAdmin={asAdmin}>
              <MoneyLine label={earning.title} amount={earning.amount} notes={[describeWait(earning)]} />
            </SubjectLink>
          ))
        }
      </FirstFew>
    </TintedCard>
  );
}
