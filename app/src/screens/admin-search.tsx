import { Screen } from "@/components/screens/screen";
import { ReferenceMatches } from "@/features/bookings/components/reference-matches";
import { AccountSearch } from "@/features/moderation/components/account-search";

export default function AdminSearchScreen() {
  return (
    <Screen title="Find a person or booking">
      <AccountSearch renderBookings={(reference) => <ReferenceMatches reference={reference} />} />
    </Screen>
  );
}
