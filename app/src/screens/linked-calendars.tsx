import { Screen } from "@/components/screens/screen";

export default function LinkedCalendarsScreen() {
  return <Screen title="LinkedCalendars">{null}</Screen>;
}
