import { Screen } from "@/components/screens/screen";

export default function InboxScreen() {
  return <Screen title="Inbox">{null}</Screen>;
}
