import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type CodeSent, describeContact } from "@peer-rental/core/accounts";
import { appLink } from "@peer-rental/core/links";

import { useFirstLink } from "@/lib/session";

import { stopAsking, useVisit } from "../visit";
import { CodeForm } from "./code-form";
import { ContactForm } from "./contact-form";
import { Welcome } from "./welcome";

function SignIn({ reason, onBack }: { reason?: string; onBack: () => void }) {
  const [sent, setSent] = useState<CodeSent>();
  const [isAtCode, setIsAtCode] = useState(false);

  if (isAtCode && sent) return <CodeForm sent={sent} onBack={() => setIsAtCode(false)} />;
  return (
    <ContactForm
      reason={reason}
      contact={describeContact(sent?.contact ?? "")}
      onBack={onBack}
      onSent={(codeSent) => {
        setSent(codeSent);
        setIsAtCode(true);
      }}
    />
  );
}

export interface SignedOutProps {
  /** These go on Welcome, above its buttons. */
  shortcuts?: ReactNode;
  /** The screens that are open without an account. */
  visitorScreens?: ReactNode;
}

function lookAround() {
  useFirstLink.setState({ link: appLink("Explore") });
  useVisit.setState({ isLooking: true });
}

export function SignedOut({ shortcuts, visitorScreens }: SignedOutProps) {
  const { isLooking, asked } = useVisit();
  const [isSigningIn, setIsSigningIn] = useState(false);

  if (isLooking) {
    // The screens stay beneath the form, so that going back finds them as they were left.
    return (
      <>
        <View style={asked ? styles.hidden : styles.shown}>{visitorScreens}</View>
        {asked && <SignIn reason={asked.reason} onBack={stopAsking} />}
      </>
    );
  }
  if (isSigningIn) return <SignIn onBack={() => setIsSigningIn(false)} />;
  return <Welcome shortcuts={shortcuts} onStart={() => setIsSigningIn(true)} onLookAround={lookAround} />;
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: "none" } });
