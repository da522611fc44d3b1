import { Divider } from "react-native-paper";

import { type Cents, formatCents } from "@peer-rental/core/money";
import { FEE_RATES, type FeeRates, type Totals } from "@peer-rental/core/pricing";

import { FigureRow } from "@/components/ui/rows";

interface FeeRowsProps {
  totals: Totals & { deposit?: Cents };
  rates?: FeeRates;
  totalLabel?: string;
}

/** The foot of a bill, below its items or its subtotal. It reads the same from listing to receipt. */
export const FeeRows = ({ totals, rates = FEE_RATES, totalLabel = "Total" }: FeeRowsProps) => (
  <>
    <FigureRow label={`Service fee (${rates.servicePercent}%)`} value={formatCents(totals.serviceFee)} />
    <FigureRow label={`Protection plan (${rates.protectionPercent}%)`} value={formatCents(totals.protectionFee)} />
    {totals.deliveryFee > 0 && <FigureRow label="Delivery" value={formatCents(totals.deliveryFee)} />}
    {totals.tax > 0 && <FigureRow label="Sales tax" value={formatCents(totals.tax)} />}
    <Divider />
    <FigureRow strong label={totalLabel} value={formatCents(totals.total)} />
    {totals.deposit ? (
      <FigureRow label="Deposit" note="Held on a card, not charged" value={formatCents(totals.deposit)} />
    ) : null}
  </>
);
