import type { ReactNode } from "react";

import { formatCents } from "@peer-rental/core/money";
import type { SaleStatus, SaleSummary } from "@peer-rental/core/sales";

import { PersonLine } from "@/components/ui/portrait";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import type { Tone } from "@/components/ui/tone";
import { Muted } from "@/components/ui/typography";
import { useMe } from "@/features/accounts/api/account";
import { ItemLine } from "@/features/projects/components/item-line";
import { describeDay } from "@/utils/instants";

const BADGES: Record<SaleStatus, { label: string; tone: Tone }> = {
  confirming: { label: "Confirming", tone: "warning" },
  paid: { label: "Awaiting handover", tone: "info" },
  handed_over: { label: "Handed over", tone: "success" },
  refunded: { label: "Refunded", tone: "neutral" },
};

const UNCONFIRMED = { label: "Awaiting the seller", tone: "warning" } as const;

export function SaleCard({
  sale,
  onPress,
  children,
}: {
  sale: SaleSummary;
  onPress?: () => void;
  children?: ReactNode;
}) {
  const me = useMe();
  const isSeller = me.id === sale.ownerId;
  const part = isSeller
    ? "You sold it"
    : me.id === sale.buyerId
      ? "You bought it"
      : `Sold to ${sale.buyer.displayName}`;
  return (
    <TintedCard onPress={onPress}>
      <PersonLine person={isSeller ? sale.buyer : sale.owner}>
        {sale.problem ? (
          <Tag tone="danger" label="With support" />
        ) : (
          <Tag {...(sale.status === "paid" && !sale.confirmed ? UNCONFIRMED : BADGES[sale.status])} />
        )}
      </PersonLine>
      <ItemLine title={sale.title} photo={sale.photo}>
        <Muted>
          {part} · {formatCents(sale.price)}
        </Muted>
        {sale.tax > 0 && <Muted>Sales tax · {formatCents(sale.tax)}</Muted>}
        <Muted>{describeDay(sale.createdAt)}</Muted>
      </ItemLine>
      {children}
    </TintedCard>
  );
}
