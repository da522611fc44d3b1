import type { IdentityCheck, IdentityDocuments } from "@peer-rental/core/accounts";

import { Callout } from "@/components/ui/callout";
import { useServerStatus } from "@/hooks/use-server-status";

import { useMe } from "../api/account";
import { IdentityForm } from "./identity-form";

const ONCE_VERIFIED = {
  owning: "You can list equipment.",
  renting: "You can book with owners who ask for a checked ID.",
};
const NOBODY_REVIEWS =
  "In the demo, you are support too. Switch to the admin in the demo panel, approve this in the identity queue, and come back.";

export function IdentityStep({
  check,
  purpose,
}: {
  check: IdentityCheck | null;
  purpose: IdentityDocuments["purpose"];
}) {
  const { idVerified } = useMe();
  const isDemo = useServerStatus().data?.mode === "demo";
  if (idVerified) return <Callout tone="success" title="Verified" message={ONCE_VERIFIED[purpose]} />;
  if (check?.status === "pending") {
    return (
      <Callout
        icon="clock-outline"
        title="In review"
        message={isDemo ? NOBODY_REVIEWS : "Our support staff have your documents. Their answer will be in your inbox."}
      />
    );
  }
  return (
    <>
      {check?.reason ? <Callout tone="warning" title="We couldn't verify that" message={check.reason} /> : null}
      <IdentityForm purpose={purpose} legalName={check?.legalName ?? ""} />
    </>
  );
}
