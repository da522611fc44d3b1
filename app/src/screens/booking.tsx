import { Screen } from "@/components/screens/screen";

export default function BookingScreen() {
  return <Screen title="Booking">{null}</Screen>;
}
