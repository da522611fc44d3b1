import { Screen } from "@/components/screens/screen";

export default function MessagesScreen() {
  return <Screen title="Messages">{null}</Screen>;
}
