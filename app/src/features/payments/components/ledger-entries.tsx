import { Divider, Text } from "react-native-paper";

import { ACCOUNT_LABELS, ENTRY_LABELS, type LedgerAccount, type SubjectTotals } from "@peer-rental/core/ledger";
import { type Cents, formatCents } from "@peer-rental/core/money";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { FigureRow } from "@/components/ui/rows";
import { Column } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { describeInstant } from "@/utils/instants";

import { useLedger } from "../api/books";

const TOTALS: [keyof SubjectTotals, string][] = [
  ["charged", "Charged"],
  ["platformAdded", "Added by the platform"],
  ["refunded", "Refunded"],
  ["ownerShare", "Owner's share"],
  ["fees", "Fees"],
  ["tax", "Sales tax"],
  ["unearned", "Not earned yet"],
];

export const AccountRow = ({ account, amount }: { account: LedgerAccount; amount: Cents }) => (
  <FigureRow
    label={ACCOUNT_LABELS[account]}
    value={formatCents(Math.abs(amount)) + (amount > 0 ? " debit" : amount < 0 ? " credit" : "")}
  />
);

/** For support staff: the totals and every ledger entry of a booking or a sale. */
export function LedgerEntries({ subjectId }: { subjectId: string }) {
  return (
    <Loaded query={useLedger(subjectId)} skeleton={<CardSkeletons count={1} lines={4} />}>
      {({ entries, totals }) => (
        <TintedCard title="Ledger">
          {entries.length === 0 ? (
            <Muted>Nothing has been charged. Holds are not ledger entries.</Muted>
          ) : (
            TOTALS.map(([total, label]) => <FigureRow key={total} label={label} value={formatCents(totals[total])} />)
          )}
          {entries.map(({ id, kind, memo, postings, createdAt }) => (
            <Column key={id} gap={4}>
              <Divider />
              <Text variant="titleSmall">{ENTRY_LABELS[kind]}</Text>
              <Muted variant="bodySmall">{`${describeInstant(createdAt)} · ${memo}`}</Muted>
              {postings.map(({ line, account, amount }) => (
                <AccountRow key={line} account={account} amount={amount} />
              ))}
            </Column>
          ))}
        </TintedCard>
      )}
    </Loaded>
  );
}
