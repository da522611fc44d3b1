import { type Control, type FieldValues, useFormState } from "react-hook-form";

import { useProblemsShown } from "../problems-in-view";
import { ProblemText } from "../typography";
import { DraftNotice } from "./draft-notice";

/** Errors nest as the form's values do. */
function messagesIn(errors: unknown): string[] {
  if (typeof errors !== "object" || errors === null) return [];
  if ("message" in errors && typeof errors.message === "string") return [errors.message];
  return Object.entries(errors).flatMap(([name, inner]) => (name === "ref" ? [] : messagesIn(inner)));
}

/**
 * Goes beside the submit button. It gives any refusal that no field on the screen shows, or else points to the fields. It
 * also says when the form holds a restored draft.
 */
export function FormProblem<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { root, ...fieldErrors } = useFormState({ control }).errors;
  const shown = useProblemsShown();
  const messages = messagesIn(fieldErrors);
  const unseen = root?.message ?? messages.find((message) => !shown.includes(message));
  return (
    <>
      <DraftNotice control={control} />
      {unseen || messages.length > 0 ? (
        <ProblemText isSummary>{unseen ?? "Check the fields marked in red."}</ProblemText>
      ) : null}
    </>
  );
}
