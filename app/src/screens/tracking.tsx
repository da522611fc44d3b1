import { Screen } from "@/components/screens/screen";

export default function TrackingScreen() {
  return <Screen title="Tracking">{null}</Screen>;
}
