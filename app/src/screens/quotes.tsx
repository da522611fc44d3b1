import { Screen } from "@/components/screens/screen";
import { QuoteList } from "@/features/quotes/components/quote-list";

export default function QuotesScreen() {
  return (
    <Screen title="Quotes">
      <QuoteList />
    </Screen>
  );
}
