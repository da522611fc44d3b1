import type { ReactNode } from "react";
import { Divider } from "react-native-paper";

import { formatCents } from "@peer-rental/core/money";
import type { CartItem, OwnerBill } from "@peer-rental/core/projects";
import { describeSpan } from "@peer-rental/core/time";

import { Callout } from "@/components/ui/callout";
import { PersonLine } from "@/components/ui/portrait";
import { FigureRow } from "@/components/ui/rows";
import { Column } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted, ProblemText } from "@/components/ui/typography";
import { InstantTag } from "@/features/listings/components/instant-tag";
import { FeeRows } from "@/features/projects/components/fee-rows";
import { describeDestination, describeHandover } from "@/features/projects/labels";

interface InvoiceCardProps {
  title: string;
  bill: OwnerBill;
  items: CartItem[];
  children: ReactNode;
}

export const InvoiceCard = ({ title, bill, items, children }: InvoiceCardProps) => (
  <TintedCard title={title}>
    <PersonLine person={bill.owner}>{bill.instant && <InstantTag />}</PersonLine>
    <Divider />
    {items.map((item) => (
      <Column key={item.id} gap={2}>
        <FigureRow
          label={item.title}
          note={[describeSpan(item), item.chargedAs, item.reason].filter(Boolean).join(" · ")}
          value={formatCents(item.subtotal)}
        />
        <Muted variant="bodySmall">{describeHandover(item)}</Muted>
        {item.deliveryLabel !== null && <Muted variant="bodySmall">To {describeDestination(item)}</Muted>}
        {item.warning ? <Callout tone="warning" message={item.warning} /> : null}
        {item.problem ? <ProblemText>{item.problem}</ProblemText> : null}
      </Column>
    ))}
    <FeeRows totals={bill} />
    {children}
  </TintedCard>
);
