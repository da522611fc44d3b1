import { Screen } from "@/components/screens/screen";

export default function ReceiptScreen() {
  return <Screen title="Receipt">{null}</Screen>;
}
