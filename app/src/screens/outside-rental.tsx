import { Screen } from "@/components/screens/screen";
import { OwnersOnly } from "@/features/listings/components/owners-only";
import { OutsideRentalDetail } from "@/features/outside-rentals/components/outside-rental-detail";
import type { ScreenProps } from "@/hooks/use-go";

export default function OutsideRentalScreen({ route }: ScreenProps<"OutsideRental">) {
  return (
    <Screen title="Rented elsewhere">
      <OwnersOnly>
        <OutsideRentalDetail id={route.params.id} />
      </OwnersOnly>
    </Screen>
  );
}
