import { Screen } from "@/components/screens/screen";

export default function EditProfileScreen() {
  return <Screen title="EditProfile">{null}</Screen>;
}
