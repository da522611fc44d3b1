import { Screen } from "@/components/screens/screen";
import { RulesForm } from "@/features/calendar/components/rules-form";
import type { ScreenProps } from "@/hooks/use-go";

export default function CalendarRulesScreen({ route }: ScreenProps<"CalendarRules">) {
  return (
    <Screen title="Rental rules">
      <RulesForm listingId={route.params.id} />
    </Screen>
  );
}
