import { useEffect } from "react";

import { create } from "zustand";

import { useStableCallback } from "@/hooks/use-stable-callback";
import { onSessionEnd, useSession } from "@/lib/session";

interface SignInRequest {
  /** Shown above the form. */
  reason: string;
  /** Where to go afterwards, if not back to the same screen. */
  link?: string;
}

interface Visit {
  /** They are past Welcome, without having signed in. */
  isLooking?: boolean;
  asked?: SignInRequest;
  /** The name of the action to carry on with once they have signed in. */
  resumes?: string;
}

/** What someone who has not signed in is doing. */
export const useVisit = create<Visit>(() => ({}));

// Signing in ends a session too, and only the waiting action outlasts that.
onSessionEnd(({ isByChoice }) => void useVisit.setState(({ resumes }) => (isByChoice ? {} : { resumes }), true));

export const useIsVisitor = (): boolean => useSession(({ token }) => !token);

export const askToSignIn = (asked: SignInRequest, resumes?: string): void => void useVisit.setState({ asked, resumes });

export const stopAsking = (): void => void useVisit.setState({ asked: undefined, resumes: undefined });

/** An action that needs an account. A visitor is asked to sign in, and it runs when this screen comes back. */
export function useAccountAction(name: string, reason: string, action: () => void): () => void {
  const isVisitor = useIsVisitor();
  const act = useStableCallback(action);
  useEffect(() => {
    if (isVisitor || useVisit.getState().resumes !== name) return;
    stopAsking();
    act();
  }, [isVisitor, name, act]);
  return isVisitor ? () => askToSignIn({ reason }, name) : act;
}
