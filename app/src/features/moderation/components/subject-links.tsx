import type { Person } from "@peer-rental/core/accounts";
import type { Flag } from "@peer-rental/core/moderation";

import { LinkRow } from "@/components/ui/rows";
import { useGo } from "@/hooks/use-go";

export function AccountLink({ person: { id, displayName } }: { person: Person }) {
  const go = useGo();
  return (
    <LinkRow icon="account-outline" label={displayName || "No name yet"} onPress={() => go.push("AdminUser", { id })} />
  );
}

/** Leads to the records that a flag or an admin's action concerns. */
export function SubjectLinks({
  user,
  bookingId,
  saleId,
  listingId,
}: Pick<Flag, "user" | "bookingId" | "saleId" | "listingId">) {
  const go = useGo();
  return (
    <>
      {user && <AccountLink person={user} />}
      {bookingId ? (
        <LinkRow
          icon="calendar-check-outline"
          label="Open the booking"
          onPress={() => go.push("AdminBooking", { id: bookingId })}
        />
      ) : null}
      {saleId ? (
        <LinkRow icon="tag-outline" label="Open the sale" onPress={() => go.push("Sale", { id: saleId })} />
      ) : null}
      {listingId ? (
        <LinkRow
          icon="toolbox-outline"
          label="Open the listing"
          onPress={() => go.push("Listing", { id: listingId })}
        />
      ) : null}
    </>
  );
}
