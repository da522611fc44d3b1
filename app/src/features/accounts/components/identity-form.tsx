import { type IdentityDocuments, MAX_IDENTITY_PHOTOS, identityDocumentsSchema } from "@peer-rental/core/accounts";

import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { PillButton } from "@/components/ui/pill-button";
import { Column } from "@/components/ui/stack";
import { PhotosField } from "@/features/media/components/photos-field";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { GUTTER } from "@/lib/theme";

import { useSubmitIdentity } from "../api/identity";

export function IdentityForm({ legalName, purpose }: Pick<IdentityDocuments, "legalName" | "purpose">) {
  const { control, submit } = useSchemaForm(identityDocumentsSchema, {
    defaultValues: { legalName, photos: [] },
    draft: "identity",
  });
  const submitIdentity = useSubmitIdentity();
  return (
    <Column gap={GUTTER}>
      <TextField
        control={control}
        name="legalName"
        label="Legal name"
        hint="As it is on your ID."
        autoComplete="name"
      />
      <PhotosField
        control={control}
        name="photos"
        label="Photos of your ID"
        hint="A driver's license, state ID or passport. Only you and our support staff can see them."
        max={MAX_IDENTITY_PHOTOS}
      />
      <FormProblem control={control} />
      <PillButton
        label="Send for review"
        busy={submitIdentity.isPending}
        onPress={submit((body) => submitIdentity.mutateAsync({ body: { ...body, purpose } }))}
      />
    </Column>
  );
}
