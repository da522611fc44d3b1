import { formatCents } from "@peer-rental/core/money";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { Callout } from "@/components/ui/callout";
import { NextPage } from "@/components/ui/more";
import { FactRow, FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted, ProblemText } from "@/components/ui/typography";
import { MoneyEventLine } from "@/features/payments/components/money-timeline";
import { SubjectLink } from "@/features/payments/components/subject-link";

import { useUserMoney, useUserPayments, useUserPayouts } from "../api/payouts";
import { PayoutLine, subjectOfPayout } from "./payout-line";
import { UpcomingCard } from "./upcoming-card";

function Payments({ userId }: { userId: string }) {
  const query = useUserPayments(userId);
  return (
    <>
      <Loaded query={query} skeleton={<CardSkeletons count={1} />}>
        {(payments) =>
          payments.length === 0 ? (
            <Muted>No payments yet.</Muted>
          ) : (
            payments.map((event) => (
              <SubjectLink key={event.id} subject={event.subject} asAdmin>
                <MoneyEventLine event={event} withTitle />
              </SubjectLink>
            ))
          )
        }
      </Loaded>
      <NextPage of={query} label="Older payments" />
    </>
  );
}

function Payouts({ userId }: { userId: string }) {
  const query = useUserPayouts(userId);
  return (
    <>
      <Loaded query={query} skeleton={<CardSkeletons count={1} />}>
        {(payouts) =>
          payouts.map((payout) => (
            <SubjectLink key={payout.id} subject={subjectOfPayout(payout)} asAdmin>
              <PayoutLine payout={payout} />
            </SubjectLink>
          ))
        }
      </Loaded>
      <NextPage of={query} label="Older payouts" />
    </>
  );
}

/** For support staff: what a user owes, pays with and is paid. */
export function AdminUserMoney({ userId }: { userId: string }) {
  return (
    <Loaded query={useUserMoney(userId)} skeleton={<CardSkeletons count={1} />}>
      {({ methods, debts, account, balance, upcoming, upcomingTotal }) => (
        <>
          {debts.map(({ id, title, reason, outstanding }) => (
            <Callout key={id} tone="danger" title={`Owes ${formatCents(outstanding)} for ${title}`} message={reason} />
          ))}
          <TintedCard title="Latest payments">
            {methods.map(({ id, kind, label }) => (
              <FactRow key={id} icon={kind === "card" ? "credit-card-outline" : "bank-outline"}>
                {label}
              </FactRow>
            ))}
            <Payments userId={userId} />
          </TintedCard>
          <UpcomingCard title="Not paid out yet" earnings={upcoming} asAdmin />
          <TintedCard title="Latest payouts">
            <FactRow icon="bank-outline">{account.label ?? "No bank details"}</FactRow>
            {account.failure ? <ProblemText>{account.failure}</ProblemText> : null}
            <FigureRow label="Waiting to be sent" value={formatCents(balance)} />
            <FigureRow label="Still to be earned" value={formatCents(upcomingTotal)} />
            <Payouts userId={userId} />
          </TintedCard>
        </>
      )}
    </Loaded>
  );
}
