import { Screen } from "@/components/screens/screen";
import { OwnersOnly } from "@/features/listings/components/owners-only";
import { OutsideRentalEditor, OutsideRentalForm } from "@/features/outside-rentals/components/outside-rental-form";
import type { ScreenProps } from "@/hooks/use-go";

export default function OutsideRentalEditorScreen({ route: { params } }: ScreenProps<"OutsideRentalEditor">) {
  return (
    <Screen title={params?.id ? "Edit rental" : "Walk-in or phone rental"}>
      <OwnersOnly>
        {params?.id ? <OutsideRentalEditor id={params.id} /> : <OutsideRentalForm preset={params} />}
      </OwnersOnly>
    </Screen>
  );
}
