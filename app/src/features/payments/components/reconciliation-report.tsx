import { formatCents } from "@peer-rental/core/money";
import { type Difference, MAX_DIFFERENCES } from "@peer-rental/core/payments";
import { countOf } from "@peer-rental/core/text";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted, ProblemText } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { messageOf } from "@/lib/api-client";
import { describeInstant } from "@/utils/instants";

import { useReconciliation } from "../api/books";
import { AccountRow } from "./ledger-entries";

function DifferenceCard({ difference: { key, subject, ours, theirs } }: { difference: Difference }) {
  const go = useGo();
  const openBooking = subject?.type === "booking" ? () => go.navigate("AdminBooking", { id: subject.id }) : undefined;
  return (
    <TintedCard title={key === "cash" ? "Cash balance" : "Operation"} onPress={openBooking}>
      <FigureRow label="Our records" value={ours} />
      <FigureRow label="The provider" value={theirs} />
      {key !== "cash" && <Muted variant="bodySmall" selectable>{`Key ${key}`}</Muted>}
    </TintedCard>
  );
}

function Verdict({ count, checkedAt }: { count: number; checkedAt: string }) {
  const checked = `Checked ${describeInstant(checkedAt)}.`;
  if (count === 0) return <Callout tone="success" title="The books agree to the cent" message={checked} />;
  return (
    <Callout
      tone="danger"
      title={count < MAX_DIFFERENCES ? countOf(count, "difference") : `${count} differences or more`}
      message={`${checked} Money that was moving just then can show here, so check again before you act.`}
    />
  );
}

export function ReconciliationReport() {
  const query = useReconciliation();
  return (
    <Loaded query={query}>
      {({ differences, compared, inFlight, ledgerCash, providerCash, balances, checkedAt }) => (
        <>
          <ScrollBody>
            <Verdict count={differences.length} checkedAt={checkedAt} />
            {differences.map((difference) => (
              <DifferenceCard key={difference.key} difference={difference} />
            ))}
            <TintedCard title="Against the provider">
              <FigureRow label="Cash in our ledger" value={formatCents(ledgerCash)} />
              <FigureRow label="Cash at the provider" value={formatCents(providerCash)} />
              <FigureRow label="Operations compared" value={String(compared)} />
              <FigureRow label="Still under way" note="Not compared yet" value={String(inFlight)} />
            </TintedCard>
            <TintedCard title="Balances">
              {balances.length === 0 && <Muted>No money has moved yet.</Muted>}
              {balances.map(({ account, balance }) => (
                <AccountRow key={account} account={account} amount={balance} />
              ))}
            </TintedCard>
          </ScrollBody>
          <ActionBar primary={{ label: "Check again", busy: query.isFetching, onPress: () => void query.refetch() }}>
            {query.error && <ProblemText>{messageOf(query.error)}</ProblemText>}
          </ActionBar>
        </>
      )}
    </Loaded>
  );
}
