import { Screen } from "@/components/screens/screen";

export default function BookingsScreen() {
  return <Screen title="Bookings">{null}</Screen>;
}
