import type { Booking } from "@peer-rental/core/bookings";
import { countOf } from "@peer-rental/core/text";
import { describeSpan } from "@peer-rental/core/time";

import { LinkRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";

import { useRivals } from "../api/bookings";
import { earningOf } from "../outlook";

export function RivalRequests({ booking }: { booking: Booking }) {
  const go = useGo();
  const clashing = useRivals(booking);
  if (!clashing || clashing.count + clashing.changeCount === 0) return null;
  const count = clashing.count + clashing.changeCount;
  return (
    <TintedCard title={`Clashes with ${countOf(count, "other request")}`}>
      <Muted>Approving this one rules {count === 1 ? "it" : "them"} out, at no cost to anyone.</Muted>
      {clashing.rivals.map((rival) => (
        <LinkRow
          key={rival.id}
          icon="calendar-alert"
          label={rival.renter.displayName}
          note={`${describeSpan(rival)} · ${earningOf(rival)} to you`}
          onPress={() => go.replace("Booking", { id: rival.id })}
        />
      ))}
      {clashing.changes.map(({ id, renter, change }) => (
        <LinkRow
          key={id}
          icon="calendar-edit"
          label={renter.displayName}
          note={`Waiting to ${change?.isExtension ? "extend" : "change"} to ${change?.moves.map(describeSpan).join(", ")}`}
          onPress={() => go.replace("Booking", { id })}
        />
      ))}
    </TintedCard>
  );
}
