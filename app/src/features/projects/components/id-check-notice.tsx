import { Callout } from "@/components/ui/callout";
import { useMeQuery } from "@/features/accounts/api/account";
import { useGo } from "@/hooks/use-go";

/** For an item whose owner requires a checked ID. Someone who has one sees nothing. */
export function IdCheckNotice() {
  const go = useGo();
  if (useMeQuery().data?.idVerified) return null;
  return (
    <Callout
      tone="warning"
      icon="card-account-details-outline"
      message="The owner rents this only to people whose ID has been checked. It is done once, for every owner."
      action={{ label: "Have my ID checked", onPress: () => go.navigate("VerifyIdentity") }}
    />
  );
}
