import type { ReactElement } from "react";
import { TouchableRipple } from "react-native-paper";

import type { Subject } from "@peer-rental/core/ledger";

import { TARGET } from "@/lib/theme";

import { useOpenSubject } from "./use-open-subject";

interface SubjectLinkProps {
  subject: Subject | null;
  asAdmin?: boolean;
  children: ReactElement;
}

/** Makes a line of money open the booking or the sale that it belongs to. */
export function SubjectLink({ subject, asAdmin, children }: SubjectLinkProps) {
  const open = useOpenSubject({ asAdmin })(subject);
  if (!open) return children;
  return (
    <TouchableRipple role="button" style={{ minHeight: TARGET }} onPress={open}>
      {children}
    </TouchableRipple>
  );
}
