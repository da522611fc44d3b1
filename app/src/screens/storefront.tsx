import { Screen } from "@/components/screens/screen";

export default function StorefrontScreen() {
  return <Screen title="Storefront">{null}</Screen>;
}
