import { Screen } from "@/components/screens/screen";

export default function AdminSearchScreen() {
  return <Screen title="AdminSearch">{null}</Screen>;
}
