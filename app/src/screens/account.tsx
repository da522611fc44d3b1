import { Screen } from "@/components/screens/screen";

export default function AccountScreen() {
  return <Screen title="Account">{null}</Screen>;
}
