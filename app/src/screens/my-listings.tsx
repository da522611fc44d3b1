import { Screen } from "@/components/screens/screen";
import { OwnListings } from "@/features/listings/components/own/own-listings";
import { OwnersOnly } from "@/features/listings/components/owners-only";
import { BankReminder } from "@/features/payouts/components/bank-reminder";
import { QuotesReminder } from "@/features/quotes/components/quotes-reminder";

export default function MyListingsScreen() {
  return (
    <Screen title="My Listings">
      <OwnersOnly>
        <OwnListings
          reminders={
            <>
              <BankReminder />
              <QuotesReminder />
            </>
          }
        />
      </OwnersOnly>
    </Screen>
  );
}
