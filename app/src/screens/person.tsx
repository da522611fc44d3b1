import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { usePerson } from "@/features/accounts/api/account";
import { PersonPage } from "@/features/reviews/components/person-page";
import type { ScreenProps } from "@/hooks/use-go";

export default function PersonScreen({ route }: ScreenProps<"Person">) {
  return (
    <Screen title="Profile">
      <Loaded query={usePerson(route.params.id)}>{(person) => <PersonPage person={person} />}</Loaded>
    </Screen>
  );
}
