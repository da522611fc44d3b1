import { useEffect, useRef } from "react";
import { type DefaultValues, type FieldValues, type Path, type PathValue, get, useForm } from "react-hook-form";

import { zodResolver } from "@hookform/resolvers/zod";
import type { z } from "zod";

import { ApiError } from "@peer-rental/core/api";

import { useDraftNotice } from "@/components/ui/form/draft-notice";
import { revealProblems } from "@/components/ui/problems-in-view";
import { messageOf } from "@/lib/api-client";
import { pendingUploads } from "@/lib/uploads";
import { changedFields, isSameValue } from "@/utils/changed-fields";

import { useFormDraft } from "./use-form-draft";

interface FormSetup<Input> {
  /** What is saved now. When it changes, the fields that the user hasn't changed follow it. */
  defaultValues: DefaultValues<Input>;
  /** With a name, changed fields are kept on the device until they are sent, so leaving or reloading loses nothing. */
  draft?: string;
  /** Fields that a draft leaves out, because they would mislead when the form is next opened. */
  notKept?: (keyof Input)[];
}

/** Gets every value, and those that the user changed, which are all that an edit sends. False means that nothing was sent. */
type Send<Output> = (values: Output, changes: Partial<Output>) => Promise<unknown>;

const fieldsWhere = <Values extends object>(values: Values, isWanted: (name: string) => boolean) =>
  Object.fromEntries(Object.entries(values).filter(([name]) => isWanted(name))) as Partial<Values>;

/** A form checked by the same schema as the server's route. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  { defaultValues, draft: name, notKept = [] }: FormSetup<Input>,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { control, getValues, setError, setValue } = form;
  const start = useRef<FieldValues>(defaultValues);
  const isSending = useRef(false);

  useEffect(() => {
    const before = start.current;
    start.current = defaultValues;
    for (const [field, value] of Object.entries(changedFields(before, defaultValues))) {
      if (!isSameValue(getValues(field as Path<Input>), before[field])) continue;
      setValue(field as Path<Input>, value as PathValue<Input, Path<Input>>);
    }
  }, [defaultValues, getValues, setValue]);

  const draft = useFormDraft(form, {
    name,
    toKeep: (values) => fieldsWhere(changedFields(start.current, values), (field) => !notKept.includes(field)),
  });
  useDraftNotice(control, draft.isRestored, () => {
    form.reset(start.current as Input);
    void draft.remove();
  });

  const changes = () => changedFields(start.current, getValues());

  function showRefusal(error: unknown) {
    const problems = error instanceof ApiError ? error.errors : [];
    const atFields = problems.filter(({ path }) => get(getValues(), path) !== undefined);
    for (const { path, message } of atFields) setError(path as Path<Input>, { message }, { shouldFocus: true });
    const elsewhere = problems.find((problem) => !atFields.includes(problem));
    if (atFields.length === 0) setError("root", { message: messageOf(error) });
    else if (elsewhere) setError("root", { message: elsewhere.message });
  }

  /** Makes a submit handler. A refusal lands on the fields that it names, or else in `FormProblem`. */
  const submit = (send: Send<Output>) => () => {
    const uploads = pendingUploads();
    if (uploads) {
      setError("root", { message: "Photos are still uploading. Try again when they appear." });
      void uploads.then(() => form.clearErrors("root"));
      return;
    }
    if (isSending.current) return;
    isSending.current = true;
    void form
      .handleSubmit(async (values) => {
        const changed = changes();
        try {
          const outcome = await send(
            values,
            fieldsWhere(values as Output & object, (field) => field in changed),
          );
          if (outcome !== false) await draft.remove();
        } catch (error) {
          showRefusal(error);
        }
      })()
      .finally(() => {
        isSending.current = false;
        revealProblems();
      });
  };

  return {
    ...form,
    submit,
    hasChanges: () => Object.keys(changes()).length > 0,
    isDraftRead: draft.isRead,
    discardDraft: draft.remove,
  };
}
