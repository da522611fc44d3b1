import { useState } from "react";

import { formatCents } from "@peer-rental/core/money";
import { SALE_HOLD_HOURS, type Sale, type SaleAction } from "@peer-rental/core/sales";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { askToConfirm } from "@/components/ui/overlay/prompts";
import { PillButton, type PillButtonProps } from "@/components/ui/pill-button";
import { FactRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { useMe } from "@/features/accounts/api/account";
import { ReasonSheet } from "@/features/moderation/components/reason-sheet";
import { MoneyTimeline } from "@/features/payments/components/money-timeline";
import { describeInstant } from "@/utils/instants";

import { useSaleAction } from "../api/sales";
import { SaleCard } from "./sale-card";

function outlookOf({ status, confirmed, actions, problem, payoutAt }: Sale): string | null {
  if (problem) return `Support is looking into this, and the payout waits: “${problem}”`;
  if (status === "confirming") return "The bank hasn't answered yet. This page will change when it does.";
  if (actions.includes("confirm"))
    return "Confirm the sale to give the buyer the address. Until the handover, either of you can cancel.";
  if (status === "paid" && !confirmed) return "The address shows here once the seller confirms the sale.";
  if (status === "paid") return "Agree a time in a message. The seller marks the handover when the item changes hands.";
  return payoutAt && `The seller is paid on ${describeInstant(payoutAt)}, unless the buyer reports a problem first.`;
}

export function SaleDetail({ sale, messaging }: { sale: Sale; messaging: Pick<PillButtonProps, "busy" | "onPress"> }) {
  const { id } = useMe();
  const other = id === sale.buyerId ? "seller" : id === sale.ownerId ? "buyer" : null;
  const outlook = outlookOf(sale);
  return (
    <>
      <ScrollBody>
        <SaleCard sale={sale}>
          {sale.pickupAddress ? <FactRow icon="map-marker-outline">{sale.pickupAddress}</FactRow> : null}
        </SaleCard>
        {outlook ? <Callout tone={sale.problem ? "warning" : "info"} message={outlook} /> : null}
        {other && !sale.buyer.isFormer && !sale.owner.isFormer && (
          <PillButton kind="tonal" icon="chat-outline" label={`Message the ${other}`} {...messaging} />
        )}
        {sale.money.length > 0 && (
          <TintedCard title="Money">
            <MoneyTimeline events={sale.money} />
          </TintedCard>
        )}
      </ScrollBody>
      {sale.actions.length > 0 && <SaleActions sale={sale} />}
    </>
  );
}

function SaleActions({ sale }: { sale: Sale }) {
  const [sheet, setSheet] = useState<"report" | "refund" | "pay">();
  const [confirm, handover, cancel] = [useSaleAction("confirm"), useSaleAction("handover"), useSaleAction("cancel")];
  const [report, settle] = [useSaleAction("report", { quiet: true }), useSaleAction("settle", { quiet: true })];
  const params = { id: sale.id };
  const [price, total] = [formatCents(sale.price), formatCents(sale.total)];
  const close = () => setSheet(undefined);

  async function confirmHandover() {
    const message = `After this the sale can't be cancelled. You are paid ${price} in ${SALE_HOLD_HOURS} hours.`;
    if (await askToConfirm({ title: "Has the buyer got it?", message, confirmLabel: "Yes, handed over" }))
      handover.mutate({ params });
  }

  async function confirmCancel() {
    const message = `All ${total} goes back to the buyer, and the item is listed again.`;
    if (await askToConfirm({ title: "Cancel this sale?", message, confirmLabel: `Refund ${total}`, destructive: true }))
      cancel.mutate({ params });
  }

  const offered = (action: SaleAction, button: PillButtonProps) => (sale.actions.includes(action) ? button : undefined);
  return (
    <>
      <ActionBar
        secondary={
          offered("cancel", {
            label: "Cancel the sale",
            busy: cancel.isPending,
            onPress: () => void confirmCancel(),
          }) ??
          offered("report", { label: "Report a problem", onPress: () => setSheet("report") }) ??
          offered("settle", { label: "Refund the buyer", onPress: () => setSheet("refund") })
        }
        primary={
          offered("confirm", {
            label: "Confirm the sale",
            busy: confirm.isPending,
            onPress: () => confirm.mutate({ params }),
          }) ??
          offered("handover", {
            label: "Mark handed over",
            busy: handover.isPending,
            onPress: () => void confirmHandover(),
          }) ??
          offered("settle", { label: "Pay the seller", onPress: () => setSheet("pay") })
        }
      />
      {sheet === "report" && (
        <ReasonSheet
          title="Report a problem"
          message="Support will look into it, and the seller isn't paid meanwhile."
          confirmLabel="Send to support"
          draft={`sale-problem:${sale.id}`}
          onSend={(reason) => report.mutateAsync({ params, body: { reason } })}
          onClose={close}
        />
      )}
      {(sheet === "refund" || sheet === "pay") && (
        <ReasonSheet
          title={sheet === "refund" ? "Refund the buyer" : "Pay the seller"}
          message="Both sides see your reason."
          confirmLabel={sheet === "refund" ? `Refund ${total}` : `Pay ${price}`}
          onSend={(reason) => settle.mutateAsync({ params, body: { outcome: sheet, reason } })}
          onClose={close}
        />
      )}
    </>
  );
}
