import { Screen } from "@/components/screens/screen";
import { OwnersOnly } from "@/features/listings/components/owners-only";
import { ServiceLog } from "@/features/service/components/service-log";
import type { ScreenProps } from "@/hooks/use-go";

export default function ServiceScreen({ route }: ScreenProps<"Service">) {
  return (
    <Screen title="Service">
      <OwnersOnly>
        <ServiceLog listingId={route.params?.listingId} />
      </OwnersOnly>
    </Screen>
  );
}
