import { Text } from "react-native-paper";

import type { Booking } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";
import { describeSpan } from "@peer-rental/core/time";

import { PersonLine } from "@/components/ui/portrait";
import { Tag } from "@/components/ui/tag";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { ItemLine } from "@/features/projects/components/item-line";
import { useColors } from "@/lib/theme";

import { badgeOf, headingOf, otherParty } from "../labels";
import { earningOf, nextStep, sideIssues } from "../outlook";

const ROLES = { renter: "You rent", owner: "You rent out" };

export function BookingCard({ booking, onPress }: { booking: Booking; onPress: () => void }) {
  const colors = useColors();
  const { side, status, lines, total } = booking;
  const isOpen = ["requested", "approved", "active", "returned"].includes(status);
  const outlook = side && isOpen ? (sideIssues(booking)[0] ?? nextStep(booking)) : null;
  const amount = side === "owner" ? `${earningOf(booking)} to you` : formatCents(total);
  return (
    <TintedCard onPress={onPress}>
      <PersonLine person={otherParty(booking)}>
        <Tag {...badgeOf(booking)} />
      </PersonLine>
      <ItemLine title={headingOf(booking)} photo={lines[0]?.photo}>
        <Muted>{describeSpan(booking)}</Muted>
        <Muted>
          {side ? ROLES[side] : `To ${booking.renter.displayName}`}
          {isOpen || status === "completed" ? ` · ${amount}` : ""}
        </Muted>
      </ItemLine>
      {outlook && (
        <Text variant="labelLarge" style={{ color: outlook.tone === "danger" ? colors.error : colors.primary }}>
          {outlook.title}
        </Text>
      )}
    </TintedCard>
  );
}
