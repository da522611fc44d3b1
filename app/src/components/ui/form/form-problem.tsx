import { type Control, type FieldValues, useFormState } from "react-hook-form";

import { ProblemText } from "../typography";

/** Goes beside the submit button: the failure that belongs to no field, or a pointer to those that do. */
export function FormProblem<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { errors } = useFormState({ control });
  if (Object.keys(errors).length === 0) return null;
  return <ProblemText>{errors.root?.message ?? "Check the fields marked in red."}</ProblemText>;
}
