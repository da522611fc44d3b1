import type { ReactNode } from "react";
import { Text } from "react-native-paper";

import { Column } from "../stack";
import { Muted, ProblemText } from "../typography";

export interface LabelledProps {
  label: string;
  hint?: string;
  problem?: string;
}

/** A label above a control, with its problem or its hint below. */
export const Labelled = ({ label, hint, problem, children }: LabelledProps & { children: ReactNode }) => (
  <Column gap={6}>
    <Text variant="titleSmall">{label}</Text>
    {children}
    {problem ? <ProblemText>{problem}</ProblemText> : hint ? <Muted variant="bodySmall">{hint}</Muted> : null}
  </Column>
);
