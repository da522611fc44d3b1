import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { useClaimCase } from "@/features/claims/api/claims";
import { ClaimCaseFile } from "@/features/claims/components/claim-case";
import type { ScreenProps } from "@/hooks/use-go";

export default function ClaimDecisionScreen({ route }: ScreenProps<"ClaimDecision">) {
  return (
    <Screen title="Claim">
      <Loaded query={useClaimCase(route.params.id)}>{(claim) => <ClaimCaseFile claim={claim} />}</Loaded>
    </Screen>
  );
}
