import { Screen } from "@/components/screens/screen";

export default function AdminScreen() {
  return <Screen title="Admin">{null}</Screen>;
}
