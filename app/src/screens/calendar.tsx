import { Screen } from "@/components/screens/screen";

export default function CalendarScreen() {
  return <Screen title="Calendar">{null}</Screen>;
}
