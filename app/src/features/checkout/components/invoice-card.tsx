import { Divider } from "react-native-paper";

import { formatCents } from "@peer-rental/core/money";
import type { CartItem, OwnerBill } from "@peer-rental/core/projects";
import { describeSpan } from "@peer-rental/core/time";

import { PersonLine } from "@/components/ui/portrait";
import { FigureRow } from "@/components/ui/rows";
import { Column } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { ProblemText } from "@/components/ui/typography";
import { FeeRows } from "@/features/projects/components/fee-rows";

export const InvoiceCard = ({ title, bill, items }: { title: string; bill: OwnerBill; items: CartItem[] }) => (
  <TintedCard title={title}>
    <PersonLine person={bill.owner} />
    <Divider />
    {items.map((item) => (
      <Column key={item.id} gap={2}>
        <FigureRow
          label={item.title}
          note={[describeSpan(item), item.reason ?? item.chargedAs, item.deliveryLabel ?? "Pickup"].join(" · ")}
          value={formatCents(item.subtotal)}
        />
        {item.problem ? <ProblemText>{item.problem}</ProblemText> : null}
      </Column>
    ))}
    <FeeRows totals={bill} />
  </TintedCard>
);
