import { Screen } from "@/components/screens/screen";
import { NoticeList } from "@/features/notices/components/notice-list";

export default function InboxScreen() {
  return (
    <Screen title="Inbox">
      <NoticeList />
    </Screen>
  );
}
