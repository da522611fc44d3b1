import { type ReactNode, useEffect } from "react";

import { Loaded } from "@/components/screens/loaded";
import { restoreSession, useSession } from "@/lib/session";
import { keepEndingLeftSessions } from "@/lib/sign-outs";

import { useMeQuery } from "../api/account";
import { useMarketplace } from "../api/marketplace";
import { EntryFrame } from "./entry-frame";
import { ProfileSetup } from "./profile-setup";
import { SignedOut, type SignedOutProps } from "./signed-out";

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

interface SessionGateProps extends SignedOutProps {
  children: ReactNode;
}

/** Shows its children once someone is signed in and has a profile. */
export function SessionGate({ children, ...signedOut }: SessionGateProps) {
  const token = useSession((session) => session.token);
  useEffect(() => void restoreSession(), []);
  useEffect(() => keepEndingLeftSessions(), []);
  if (token === undefined) return null;
  return token ? <WithAccount key={token}>{children}</WithAccount> : <SignedOut {...signedOut} />;
}
