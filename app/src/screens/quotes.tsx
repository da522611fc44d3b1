import { Screen } from "@/components/screens/screen";

export default function QuotesScreen() {
  return <Screen title="Quotes">{null}</Screen>;
}
