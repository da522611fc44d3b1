import { Screen } from "@/components/screens/screen";

export default function GuideScreen() {
  return <Screen title="Guide">{null}</Screen>;
}
