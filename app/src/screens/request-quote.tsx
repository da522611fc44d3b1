import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { usePerson } from "@/features/accounts/api/account";
import { RequestForm } from "@/features/quotes/components/request-form";
import type { ScreenProps } from "@/hooks/use-go";

export default function RequestQuoteScreen({ route }: ScreenProps<"RequestQuote">) {
  return (
    <Screen title="Request a quote">
      <Loaded query={usePerson(route.params.id)}>{(owner) => <RequestForm key={owner.id} owner={owner} />}</Loaded>
    </Screen>
  );
}
