import type { Control, FieldValues, Path } from "react-hook-form";

/** What ties a field to one value of a form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}
