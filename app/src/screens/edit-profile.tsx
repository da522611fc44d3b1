import { Screen } from "@/components/screens/screen";
import { ProfileForm } from "@/features/accounts/components/profile-form";
import type { ScreenProps } from "@/hooks/use-go";

export default function EditProfileScreen({ navigation }: ScreenProps<"EditProfile">) {
  const leave = () => navigation.goBack();
  return (
    <Screen title="Edit profile">
      <ProfileForm saveLabel="Save" cancelLabel="Cancel" onSaved={leave} onCancel={leave} />
    </Screen>
  );
}
