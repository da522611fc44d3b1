import { Screen } from "@/components/screens/screen";

export default function BecomeOwnerScreen() {
  return <Screen title="BecomeOwner">{null}</Screen>;
}
