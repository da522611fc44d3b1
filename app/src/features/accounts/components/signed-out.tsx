import { type ReactNode, useState } from "react";

import { type CodeSent, describeContact } from "@peer-rental/core/accounts";

import { CodeForm } from "./code-form";
import { ContactForm } from "./contact-form";
import { Welcome } from "./welcome";

export function SignedOut({ shortcuts }: { shortcuts?: ReactNode }) {
  const [step, setStep] = useState<"welcome" | "contact" | "code">("welcome");
  const [sent, setSent] = useState<CodeSent>();

  if (step === "welcome") return <Welcome shortcuts={shortcuts} onStart={() => setStep("contact")} />;
  if (step === "code" && sent) return <CodeForm sent={sent} onBack={() => setStep("contact")} />;
  return (
    <ContactForm
      contact={describeContact(sent?.contact ?? "")}
      onBack={() => setStep("welcome")}
      onSent={(codeSent) => {
        setSent(codeSent);
        setStep("code");
      }}
    />
  );
}
