import { Screen } from "@/components/screens/screen";
import { ContactList } from "@/features/accounts/components/contact-list";

export default function ContactsScreen() {
  return (
    <Screen title="Email and phone">
      <ContactList />
    </Screen>
  );
}
