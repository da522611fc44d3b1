import { Screen } from "@/components/screens/screen";

export default function ListingScreen() {
  return <Screen title="Listing">{null}</Screen>;
}
