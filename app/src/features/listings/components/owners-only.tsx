import type { ReactNode } from "react";

import { ScrollBody } from "@/components/screens/scroll-body";
import { NothingHere } from "@/components/screens/states";
import { useMe } from "@/features/accounts/api/get-me";
import { useGo } from "@/hooks/use-go";

/** Shows its children to a verified user, and to anyone else the way to become one. */
export function OwnersOnly({ children }: { children: ReactNode }) {
  const go = useGo();
  if (useMe().idVerified) return children;
  return (
    <ScrollBody>
      <NothingHere
        icon="toolbox-outline"
        title="Earn from equipment you already own"
        message="Listing is free, and you commit to nothing until you approve a rental. First we verify who you are."
        action={{ label: "Become an owner", onPress: () => go.navigate("BecomeOwner") }}
      />
    </ScrollBody>
  );
}
