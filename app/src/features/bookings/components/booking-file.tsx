import { useState } from "react";

import type { AdminBooking } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { FigureRow, LinkRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { LedgerEntries } from "@/features/payments/components/ledger-entries";
import { FeeRows } from "@/features/projects/components/fee-rows";
import { useGo } from "@/hooks/use-go";
import { GAP } from "@/lib/theme";

import { AdminRefundSheet } from "./admin-refund-sheet";
import { MovementsCard } from "./booking-money";
import { BookingTimeline } from "./booking-timeline";
import { ChargeCards } from "./charge-cards";
import { ClaimLinks } from "./claim-links";
import { LineDetails } from "./line-details";
import { DepositRow } from "./receipt-rows";
import { SettlementSheet } from "./settlement-sheet";
import { StatusLine } from "./status-line";

/** All that support needs to know about one booking, and what they can do about it. */
export function BookingFile({ file }: { file: AdminBooking }) {
  const go = useGo();
  const [sheet, setSheet] = useState<"settle" | "refund">();
  const { booking, refundable, movements } = file;
  const { disputed } = booking;
  const report = booking.timeline.findLast(({ kind }) => kind === "problemReported");
  const close = () => setSheet(undefined);

  return (
    <>
      <ScrollBody gap={GAP}>
        <StatusLine booking={booking} />
        {disputed && report && (
          <Callout
            tone="warning"
            title={report.text}
            message={report.note ?? "The payout waits until this is settled."}
          />
        )}
        {(["renter", "owner"] as const).map((side) => (
          <LinkRow
            key={side}
            icon="account-outline"
            label={booking[side].displayName}
            note={side === "owner" ? "Owner" : "Renter"}
            onPress={() => go.navigate("AdminUser", { id: booking[side].id })}
          />
        ))}
        <ChargeCards booking={booking} />
        <ClaimLinks booking={booking} onOpen={(id) => go.navigate("ClaimDecision", { id })} />
        {booking.lines.map((line) => (
          <LineDetails key={line.id} booking={booking} line={line} />
        ))}
        <TintedCard title="Bill">
          <FigureRow label="Subtotal" value={formatCents(booking.subtotal)} />
          <FeeRows totals={{ ...booking, deposit: 0 }} />
          <DepositRow booking={booking} />
          <FigureRow label="Can still be refunded" value={formatCents(refundable)} />
        </TintedCard>
        <MovementsCard movements={movements} />
        <BookingTimeline events={booking.timeline} />
        <LedgerEntries subjectId={booking.id} />
      </ScrollBody>
      {(disputed || refundable > 0) && (
        <ActionBar
          secondary={refundable > 0 ? { label: "Refund", onPress: () => setSheet("refund") } : undefined}
          primary={disputed ? { label: "Settle the problem", onPress: () => setSheet("settle") } : undefined}
        />
      )}
      {sheet === "refund" && <AdminRefundSheet file={file} onClose={close} />}
      {sheet === "settle" && <SettlementSheet file={file} onClose={close} />}
    </>
  );
}
