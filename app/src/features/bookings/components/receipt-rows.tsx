import { Divider } from "react-native-paper";

import type { Booking, Receipt } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { FigureRow } from "@/components/ui/rows";

import { DEPOSIT_NOTES } from "../labels";

export function DepositRow({ booking: { deposit, depositState, depositTaken } }: { booking: Booking }) {
  if (deposit === 0) return null;
  const isHeldAgain = depositTaken > 0 && depositState !== "captured";
  return (
    <FigureRow
      label={isHeldAgain ? "Rest of the deposit" : "Deposit"}
      note={DEPOSIT_NOTES[depositState]}
      value={formatCents(isHeldAgain ? deposit - depositTaken : deposit)}
    />
  );
}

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
