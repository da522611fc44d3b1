import { useEffect } from "react";
import { type DefaultValues, type FieldValues, type Path, get, useForm } from "react-hook-form";

import { zodResolver } from "@hookform/resolvers/zod";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

import { ApiError } from "@peer-rental/core/api";

import { messageOf } from "@/lib/api-client";
import { pendingUploads } from "@/lib/uploads";

interface FormSetup<Input> {
  defaultValues: DefaultValues<Input>;
  /** With a name, what is typed is kept on the device until it is sent, so leaving or reloading loses nothing. */
  draft?: string;
}

/** A form checked by the same schema as the server's route. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  { defaultValues, draft }: FormSetup<Input>,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { reset, subscribe } = form;
  const draftKey = draft && `draft:${draft}`;

  useEffect(() => {
    if (!draftKey) return;
    let isTouched = false;
    void AsyncStorage.getItem(draftKey).then((saved) => {
      if (saved && !isTouched) reset(JSON.parse(saved) as Input, { keepDefaultValues: true });
    });
    return subscribe({
      formState: { values: true },
      callback({ values, name }) {
        if (!name) return;
        isTouched = true;
        void AsyncStorage.setItem(draftKey, JSON.stringify(values));
      },
    });
  }, [draftKey, reset, subscribe]);

  const discardDraft = () => (draftKey ? AsyncStorage.removeItem(draftKey) : Promise.resolve());

  /** Makes a submit handler. A refusal lands on the fields that it names, or else in `FormProblem`. */
  const submit = (send: (values: Output) => Promise<unknown>) => () => {
    const uploads = pendingUploads();
    if (uploads) {
      form.setError("root", { message: "Photos are still uploading. Try again when they appear." });
      void uploads.then(() => form.clearErrors("root"));
      return;
    }
    void form.handleSubmit(async (values) => {
      try {
        await send(values);
        await discardDraft();
      } catch (error) {
        const problems = error instanceof ApiError ? error.errors : [];
        const atFields = problems.filter(({ path }) => get(form.getValues(), path) !== undefined);
        for (const { path, message } of atFields)
          form.setError(path as Path<Input>, { message }, { shouldFocus: true });
        if (atFields.length === 0) form.setError("root", { message: messageOf(error) });
      }
    })();
  };

  return { ...form, submit, discardDraft };
}
