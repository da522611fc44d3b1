import { Screen } from "@/components/screens/screen";
import { QuoteDetail } from "@/features/quotes/components/quote-detail";
import type { ScreenProps } from "@/hooks/use-go";

export default function QuoteScreen({ route }: ScreenProps<"Quote">) {
  return (
    <Screen title="Quote">
      <QuoteDetail key={route.params.id} id={route.params.id} />
    </Screen>
  );
}
