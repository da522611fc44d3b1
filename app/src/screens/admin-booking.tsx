import { Screen } from "@/components/screens/screen";

export default function AdminBookingScreen() {
  return <Screen title="AdminBooking">{null}</Screen>;
}
