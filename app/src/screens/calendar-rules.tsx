import { Screen } from "@/components/screens/screen";

export default function CalendarRulesScreen() {
  return <Screen title="CalendarRules">{null}</Screen>;
}
