import { Divider } from "react-native-paper";

import type { Booking, Receipt } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { FigureRow } from "@/components/ui/rows";

import { DEPOSIT_NOTES } from "../labels";

export const DepositRow = ({ booking: { deposit, depositState } }: { booking: Booking }) =>
  deposit > 0 && <FigureRow label="Deposit" note={DEPOSIT_NOTES[depositState]} value={formatCents(deposit)} />;

export const ReceiptRows = ({ booking, receipt }: { booking: Booking; receipt: Receipt }) => (
  <>
    {receipt.items.map(({ key, label, amount }) => (
      <FigureRow key={key} label={label} value={formatCents(amount)} />
    ))}
    {receipt.items.length > 0 && <Divider />}
    <FigureRow strong label={receipt.totalLabel} value={formatCents(receipt.total)} />
    <DepositRow booking={booking} />
  </>
);
