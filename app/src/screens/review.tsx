import { Screen } from "@/components/screens/screen";

export default function ReviewScreen() {
  return <Screen title="Review">{null}</Screen>;
}
