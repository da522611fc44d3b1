import type { ReactNode } from "react";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { NothingHere } from "@/components/screens/states";
import { useMe } from "@/features/accounts/api/account";
import { useIdentityCheck } from "@/features/accounts/api/identity";
import { useGo } from "@/hooks/use-go";

const STAGES = {
  unstarted: {
    icon: "toolbox-outline",
    title: "Earn from equipment you already own",
    message: "Listing is free, and you commit to nothing until you approve a rental. First we verify who you are.",
    label: "Become an owner",
  },
  pending: {
    icon: "clock-outline",
    title: "We're checking your ID",
    message: "You can list equipment as soon as support has verified it. Their answer will be in your inbox.",
    label: "See where it stands",
  },
  refused: {
    icon: "card-account-details-outline",
    title: "We couldn't verify your ID",
    message: "See what support wrote, and send it again.",
    label: "Try again",
  },
} as const;

function WayToOwning() {
  const go = useGo();
  return (
    <Loaded query={useIdentityCheck()}>
      {({ check }) => {
        const { label, ...stage } =
          STAGES[check?.status === "pending" ? "pending" : check?.reason ? "refused" : "unstarted"];
        return (
          <ScrollBody>
            <NothingHere {...stage} action={{ label, onPress: () => go.navigate("BecomeOwner") }} />
          </ScrollBody>
        );
      }}
    </Loaded>
  );
}

/** Shows its children to a verified user, and to anyone else the way to become one. */
export function OwnersOnly({ children }: { children: ReactNode }) {
  return useMe().idVerified ? children : <WayToOwning />;
}
