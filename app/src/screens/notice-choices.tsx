import { Screen } from "@/components/screens/screen";
import { NoticeChoices } from "@/features/notices/components/notice-choices";

export default function NoticeChoicesScreen() {
  return (
    <Screen title="Notifications">
      <NoticeChoices />
    </Screen>
  );
}
