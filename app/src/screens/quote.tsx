import { Screen } from "@/components/screens/screen";

export default function QuoteScreen() {
  return <Screen title="Quote">{null}</Screen>;
}
