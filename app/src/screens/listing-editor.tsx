import { Screen } from "@/components/screens/screen";

export default function ListingEditorScreen() {
  return <Screen title="ListingEditor">{null}</Screen>;
}
