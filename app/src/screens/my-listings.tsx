import { Screen } from "@/components/screens/screen";

export default function MyListingsScreen() {
  return <Screen title="MyListings">{null}</Screen>;
}
