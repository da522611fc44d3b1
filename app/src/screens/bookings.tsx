import { HeaderActions, Screen } from "@/components/screens/screen";
import { IconAction } from "@/components/ui/icon-action";
import { BookingSegments } from "@/features/bookings/components/booking-segments";
import { useGo } from "@/hooks/use-go";
import { useColors } from "@/lib/theme";

export default function BookingsScreen() {
  const go = useGo();
  return (
    <Screen title="Bookings">
      <HeaderActions>
        <IconAction
          icon="tag-outline"
          label="Purchases and sales"
          color={useColors().onHeader}
          onPress={() => go.navigate("Sales")}
        />
      </HeaderActions>
      <BookingSegments />
    </Screen>
  );
}
