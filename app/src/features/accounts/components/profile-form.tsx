import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import { profileSchema } from "@peer-rental/core/accounts";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { FormProblem } from "@/components/ui/form/form-problem";
import { Labelled } from "@/components/ui/form/labelled";
import { TextField } from "@/components/ui/form/text-field";
import { IconAction } from "@/components/ui/icon-action";
import { Portrait } from "@/components/ui/portrait";
import { Fill, Row } from "@/components/ui/stack";
import { PhotoButtons } from "@/features/media/components/photo-buttons";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useMe, useSaveProfile, useZipPlace } from "../api/account";

interface ProfileFormProps {
  saveLabel: string;
  cancelLabel: string;
  onCancel: () => void;
  onSaved?: () => void;
  /** Goes below the fields. */
  children?: ReactNode;
}

export function ProfileForm({ saveLabel, cancelLabel, onCancel, onSaved, children }: ProfileFormProps) {
  const me = useMe();
  const { control, submit, discardDraft, setFocus } = useSchemaForm(profileSchema, {
    defaultValues: { displayName: me.displayName, avatarUrl: me.avatarUrl, zip: me.zip ?? "" },
    draft: "profile",
  });
  const saveProfile = useSaveProfile();
  const { field: avatar, fieldState: avatarState } = useController({ control, name: "avatarUrl" });
  const [displayName, zip] = useWatch({ control, name: ["displayName", "zip"] });
  const place = useZipPlace(zip).data;
  const save = submit((_profile, body) => saveProfile.mutateAsync({ body }).then(onSaved));

  return (
    <>
      <ScrollBody>
        <Labelled
          label="Photo"
          hint="Optional. It helps people spot you at a handover."
          problem={avatarState.error?.message}
        >
          <Row gap={12}>
            <Portrait person={{ displayName, avatarUrl: avatar.value }} size={72} />
            <Fill>
              <PhotoButtons
                label={avatar.value ? "Change photo" : "Choose a photo"}
                onUploaded={([url]) => avatar.onChange(url)}
              />
            </Fill>
            {avatar.value ? (
              <IconAction icon="trash-can-outline" label="Remove photo" onPress={() => avatar.onChange(null)} />
            ) : null}
          </Row>
        </Labelled>
        <TextField
          control={control}
          name="displayName"
          label="Name"
          hint="Owners and renters see this."
          autoComplete="name"
          autoCapitalize="words"
          autoFocus={!me.zip}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("zip")}
        />
        <TextField
          control={control}
          name="zip"
          label="Home ZIP code"
          hint={place?.city ?? "We show you equipment near it."}
          autoComplete="postal-code"
          inputMode="numeric"
          onSubmitEditing={save}
        />
        {children}
      </ScrollBody>
      <ActionBar
        secondary={{ label: cancelLabel, onPress: () => void discardDraft().then(onCancel) }}
        primary={{ label: saveLabel, busy: saveProfile.isPending, onPress: save }}
      >
        <FormProblem control={control} />
      </ActionBar>
    </>
  );
}
