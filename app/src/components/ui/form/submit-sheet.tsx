import type { ReactNode } from "react";
import { type Control, type FieldValues, useFormState } from "react-hook-form";

import { BottomSheet } from "../overlay/bottom-sheet";
import { PillButton, type PillButtonProps } from "../pill-button";
import { FormProblem } from "./form-problem";

interface SubmitSheetProps<Values extends FieldValues, Output> {
  title: string;
  control: Control<Values, unknown, Output>;
  button: Omit<PillButtonProps, "busy">;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet. Its button and its failure stay in view while the fields scroll. */
export function SubmitSheet<Values extends FieldValues, Output>({
  control,
  button,
  ...sheet
}: SubmitSheetProps<Values, Output>) {
  const { isSubmitting } = useFormState({ control });
  const footer = (
    <>
      <FormProblem control={control} />
      <PillButton {...button} busy={isSubmitting} />
    </>
  );
  return <BottomSheet {...sheet} footer={footer} />;
}
