import { Screen } from "@/components/screens/screen";

export default function AddToProjectScreen() {
  return <Screen title="AddToProject">{null}</Screen>;
}
