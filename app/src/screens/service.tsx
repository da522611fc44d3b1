import { Screen } from "@/components/screens/screen";
import { ServiceLog } from "@/features/service/components/service-log";
import type { ScreenProps } from "@/hooks/use-go";

export default function ServiceScreen({ route }: ScreenProps<"Service">) {
  return (
    <Screen title="Service">
      <ServiceLog listingId={route.params?.listingId} />
    </Screen>
  );
}
