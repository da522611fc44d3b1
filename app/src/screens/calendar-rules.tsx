import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { NotYours } from "@/components/screens/states";
import { useMe } from "@/features/accounts/api/account";
import { RulesForm } from "@/features/calendar/components/rules-form";
import { useListing } from "@/features/listings/api/listings";
import type { ScreenProps } from "@/hooks/use-go";

export default function CalendarRulesScreen({ route }: ScreenProps<"CalendarRules">) {
  const me = useMe();
  return (
    <Screen title="Rental rules">
      <Loaded query={useListing(route.params.id)}>
        {({ id, ownerId }) =>
          ownerId === me.id ? (
            <RulesForm listingId={id} />
          ) : (
            <NotYours message="Only its owner can change these rules." />
          )
        }
      </Loaded>
    </Screen>
  );
}
