import { useState } from "react";

import type { AccountRecord } from "@peer-rental/core/moderation";

import { PillButton } from "@/components/ui/pill-button";

import { useSetSuspension } from "../api/accounts";
import { ReasonSheet } from "./reason-sheet";

const WORDS = {
  suspend: {
    label: "Suspend account",
    message:
      "They are signed out and can't sign in. Their listings go off, their open requests end, and each booking " +
      "under way goes to the Flag queue. Only support staff see the reason.",
  },
  reinstate: {
    label: "Reinstate account",
    message: "They can sign in again, and turn their listings back on. Only support staff see the reason.",
  },
};

export function SuspensionButton({ account: { id, standing, displayName } }: { account: AccountRecord }) {
  const move = standing === "suspended" ? "reinstate" : "suspend";
  const { label, message } = WORDS[move];
  const setSuspension = useSetSuspension(move);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <PillButton kind={move === "suspend" ? "danger" : "outlined"} label={label} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ReasonSheet
          title={displayName || label}
          message={message}
          confirmLabel={label}
          destructive={move === "suspend"}
          draft={`${move}:${id}`}
          onSend={(reason) => setSuspension.mutateAsync({ params: { id }, body: { reason } })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
