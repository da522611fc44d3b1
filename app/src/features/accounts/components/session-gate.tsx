import { type ReactNode, useEffect } from "react";

import { Loaded } from "@/components/screens/loaded";
import { restoreSession, useSession } from "@/lib/session";
import { keepEndingLeftSessions } from "@/lib/sign-outs";

import { useMeQuery } from "../api/account";
import { useMarketplace } from "../api/marketplace";
import { EntryFrame } from "./entry-frame";
import { ProfileSetup } from "./profile-setup";
import { SignedOut } from "./signed-out";

function WithAccount({ children }: { children: ReactNode }) {
  const me = useMeQuery();
  const { name } = useMarketplace();
  if (me.data) return me.data.zip ? children : <ProfileSetup />;
  return (
    <EntryFrame title={name}>
      <Loaded query={me}>{() => null}</Loaded>
    </EntryFrame>
  );
}

/** Shows its children once someone is signed in and has a profile. `shortcuts` go on Welcome, above its button. */
export function SessionGate({ children, shortcuts }: { children: ReactNode; shortcuts?: ReactNode }) {
  const token = useSession((session) => session.token);
  useEffect(() => void restoreSession(), []);
  useEffect(() => keepEndingLeftSessions(), []);
  if (token === undefined) return null;
  return token ? <WithAccount key={token}>{children}</WithAccount> : <SignedOut shortcuts={shortcuts} />;
}
