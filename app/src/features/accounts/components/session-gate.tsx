import { type ReactNode, useEffect } from "react";

import { Loaded } from "@/components/screens/loaded";
import { restoreSession, useSession } from "@/lib/session";

import { useMeQuery } from "../api/get-me";

const WithAccount = ({ children }: { children: ReactNode }) => <Loaded query={useMeQuery()}>{() => children}</Loaded>;

export function SessionGate({ children }: { children: ReactNode }) {
  const token = useSession((session) => session.token);
  useEffect(() => void restoreSession(), []);
  return token ? <WithAccount key={token}>{children}</WithAccount> : null;
}
