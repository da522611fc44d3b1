import { Screen } from "@/components/screens/screen";
import { LoadedBooking } from "@/features/bookings/components/open-action";
import { FiledClaim } from "@/features/claims/components/filed-claim";
import { DamageClaim, LossClaim } from "@/features/claims/components/new-claim";
import type { ScreenProps } from "@/hooks/use-go";

export default function ClaimScreen({ route }: ScreenProps<"Claim">) {
  const { id, lost, another, claimId } = route.params;
  return (
    <Screen title={lost ? "Report lost" : "Claim"}>
      <LoadedBooking id={id}>
        {(booking) => {
          if (lost) return <LossClaim booking={booking} />;
          return booking.claim && !another ? (
            <FiledClaim booking={booking} claimId={claimId} />
          ) : (
            <DamageClaim booking={booking} />
          );
        }}
      </LoadedBooking>
    </Screen>
  );
}
