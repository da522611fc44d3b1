import { Screen } from "@/components/screens/screen";

export default function RequestQuoteScreen() {
  return <Screen title="RequestQuote">{null}</Screen>;
}
