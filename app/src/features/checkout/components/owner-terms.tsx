import { type Control, useController } from "react-hook-form";
import { Text } from "react-native-paper";

import type { Project } from "@peer-rental/core/projects";

import { ChoiceRow } from "@/components/ui/form/choices";
import { Column } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted, ProblemText } from "@/components/ui/typography";

import type { ReviewValues } from "../review-form";

/** The owners' own terms, and the tick that accepts them. Items that share a text show it once. */
export function OwnerTerms({ project, control }: { project: Project; control: Control<ReviewValues> }) {
  const { items, termsVersion } = project;
  const { field, fieldState } = useController({ control, name: "acceptedTerms" });
  if (termsVersion === null) return null;

  const isAccepted = field.value === termsVersion;
  const texts = [...new Set(items.map(({ rentalTerms }) => rentalTerms))].filter(Boolean);
  return (
    <TintedCard title="Rental terms">
      {texts.map((text) => {
        const titles = new Set(items.filter(({ rentalTerms }) => rentalTerms === text).map(({ title }) => title));
        return (
          <Column key={text} gap={2}>
            <Muted variant="labelLarge">{[...titles].join(", ")}</Muted>
            <Text variant="bodyMedium">{text}</Text>
          </Column>
        );
      })}
      <ChoiceRow
        role="checkbox"
        label="I accept these terms"
        selected={isAccepted}
        onPress={() => field.onChange(isAccepted ? null : termsVersion)}
      />
      {fieldState.error && !isAccepted && <ProblemText>{fieldState.error.message}</ProblemText>}
    </TintedCard>
  );
}
